import type { SystemPermissionStatus } from '../device/permissions';
import { PERMISSION_IDS, type PermissionId, type PermissionStatus } from '../models/permission';
import { applyTimeout } from '../utils/timers';
import type { ServiceContext } from './serviceContext';

const CHECK_TIMEOUT_MS = 2000;

export interface PermissionService {
  refreshPermissions(): Promise<void>;
  /** Shows the system prompt. Resolves with whether the permission is granted afterwards. */
  requestPermission(id: PermissionId): Promise<boolean>;
  /** Shows the system prompt only if the user has never been asked. */
  requestPermissionOnce(id: PermissionId): Promise<void>;
  /** Shows the prompt if the user has never been asked, and the system settings otherwise. */
  resolvePermission(id: PermissionId): Promise<void>;
  openSettings(id: PermissionId): Promise<void>;
  revokeAdmin(): Promise<void>;
}

export function createPermissionService(context: ServiceContext): PermissionService {
  const { stores } = context;
  const { clock, permissions } = context.device;

  function getStatus(id: PermissionId): PermissionStatus | undefined {
    return stores.permissions.getState()[id];
  }

  function wasPrompted(id: PermissionId): boolean {
    return stores.promptedPermissions.getState().ids.includes(id);
  }

  function markPrompted(id: PermissionId): void {
    if (!wasPrompted(id)) {
      stores.promptedPermissions.setState(({ ids }) => ({ ids: [...ids, id] }));
    }
  }

  function setStatus(id: PermissionId, systemStatus: SystemPermissionStatus): void {
    const statuses: Record<SystemPermissionStatus, PermissionStatus> = {
      granted: 'granted',
      requestable: wasPrompted(id) ? 'denied' : 'undetermined',
      blocked: 'denied',
      unavailable: 'unavailable',
    };
    if (getStatus(id) !== statuses[systemStatus]) {
      stores.permissions.setState({ [id]: statuses[systemStatus] });
    }
  }

  /** A check that fails leaves the last known status. */
  async function refreshPermissions(): Promise<void> {
    await Promise.allSettled(
      PERMISSION_IDS.map(async id =>
        setStatus(id, await applyTimeout(clock, CHECK_TIMEOUT_MS, permissions.checkPermission(id))),
      ),
    );
  }

  async function requestPermission(id: PermissionId): Promise<boolean> {
    try {
      const systemStatus = await permissions.requestPermission(id);
      markPrompted(id);
      setStatus(id, systemStatus);
    } catch {
      // No prompt was shown, for example because the app has no activity. The status stands.
    }
    return getStatus(id) === 'granted';
  }

  return {
    refreshPermissions,
    requestPermission,
    async requestPermissionOnce(id) {
      if (getStatus(id) === 'undetermined') {
        await requestPermission(id);
      }
    },
    async resolvePermission(id) {
      // The admin prompt is the only one that the system shows any number of times.
      const canPrompt = getStatus(id) === 'undetermined' || id === 'admin';
      await (canPrompt ? requestPermission(id) : permissions.openSettings(id));
    },
    openSettings: permissions.openSettings,
    async revokeAdmin() {
      await permissions.revokeAdmin();
      await refreshPermissions();
    },
  };
}
