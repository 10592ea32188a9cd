import { Appearance, AppState, Dimensions, Platform } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Source } from '../device/source';
import type { DisplayPreferences, ObservableValue, RestartPolicy, System } from '../device/system';
import type { AudioSession } from './audioSession';
import NativeAudioSession from './specs/NativeAudioSession';
import NativeConditions from './specs/NativeConditions';
import NativeDeviceAdmin from './specs/NativeDeviceAdmin';
import NativeSystem from './specs/NativeSystem';
import NativeWatchdog from './specs/NativeWatchdog';

interface CachedValue<Value> extends ObservableValue<Value> {
  refreshValue(): void;
}

/** Keeps the identity of the value until `refreshValue` reads one that differs. */
function createCachedValue<Value>(readValue: () => Value): CachedValue<Value> {
  const store = createStore(() => ({ value: readValue() }));
  return {
    getValue: () => store.getState().value,
    subscribe: listener => store.subscribe(({ value }) => listener(value)),
    refreshValue() {
      const value = readValue();
      if (!shallow(value, store.getState().value)) {
        store.setState({ value });
      }
    },
  };
}

function readDisplayPreferences(): DisplayPreferences {
  return {
    colorScheme: Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
    fontScale: Dimensions.get('window').fontScale,
    uses24HourClock: uses24HourClock(),
  };
}

function setRestartPolicy(policy: RestartPolicy | null): void {
  if (policy) {
    const { maxCrashCount, windowMs, notice } = policy;
    NativeWatchdog?.setRestartPolicy(maxCrashCount, windowMs, notice.title, notice.body);
  } else {
    NativeWatchdog?.clearRestartPolicy();
  }
}

const conditionChanges: Source<void> = {
  subscribe(listener) {
    const emitChange = (): void => listener();
    const subscriptions = [
      NativeConditions.onChange(emitChange),
      NativeAudioSession?.onInterruption(emitChange),
      NativeDeviceAdmin?.onAdminChanged(emitChange),
    ];
    return () => subscriptions.forEach(subscription => subscription?.remove());
  },
};

/** Its event listeners last as long as the process. */
export function createSystem(audioSession: AudioSession): System {
  // iOS is 'inactive' under a permission prompt or Control Center, with the app still on screen.
  // Android is 'background' from the start in a process without an activity.
  const isForeground = createCachedValue(() => AppState.currentState !== 'background');
  AppState.addEventListener('change', isForeground.refreshValue);

  const displayPreferences = createCachedValue(readDisplayPreferences);
  Appearance.addChangeListener(displayPreferences.refreshValue);
  Dimensions.addEventListener('change', displayPreferences.refreshValue);
  // The clock format has no event, but the user must leave the app to change it.
  AppState.addEventListener('change', displayPreferences.refreshValue);

  NativeConditions.startUpdates();

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    getCapabilities: () => NativeSystem.getHardwareFeatures(),
    async getAudioStatus() {
      const { isMicrophoneBusy, mediaVolume } = await NativeConditions.getConditions();
      return {
        isMicrophoneBusy: isMicrophoneBusy ?? audioSession.isInterrupted(),
        mediaVolumePercent: mediaVolume === undefined ? null : Math.round(mediaVolume * 100),
      };
    },
    getLaunchInfo() {
      const { bootId = null, previousExitAt = null } = NativeSystem.getLaunchInfo();
      return { bootId, previousExitAt };
    },
    isScreenLocked: () => NativeConditions.isScreenLocked(),
    setWakeLock: isHeld => NativeSystem.setWakeLock(isHeld),
    setKeepScreenOn: isKeptOn => NativeSystem.setKeepScreenOn(isKeptOn),
    setShowOverLockScreen: isShown => NativeSystem.setShowOverLockScreen(isShown),
    setRestartPolicy,
    conditionChanges,
    isForeground,
    displayPreferences,
  };
}
