import { Linking, Platform } from 'react-native';
import {
  canUseFullScreenIntent,
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { Permissions, SystemPermissionStatus } from '../device/permissions';
import type { PermissionId } from '../models/permission';
import NativeDeviceAdmin, { type Spec as DeviceAdmin } from './specs/NativeDeviceAdmin';

// Below Android 14 a full-screen intent needs no grant from the user.
const FULL_SCREEN_PERMISSION_API_LEVEL = 34;

const SYSTEM_STATUSES: Record<PermissionStatus, SystemPermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

interface PermissionHandler {
  checkStatus(): Promise<PermissionStatus>;
  requestGrant(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

const unavailableHandler: PermissionHandler = {
  checkStatus: async () => 'unavailable',
  requestGrant: async () => 'unavailable',
  openSettings: async () => {},
};

const notificationsHandler: PermissionHandler = {
  checkStatus: async () => (await checkNotifications()).status,
  requestGrant: async () => (await requestNotifications(['alert'])).status,
  openSettings: () => openSettings('notifications'),
};

const fullScreenHandler: PermissionHandler = {
  checkStatus: async () => ((await canUseFullScreenIntent()) ? 'granted' : 'denied'),
  // Android has no prompt for it. This resolves when the settings screen opens, not when it closes.
  async requestGrant() {
    await fullScreenHandler.openSettings();
    return fullScreenHandler.checkStatus();
  },
  openSettings: () => openSettings('fullscreen'),
};

function createRuntimeHandler(permission: Permission): PermissionHandler {
  return {
    checkStatus: () => check(permission),
    requestGrant: () => request(permission),
    openSettings: () => openSettings('application'),
  };
}

/** The SSID needs fine location, which Android 12+ grants only if coarse is requested with it. */
function createAndroidLocationHandler(): PermissionHandler {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
  return {
    ...createRuntimeHandler(ACCESS_FINE_LOCATION),
    async requestGrant() {
      const statuses = await requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
      return statuses[ACCESS_FINE_LOCATION];
    },
  };
}

function createAdminHandler(deviceAdmin: DeviceAdmin): PermissionHandler {
  return {
    checkStatus: async () => ((await deviceAdmin.isAdminActive()) ? 'granted' : 'denied'),
    requestGrant: async () => ((await deviceAdmin.requestAdmin()) ? 'granted' : 'denied'),
    // The device admin list has no public intent. It is part of the security settings.
    async openSettings() {
      if (await deviceAdmin.isAdminActive()) {
        await Linking.sendIntent('android.settings.SECURITY_SETTINGS');
      } else {
        await deviceAdmin.requestAdmin();
      }
    },
  };
}

function createHandlers(): Record<PermissionId, PermissionHandler> {
  if (Platform.OS === 'android') {
    const hasFullScreenPermission = Platform.Version >= FULL_SCREEN_PERMISSION_API_LEVEL;
    return {
      notifications: notificationsHandler,
      fullScreen: hasFullScreenPermission ? fullScreenHandler : unavailableHandler,
      camera: createRuntimeHandler(PERMISSIONS.ANDROID.CAMERA),
      microphone: createRuntimeHandler(PERMISSIONS.ANDROID.RECORD_AUDIO),
      location: createAndroidLocationHandler(),
      admin: NativeDeviceAdmin ? createAdminHandler(NativeDeviceAdmin) : unavailableHandler,
    };
  }
  return {
    notifications: notificationsHandler,
    fullScreen: unavailableHandler,
    camera: createRuntimeHandler(PERMISSIONS.IOS.CAMERA),
    microphone: createRuntimeHandler(PERMISSIONS.IOS.MICROPHONE),
    location: createRuntimeHandler(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE),
    admin: unavailableHandler,
  };
}

const handlers = createHandlers();

export const permissions: Permissions = {
  checkPermission: async id => SYSTEM_STATUSES[await handlers[id].checkStatus()],
  requestPermission: async id => SYSTEM_STATUSES[await handlers[id].requestGrant()],
  openSettings: id => handlers[id].openSettings(),
  revokeAdmin: async () => NativeDeviceAdmin?.revokeAdmin(),
  changes: {
    subscribe(listener) {
      const subscription = NativeDeviceAdmin?.onAdminChanged(listener);
      return () => subscription?.remove();
    },
  },
};
