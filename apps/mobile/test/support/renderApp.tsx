import { render } from '@testing-library/react-native';
import path from 'node:path';
import { ActionSheetIOS } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { toast } from 'sonner-native';
import { createFakeDevice } from '../../../../dev/mobile/fakes/fakeDevice';
import { fakeDeviceOptionsSchema } from '../../../../dev/mobile/fakes/fakeDeviceOptions';
import { createMemoryStorage } from '../../../../dev/mobile/fakes/memoryStorage';
import { addFixedPlaces } from '../../../../dev/mobile/fakes/places/fixedPlaces';
import { FakeDialogHost } from '../../../../dev/mobile/fakes/system/FakeDialogHost';
import { openNodeSqlConnection } from '../../../../dev/node/nodeSqlConnection';
import { App } from '../../src/App';
import { AppTextInput } from '../../src/components/forms/AppTextInput';
import { createGazetteer } from '../../src/database/gazetteer/gazetteer';
import { loadCatalog } from '../../src/database/records/catalogRepository';
import { updatePreferences } from '../../src/services/preferences';
import { waitUntilIdle } from './interactions';
import { createMockServer } from './mockServer';
import { createTestContext, insertTestEvent } from './testContext';

const GAZETTEER_PATH = path.join(__dirname, '../../assets/gazetteer/gazetteer.db');
const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const placeSearch = addFixedPlaces(createGazetteer(async () => openNodeSqlConnection(GAZETTEER_PATH)));

function TestDateField({ label, value, onChange }) {
  return <AppTextInput label={label} value={value} onChangeText={onChange} />;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation(() => {});
  toast.dismiss();
});

/** A device past Welcome, whose real SQLite database holds `events`. `device` selects the states of the fakes. */
export async function createTestDevice({ events = [], preferences = {}, device = {}, overrides = {} } = {}) {
  const fakeDevice = createFakeDevice(fakeDeviceOptionsSchema.parse(device), createMemoryStorage());
  const context = await createTestContext({
    ...fakeDevice,
    locale: 'en-GB',
    ...createMockServer(),
    placeSearch,
    DateField: TestDateField,
    ...overrides,
  });
  await updatePreferences(context, { hasSeenWelcome: true, ...preferences });
  for (const event of events) await insertTestEvent(context, event);
  return context;
}

/** Renders the whole app. Calling it again with the same `context` is a restart. */
export async function launchApp(context) {
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App dependencies={context} />
      <FakeDialogHost dialogs={context.dialogs} />
    </SafeAreaProvider>,
  );
  await waitUntilIdle();
  return context;
}

export async function renderApp(options) {
  return launchApp(await createTestDevice(options));
}

export async function listStoredEvents(context) {
  return (await loadCatalog(context.database)).events;
}
