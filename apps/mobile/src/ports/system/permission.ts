export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permission<Status = PermissionStatus> {
  getStatus(): Promise<Status>;
  /** Shows the system prompt if the platform still allows one. */
  requestAccess(): Promise<Status>;
}
