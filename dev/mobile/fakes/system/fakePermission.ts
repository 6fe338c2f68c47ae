import type { KeyValueStorage } from '../../../../apps/mobile/src/ports/keyValueStorage';
import type { Dialogs } from '../../../../apps/mobile/src/ports/system/dialogs';
import type { Permission, PermissionStatus } from '../../../../apps/mobile/src/ports/system/permission';

/** What the fakes use in place of the operating system: its prompts, and state that outlives the app. */
export interface FakeSystem {
  dialogs: Dialogs;
  storage: KeyValueStorage;
}

/** Prompts once while `initialStatus` is `undetermined`, and remembers the answer. */
export function createFakePermission<Status extends string>(
  { dialogs, storage }: FakeSystem,
  resourceName: string,
  initialStatus: Status,
): Permission<Status | PermissionStatus> {
  async function getStatus(): Promise<Status | PermissionStatus> {
    if (initialStatus !== 'undetermined') return initialStatus;
    return ((await storage.getItem(resourceName)) as PermissionStatus | null) ?? initialStatus;
  }

  return {
    getStatus,
    async requestAccess() {
      if ((await getStatus()) === 'undetermined') {
        const answer = await dialogs.showDialog({
          title: `Allow access to your ${resourceName}?`,
          message: 'A phone shows its own prompt here.',
          buttons: [{ value: 'granted', label: 'Allow' }],
          dismissLabel: 'Don’t allow',
        });
        await storage.setItem(resourceName, answer ?? 'denied');
      }
      return getStatus();
    },
  };
}
