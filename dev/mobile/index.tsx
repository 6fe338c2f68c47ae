import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactNode } from 'react';
import { App } from '../../apps/mobile/src/App';
import { MessageState } from '../../apps/mobile/src/components/states/MessageState';
import { PhoneFrame } from './browser/PhoneFrame';
import { preparePreview } from './browser/preparePreview';
import { FakeDialogHost } from './fakes/system/FakeDialogHost';

const previewPromise = preparePreview(new URLSearchParams(location.search));

function PreviewApp(): ReactNode {
  const dependencies = use(previewPromise);
  if (!dependencies) {
    return (
      <MessageState
        title="Open in another tab"
        message="The browser gives its database files to one tab. Close the other one and reload."
      />
    );
  }
  return (
    <>
      <App dependencies={dependencies} />
      <FakeDialogHost dialogs={dependencies.dialogs} />
    </>
  );
}

function Preview(): ReactNode {
  return (
    <PhoneFrame>
      <Suspense>
        <PreviewApp />
      </Suspense>
    </PhoneFrame>
  );
}

registerRootComponent(Preview);
