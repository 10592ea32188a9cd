import type { PermissionId } from '../models/permission';

/**
 * 'requestable': not granted, and the system may still show its prompt. Android reports it both
 * before the first request and after a refusal. 'unavailable': this phone has no such permission.
 */
export type SystemPermissionStatus = 'granted' | 'requestable' | 'blocked' | 'unavailable';

export interface Permissions {
  checkPermission(id: PermissionId): Promise<SystemPermissionStatus>;
  /** Opens the system settings for a permission that has no prompt. */
  requestPermission(id: PermissionId): Promise<SystemPermissionStatus>;
  /** Opens the system screen on which the user can change the permission. */
  openSettings(id: PermissionId): Promise<void>;
  revokeAdmin(): Promise<void>;
}
