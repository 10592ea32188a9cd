import type {
  AudioStatus,
  Capabilities,
  ObservableValue,
  RestartPolicy,
  System,
} from '../../src/device/system';
import type { SystemLog } from '../../src/device/systemLog';
import { RESTART_NOTICE_ID } from './appLifecycle';
import { callAsync, callSync, throwIfFaulty } from './callFaults';
import type { FakeProcess } from './fakeProcess';
import type { PhoneState } from './phoneState';
import { getMediaVolumePercent } from './platformRules';

const LOW_BATTERY_PERCENT = 15;

/** Returns a string that changes exactly when `conditionChanges` emits. */
function serializeConditions(state: PhoneState): string {
  return JSON.stringify([
    state.permissions,
    state.isInCall,
    state.mediaVolumePercent,
    state.batteryPercent < LOW_BATTERY_PERCENT,
    state.batteryPercent < LOW_BATTERY_PERCENT && state.isChargerPluggedIn,
    state.isLocked,
    state.isScreenOn,
  ]);
}

export function createFakeSystem(process: FakeProcess): System {
  const { phone, outputs, observePhone } = process;
  const { platform, bootCount, previousExitAt } = phone.state.getState();
  const isAndroid = platform === 'android';

  function createObservable<Value>(select: (state: PhoneState) => Value): ObservableValue<Value> {
    return {
      getValue: () => select(phone.state.getState()),
      subscribe: listener => observePhone(select, listener),
    };
  }

  function getCapabilities(): Capabilities {
    const state = phone.state.getState();
    return {
      hasAccelerometer: state.hasAccelerometer,
      hasProximitySensor: state.hasProximitySensor,
      hasMicrophone: state.hasMicrophone,
      hasWifi: state.hasWifi,
      hasFrontCamera: state.hasFrontCamera,
      hasTorch: state.hasTorch,
      reportsUnlockAttempts: isAndroid,
    };
  }

  function getAudioStatus(): AudioStatus {
    const state = phone.state.getState();
    return {
      isMicrophoneBusy: state.isInCall,
      mediaVolumePercent: isAndroid ? null : getMediaVolumePercent(state, outputs.getState()),
    };
  }

  function setShowOverLockScreen(isShownOverLockScreen: boolean): void {
    outputs.setState({ isShownOverLockScreen });
    // The activity resumes or stops after the call has returned.
    process.clock.startTimer(0, () => {
      const { isAppUnderLockScreen, isScreenOn } = phone.state.getState();
      if (isAppUnderLockScreen && isScreenOn) {
        phone.state.setState({ isForeground: isShownOverLockScreen });
      }
    });
  }

  function setRestartPolicy(restartPolicy: RestartPolicy | null): void {
    phone.state.setState({ restartPolicy });
    phone.notificationCenter.cancelNotification(RESTART_NOTICE_ID);
  }

  return {
    platform,
    getCapabilities: () => callAsync(process, 'system.getCapabilities', getCapabilities),
    getAudioStatus: () => callAsync(process, 'system.getAudioStatus', getAudioStatus),
    getLaunchInfo() {
      throwIfFaulty(process, 'system.getLaunchInfo');
      return { bootId: String(bootCount), previousExitAt: isAndroid ? previousExitAt : null };
    },
    isScreenLocked() {
      throwIfFaulty(process, 'system.isScreenLocked');
      return phone.state.getState().isLocked;
    },
    setWakeLock: isHeld =>
      callSync(process, 'system.setWakeLock', () =>
        outputs.setState({ isWakeLockHeld: isAndroid && isHeld }),
      ),
    setKeepScreenOn: isKeptOn =>
      callSync(process, 'system.setKeepScreenOn', () =>
        outputs.setState({ isScreenKeptOn: !isAndroid && isKeptOn }),
      ),
    setShowOverLockScreen: isShown =>
      callSync(process, 'system.setShowOverLockScreen', () =>
        setShowOverLockScreen(isAndroid && isShown),
      ),
    setRestartPolicy: policy =>
      callSync(process, 'system.setRestartPolicy', () =>
        setRestartPolicy(isAndroid ? policy : null),
      ),
    conditionChanges: {
      subscribe: listener => observePhone(serializeConditions, () => listener()),
    },
    isForeground: createObservable(state => state.isForeground),
    displayPreferences: createObservable(state => state.display),
  };
}

export function createFakeSystemLog(process: FakeProcess): SystemLog {
  return {
    writeError: message =>
      callSync(process, 'systemLog.writeError', () => process.phone.systemLog.push(message)),
    uncaughtErrors: process.uncaughtErrors,
  };
}
