import type { PermissionResponse } from 'expo';
import type { Permission } from '../../ports/system/permission';

export function createExpoPermission(
  getPermission: () => Promise<PermissionResponse>,
  requestPermission: () => Promise<PermissionResponse>,
): Permission {
  return {
    getStatus: async () => (await getPermission()).status,
    requestAccess: async () => (await requestPermission()).status,
  };
}
