import type { Permissions, SystemPermissionStatus } from '../../src/device/permissions';
import type { ObservableValue, System } from '../../src/device/system';
import type { PermissionId } from '../../src/models/permission';
import type { FakeProcess } from './fakeProcess';
import type { PhoneState } from './phoneState';

export function createFakeSystem({
  phone,
  outputs,
  observePhone,
  callSystem,
}: FakeProcess): System {
  function createObservable<Value>(select: (state: PhoneState) => Value): ObservableValue<Value> {
    return {
      getValue: () => select(phone.state.getState()),
      subscribe: listener => observePhone(select, listener),
    };
  }

  return {
    getCapabilities: () =>
      callSystem(() => {
        const state = phone.state.getState();
        return {
          hasAccelerometer: state.hasAccelerometer,
          hasProximitySensor: state.hasProximitySensor,
          hasMicrophone: state.hasMicrophone,
          hasWifi: state.hasWifi,
          hasTorch: state.hasTorch,
          reportsUnlockAttempts: state.platform === 'android',
          runsInBackground: state.platform === 'android',
        };
      }),
    hasScreenLock: () => callSystem(() => phone.state.getState().hasScreenLock),
    setWakeLock: isWakeLockHeld => outputs.setState({ isWakeLockHeld }),
    setShowOverLockScreen: isShownOverLockScreen => outputs.setState({ isShownOverLockScreen }),
    isForeground: createObservable(state => state.isForeground),
    displayPreferences: createObservable(state => state.display),
  };
}

export function createFakePermissions({
  phone,
  observePhone,
  callSystem,
}: FakeProcess): Permissions {
  function getStatus(id: PermissionId): SystemPermissionStatus {
    const { platform, permissions } = phone.state.getState();
    const isAndroidOnly = id === 'admin' || id === 'fullScreen';
    return platform === 'ios' && isAndroidOnly ? 'unavailable' : permissions[id];
  }

  async function promptUser(id: PermissionId): Promise<void> {
    phone.setPermission(id, (await phone.options.promptForPermission(id)) ? 'granted' : 'blocked');
  }

  return {
    checkPermission: id => callSystem(() => getStatus(id)),
    requestPermission: id =>
      callSystem(async () => {
        if (getStatus(id) === 'requestable' || (id === 'admin' && getStatus(id) === 'blocked')) {
          await promptUser(id);
        }
        return getStatus(id);
      }),
    openSettings: id => callSystem(() => promptUser(id)),
    revokeAdmin: () => callSystem(() => phone.setPermission('admin', 'requestable')),
    changes: {
      subscribe: listener =>
        observePhone(
          state => state.permissions,
          () => listener(),
        ),
    },
  };
}
