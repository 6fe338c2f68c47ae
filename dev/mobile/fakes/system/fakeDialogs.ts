import type { DialogRequest, Dialogs } from '../../../../apps/mobile/src/ports/system/dialogs';
import { createObservableValue, type ObservableValue } from '../observableValue';

interface OpenDialog extends DialogRequest {
  closeDialog: (value: string | null) => void;
}

export interface FakeDialogs extends Dialogs {
  /** `FakeDialogHost` shows the first one. */
  openDialogs: ObservableValue<OpenDialog[]>;
}

export function createFakeDialogs(): FakeDialogs {
  const openDialogs = createObservableValue<OpenDialog[]>([]);
  return {
    openDialogs,
    showDialog: (request) =>
      new Promise((resolve) => {
        function closeDialog(value: string | null): void {
          openDialogs.setValue(openDialogs.getValue().slice(1));
          resolve(request.buttons.find((button) => button.value === value)?.value ?? null);
        }
        openDialogs.setValue([...openDialogs.getValue(), { ...request, closeDialog }]);
      }),
  };
}
