import { Appearance, AppState, Dimensions, Platform } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { DisplayPreferences, ObservableValue, System } from '../device/system';
import NativeDeviceAdmin from './specs/NativeDeviceAdmin';
import NativeSystem from './specs/NativeSystem';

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

/** Its event listeners last as long as the process. */
export function createSystem(): System {
  // iOS is 'inactive' under a permission prompt or Control Center, with the app still on screen.
  const isForeground = createCachedValue(() => AppState.currentState !== 'background');
  AppState.addEventListener('change', isForeground.refreshValue);

  const displayPreferences = createCachedValue(readDisplayPreferences);
  Appearance.addChangeListener(displayPreferences.refreshValue);
  Dimensions.addEventListener('change', displayPreferences.refreshValue);
  // The clock format has no event, but the user must leave the app to change it.
  AppState.addEventListener('change', displayPreferences.refreshValue);

  return {
    getCapabilities: async () => ({
      ...(await NativeSystem.getHardwareFeatures()),
      runsInBackground: Platform.OS === 'android',
    }),
    hasScreenLock: async () => NativeDeviceAdmin?.hasScreenLock() ?? false,
    setWakeLock: isHeld => NativeSystem.setWakeLock(isHeld),
    setShowOverLockScreen: isShown => NativeSystem.setShowOverLockScreen(isShown),
    isForeground,
    displayPreferences,
  };
}
