import type { PermissionResponse } from 'expo';
import type { Permission } from '../../ports/system/permission';

export function createExpoPermission(
  getPermission: () => Promise<PermissionResponse>,
  requestPermission: () => Promise<PermissionResponse>,
): Permission {
  return {
    async getStatus() {
      const { status, granted, canAskAgain } = await getPermission();
      // Android reports an expired one-time grant as denied, although it would show the prompt again.
      return !granted && canAskAgain ? 'undetermined' : status;
    },
    requestAccess: async () => (await requestPermission()).status,
  };
}
