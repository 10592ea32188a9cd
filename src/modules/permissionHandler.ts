import type { PermissionStatus } from 'react-native-permissions';
import type { PermissionId } from '../models/permission';

export interface PermissionHandler {
  checkStatus(): Promise<PermissionStatus>;
  requestGrant(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

/** A permission without a handler is unavailable. */
export type PermissionHandlers = Partial<Record<PermissionId, PermissionHandler>>;
