import type { SystemPermissionStatus } from '../device/permissions';
import { DETECTOR_IDS } from '../models/detector';
import { DETECTOR_TRAITS } from '../models/detectorTraits';
import { PERMISSION_IDS, type PermissionId, type PermissionStatus } from '../models/permission';
import { updateStore } from '../stores/stores';
import { createRetryingCall } from '../utils/retry';
import { guardCommand } from './pin/appLockService';
import { createMonitoredRetryOptions, type ServiceContext } from './serviceContext';

const CHECK_TIMEOUT_MS = 2000;

export interface PermissionService {
  /** Checks `ids`, or every permission. A failed check keeps the last status and is retried. */
  refreshPermissions(ids?: readonly PermissionId[]): Promise<void>;
  /** Shows the system prompt. Resolves with whether the permission is granted afterwards. */
  requestPermission(id: PermissionId): Promise<boolean>;
  /** Shows the system prompt only if the status is 'undetermined' and no prompt for it is open. */
  requestPermissionOnce(id: PermissionId): Promise<void>;
  /** Shows the prompt if the user has not refused it, and the system settings otherwise. */
  resolvePermission(id: PermissionId): Promise<void>;
  openSettings(id: PermissionId): Promise<void>;
  /** Also turns off the detectors that need it. Has no effect while the app is locked. */
  revokeAdmin(): Promise<void>;
}

export function createPermissionService(context: ServiceContext): PermissionService {
  const { stores, engine, errorLog } = context;
  const { permissions } = context.device;
  const openPromptIds = new Set<PermissionId>();
  /** The sequence number of the check that set each status. A later answer may be older. */
  const appliedSequenceNumbers = new Map<PermissionId, number>();
  let lastSequenceNumber = 0;

  function getStatus(id: PermissionId): PermissionStatus | undefined {
    return stores.permissions.getState()[id];
  }

  function wasRefused(id: PermissionId): boolean {
    return stores.promptedPermissions.getState().ids.includes(id);
  }

  function setRefused(id: PermissionId, isRefused: boolean): void {
    if (wasRefused(id) !== isRefused) {
      const otherIds = stores.promptedPermissions.getState().ids.filter(other => other !== id);
      stores.promptedPermissions.setState({ ids: isRefused ? [...otherIds, id] : otherIds });
    }
  }

  function setStatus(
    id: PermissionId,
    systemStatus: SystemPermissionStatus,
    sequenceNumber: number,
  ): void {
    if (sequenceNumber < (appliedSequenceNumbers.get(id) ?? 0)) {
      return;
    }
    appliedSequenceNumbers.set(id, sequenceNumber);
    // An "Only this time" grant later reads as 'requestable', which is not a refusal.
    if (systemStatus === 'granted') {
      setRefused(id, false);
    }
    const statuses: Record<SystemPermissionStatus, PermissionStatus> = {
      granted: 'granted',
      requestable: wasRefused(id) ? 'denied' : 'undetermined',
      blocked: 'denied',
      unavailable: 'unavailable',
    };
    updateStore(stores.permissions, { [id]: statuses[systemStatus] });
  }

  async function checkPermission(id: PermissionId): Promise<void> {
    const sequenceNumber = ++lastSequenceNumber;
    setStatus(id, await permissions.checkPermission(id), sequenceNumber);
  }

  const permissionChecks = PERMISSION_IDS.map(id => {
    const options = createMonitoredRetryOptions(context, 'permission check', id);
    const runCheck = createRetryingCall({ ...options, timeoutMs: CHECK_TIMEOUT_MS }, () =>
      checkPermission(id),
    );
    return { id, runCheck };
  });

  async function refreshPermissions(ids: readonly PermissionId[] = PERMISSION_IDS): Promise<void> {
    const checks = permissionChecks.filter(({ id }) => ids.includes(id));
    await Promise.all(checks.map(({ runCheck }) => runCheck()));
  }

  async function requestPermission(id: PermissionId): Promise<boolean> {
    openPromptIds.add(id);
    try {
      const systemStatus = await permissions.requestPermission(id);
      setRefused(id, systemStatus !== 'granted');
      setStatus(id, systemStatus, ++lastSequenceNumber);
    } catch (error) {
      errorLog.logError('permission request', error);
    }
    openPromptIds.delete(id);
    return getStatus(id) === 'granted';
  }

  const revokeAdmin = guardCommand(stores, async () => {
    DETECTOR_IDS.filter(id => DETECTOR_TRAITS[id].requiredPermissions.includes('admin')).forEach(
      detectorId => engine.dispatch({ type: 'deactivate', detectorId }),
    );
    await permissions.revokeAdmin();
    await refreshPermissions();
  });

  return {
    refreshPermissions,
    requestPermission,
    async requestPermissionOnce(id) {
      if (getStatus(id) === 'undetermined' && !openPromptIds.has(id)) {
        await requestPermission(id);
      }
    },
    async resolvePermission(id) {
      // The admin prompt is the only one that the system shows any number of times.
      const canPrompt = getStatus(id) === 'undetermined' || id === 'admin';
      await (canPrompt ? requestPermission(id) : permissions.openSettings(id));
    },
    openSettings: async id => permissions.openSettings(id),
    revokeAdmin: async () => revokeAdmin(),
  };
}
