// The permissions that have no prompt, and that the user changes in the system settings.
import notifee from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import {
  canUseFullScreenIntent,
  openSettings,
  type PermissionStatus,
} from 'react-native-permissions';
import type { PermissionHandler, PermissionHandlers } from './permissionHandler';
import NativeConditions from './specs/NativeConditions';
import type { Spec as DeviceAdmin } from './specs/NativeDeviceAdmin';

// Below Android 14 a full-screen intent needs no grant from the user.
const FULL_SCREEN_PERMISSION_API_LEVEL = 34;
const DO_NOT_DISTURB_SETTINGS_API_LEVEL = 26;

function createSettingHandler(
  checkStatus: () => Promise<PermissionStatus>,
  openScreen: () => Promise<void>,
): PermissionHandler {
  return {
    checkStatus,
    // Resolves when the settings screen opens, not when it closes.
    async requestGrant() {
      await openScreen();
      return checkStatus();
    },
    openSettings: openScreen,
  };
}

function convertToStatus(isAllowed: boolean | undefined): PermissionStatus {
  return isAllowed ? 'granted' : 'blocked';
}

export function createAndroidSettingHandlers(deviceAdmin: DeviceAdmin): PermissionHandlers {
  const apiLevel = Number(Platform.Version);
  const doNotDisturbAction =
    apiLevel >= DO_NOT_DISTURB_SETTINGS_API_LEVEL
      ? 'android.settings.ZEN_MODE_PRIORITY_SETTINGS'
      : 'android.settings.SOUND_SETTINGS';
  const fullScreenHandler = createSettingHandler(
    async () => ((await canUseFullScreenIntent()) ? 'granted' : 'denied'),
    () => openSettings('fullscreen'),
  );

  return {
    fullScreen: apiLevel >= FULL_SCREEN_PERMISSION_API_LEVEL ? fullScreenHandler : undefined,
    screenLock: createSettingHandler(
      async () => convertToStatus(await deviceAdmin.hasScreenLock()),
      () => Linking.sendIntent('android.app.action.SET_NEW_PASSWORD'),
    ),
    background: createSettingHandler(
      async () => convertToStatus(!(await NativeConditions.getConditions()).isBackgroundRestricted),
      () => openSettings('application'),
    ),
    batteryExemption: createSettingHandler(
      async () => ((await notifee.isBatteryOptimizationEnabled()) ? 'denied' : 'granted'),
      () => notifee.openBatteryOptimizationSettings(),
    ),
    powerManager: createSettingHandler(
      async () => ((await notifee.getPowerManagerInfo()).activity ? 'denied' : 'unavailable'),
      () => notifee.openPowerManagerSettings(),
    ),
    doNotDisturb: createSettingHandler(
      async () => convertToStatus(!(await NativeConditions.getConditions()).isAlarmMuted),
      () => Linking.sendIntent(doNotDisturbAction),
    ),
  };
}

/** iOS has no public link to the accessibility settings, only to the app's own. */
export const guidedAccessHandler = createSettingHandler(
  async () => convertToStatus((await NativeConditions.getConditions()).isGuidedAccessEnabled),
  () => openSettings('application'),
);
