import type { Permissions, SystemPermissionStatus } from '../../src/device/permissions';
import type { PermissionId } from '../../src/models/permission';
import { callAsync } from './callFaults';
import type { FakeProcess } from './fakeProcess';
import type { PhoneState } from './phoneState';

/** The system prompts for these, on both platforms, until the user refuses. */
export const RUNTIME_PERMISSION_IDS: readonly PermissionId[] = [
  'notifications',
  'camera',
  'microphone',
  'location',
];

export function isPermissionOnPlatform(
  id: PermissionId,
  platform: PhoneState['platform'],
): boolean {
  return (
    RUNTIME_PERMISSION_IDS.includes(id) || platform === (id === 'guidedAccess' ? 'ios' : 'android')
  );
}

export function createFakePermissions(process: FakeProcess): Permissions {
  const { phone } = process;

  function getStatus(id: PermissionId): SystemPermissionStatus {
    const { platform, permissions } = phone.state.getState();
    return isPermissionOnPlatform(id, platform) ? permissions[id] : 'unavailable';
  }

  async function promptUser(id: PermissionId): Promise<void> {
    const isAllowed = await phone.options.promptForPermission(id);
    // The state of a maker's power manager cannot be read.
    if (id !== 'powerManager') {
      phone.setPermission(id, isAllowed ? 'granted' : 'blocked');
    }
  }

  return {
    checkPermission: id => callAsync(process, 'permissions.checkPermission', () => getStatus(id)),
    requestPermission: id =>
      callAsync(process, 'permissions.requestPermission', async () => {
        const status = getStatus(id);
        if (
          status === 'requestable' ||
          (status === 'blocked' && !RUNTIME_PERMISSION_IDS.includes(id))
        ) {
          await promptUser(id);
        }
        return getStatus(id);
      }),
    openSettings: id => callAsync(process, 'permissions.openSettings', () => promptUser(id)),
    revokeAdmin: () =>
      callAsync(process, 'permissions.revokeAdmin', () =>
        phone.setPermission('admin', 'requestable'),
      ),
  };
}
