import { createPendingPromise, emitDeviceEvent } from '../../modules/native/nativeEvents';
import type { NativeFakes, PlatformName } from '../../modules/native/nativeFakes';
import { advanceTime, createPhone, setAppState } from '../../modules/phoneHarness';
import type {
  ContractPhone,
  HangingCall,
  PolledSensorId,
  RestrictedSetting,
} from './contractPhone';

function disconnectSensor(native: NativeFakes, id: PolledSensorId): void {
  const { getPowerState, isWiredHeadphonesConnected } = native.RNDeviceInfo;
  const actions = {
    power() {
      getPowerState.mockResolvedValue({ batteryState: 'unplugged', batteryLevel: 0.4 });
      emitDeviceEvent('RNDeviceInfo_powerStateDidChange');
    },
    headset() {
      isWiredHeadphonesConnected.mockResolvedValue(false);
      emitDeviceEvent('RNDeviceInfo_headphoneWiredConnectionDidChange');
    },
    wifi() {
      Object.assign(native.RNCNetInfo.network, { defaultType: 'cellular', wifiDetails: {} });
      emitDeviceEvent('netInfo.networkStatusDidChange', native.RNCNetInfo.getState());
    },
  };
  actions[id]();
}

function restrictSetting(native: NativeFakes, { id }: RestrictedSetting): void {
  const { conditions, onChange } = native.LapwingConditions;
  const notifee = native.NotifeeApiModule;
  const actions = {
    screenLock: () => native.LapwingDeviceAdmin.hasScreenLock.mockResolvedValue(false),
    background: () => (conditions.isBackgroundRestricted = true),
    doNotDisturb: () => (conditions.isAlarmMuted = true),
    batteryExemption: () => notifee.isBatteryOptimizationEnabled.mockResolvedValue(true),
    powerManager: () => notifee.getPowerManagerInfo.mockResolvedValue({ activity: 'AutoStart' }),
    fullScreen: () => native.RNPermissions.canUseFullScreenIntent.mockResolvedValue(false),
    admin: () => native.LapwingDeviceAdmin.isAdminActive.mockResolvedValue(false),
    guidedAccess: () => (conditions.isGuidedAccessEnabled = false),
  };
  actions[id]();
  if (id === 'doNotDisturb' || id === 'guidedAccess') {
    onChange.emit();
  }
}

function hangNextCall(native: NativeFakes, platform: PlatformName, name: HangingCall): void {
  const nativeMethods = {
    showNotification: native.NotifeeApiModule.displayNotification,
    startForegroundService:
      platform === 'ios'
        ? native.LapwingSilentAudio.startLoop
        : native.LapwingWatchdog.startWatchdog,
    playSound: native.RNSound.prepare,
  };
  nativeMethods[name].mockImplementationOnce(createPendingPromise);
}

function pressServiceNotification({ serviceManager }: NativeFakes): void {
  emitDeviceEvent('app.notifee.notification-event', {
    type: require('@notifee/react-native').EventType.PRESS,
    detail: { notification: serviceManager.notification },
  });
}

/** The real adapters and the libraries' JavaScript, on fake native modules. */
export function createAdapterContractPhone(platform: PlatformName): ContractPhone {
  const { device, native } = createPhone(platform);
  const [cameraSession] = native.CameraFactory.sessions;
  const silentPlayer = native.LapwingSilentAudio.player;
  require('../../../src/modules/notifeeClient').registerNotifeeHandlers();
  native.CameraFactory.enableAutoOpen();
  native.LapwingDeviceAdmin.isAdminActive.mockResolvedValue(true);

  return {
    device,
    advanceTime,
    shiftWallClock: offsetMs => jest.setSystemTime(Date.now() + offsetMs),
    leaveApp: () => setAppState('background'),
    lockScreen() {
      setAppState('background');
      native.LapwingConditions.isScreenLocked.mockReturnValue(true);
      native.LapwingConditions.onChange.emit();
    },
    startCall() {
      if (platform === 'ios') {
        native.LapwingAudioSession.onInterruption.emit({ isInterrupted: true });
      } else {
        native.LapwingConditions.conditions.isMicrophoneBusy = true;
      }
    },
    disconnectSensor: id => disconnectSensor(native, id),
    attemptUnlock: native.LapwingDeviceAdmin.reportAttempt,
    restrictSetting: setting => restrictSetting(native, setting),
    occupyCamera: () =>
      cameraSession.start.mockImplementation(async () => cameraSession.emitInterruption('unknown')),
    removeSirenFile: () =>
      native.RNSound.missingFileNames.add('siren').add('/Lapwing.app/siren.wav'),
    hangNextCall: name => hangNextCall(native, platform, name),
    stopServiceExternally() {
      native.serviceManager.demoteServices();
      silentPlayer.isPlaying = false;
    },
    pressServiceNotification: () => pressServiceNotification(native),
    isServiceRunning: () => native.serviceManager.notification !== null || silentPlayer.isPlaying,
    getNotificationTitles: () =>
      native.NotifeeApiModule.getShownNotifications().map(({ title = '' }) => title),
    getPlayingVolumes: () =>
      native.RNSound.getPlayers()
        .filter(player => player.isPlaying)
        .map(player => Math.round(player.gain * native.LapwingAlarmVolume.stream.level * 100)),
  };
}
