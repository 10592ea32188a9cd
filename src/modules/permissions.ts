import { Linking } from 'react-native';
import {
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
import type { PermissionHandler, PermissionHandlers } from './permissionHandler';
import { createAndroidSettingHandlers, guidedAccessHandler } from './settingPermissions';
import NativeDeviceAdmin, { type Spec as DeviceAdmin } from './specs/NativeDeviceAdmin';

const SYSTEM_STATUSES: Record<PermissionStatus, SystemPermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

const unavailableHandler: PermissionHandler = {
  checkStatus: async () => 'unavailable',
  requestGrant: async () => 'unavailable',
  openSettings: async () => {},
};

const notificationsHandler: PermissionHandler = {
  checkStatus: async () => (await checkNotifications()).status,
  requestGrant: async () => (await requestNotifications(['alert', 'sound'])).status,
  openSettings: () => openSettings('notifications'),
};

/** A grant to version 1.0 lacks the sound option. A second request shows no prompt. */
async function checkIosNotifications(): Promise<PermissionStatus> {
  const { status, settings } = await checkNotifications();
  const lacksSoundOption = status === 'granted' && settings.sound === undefined;
  return lacksSoundOption ? notificationsHandler.requestGrant() : status;
}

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

function createAndroidHandlers(deviceAdmin: DeviceAdmin): PermissionHandlers {
  return {
    ...createAndroidSettingHandlers(deviceAdmin),
    notifications: notificationsHandler,
    camera: createRuntimeHandler(PERMISSIONS.ANDROID.CAMERA),
    microphone: createRuntimeHandler(PERMISSIONS.ANDROID.RECORD_AUDIO),
    location: createAndroidLocationHandler(),
    admin: createAdminHandler(deviceAdmin),
  };
}

function createIosHandlers(): PermissionHandlers {
  return {
    notifications: { ...notificationsHandler, checkStatus: checkIosNotifications },
    camera: createRuntimeHandler(PERMISSIONS.IOS.CAMERA),
    microphone: createRuntimeHandler(PERMISSIONS.IOS.MICROPHONE),
    location: createRuntimeHandler(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE),
    guidedAccess: guidedAccessHandler,
  };
}

const handlers = NativeDeviceAdmin ? createAndroidHandlers(NativeDeviceAdmin) : createIosHandlers();

function getHandler(id: PermissionId): PermissionHandler {
  return handlers[id] ?? unavailableHandler;
}

export const permissions: Permissions = {
  checkPermission: async id => SYSTEM_STATUSES[await getHandler(id).checkStatus()],
  requestPermission: async id => SYSTEM_STATUSES[await getHandler(id).requestGrant()],
  openSettings: id => getHandler(id).openSettings(),
  revokeAdmin: async () => NativeDeviceAdmin?.revokeAdmin(),
};
