import { createFakeDevice } from '../../fakes/fakeDevice';
import { createFakePhone } from '../../fakes/fakePhone';
import type { PlatformName } from '../../modules/native/nativeFakes';
import { flushPromises } from '../../modules/phoneHarness';
import type { ContractPhone } from './contractPhone';

const DISCONNECTED_STATES = {
  power: { isChargerPluggedIn: false },
  headset: { isHeadsetPluggedIn: false },
  wifi: { isWifiConnected: false },
};

/** The simulated phone of the service tests and the browser preview. */
export function createFakeContractPhone(platform: PlatformName): ContractPhone {
  const phone = createFakePhone({
    initialEpochMs: Date.now(),
    promptForPermission: async () => true,
    captureImage: async () => 'jpeg-content',
    getSoundDurationMs: () => 3000,
  });
  const { setState, getState } = phone.state;
  setState({ platform, isChargerPluggedIn: true, batteryPercent: 40, isHeadsetPluggedIn: true });
  phone.launchProcess();
  const appProcess = phone.getProcess()!;
  const { outputs } = appProcess;

  return {
    device: createFakeDevice(appProcess),
    async advanceTime(durationMs) {
      const limitMs = phone.clock.getMonotonicMs() + durationMs;
      do {
        await flushPromises();
      } while (phone.clock.runNextTimer(limitMs));
    },
    shiftWallClock: phone.clock.shiftWallClock,
    leaveApp: phone.leaveApp,
    lockScreen: phone.lockScreen,
    startCall: () => setState({ isInCall: true }),
    disconnectSensor: id => setState(DISCONNECTED_STATES[id]),
    attemptUnlock: phone.attemptUnlock,
    restrictSetting: ({ id, status }) => phone.setPermission(id, status),
    occupyCamera: () => setState({ photoFault: 'error' }),
    removeSirenFile: () => setState({ failingSounds: ['siren'] }),
    hangNextCall(name) {
      const callName = name === 'playSound' ? 'speaker.playSound' : (`notifier.${name}` as const);
      phone.setCallFault(callName, { mode: 'hang', isOnce: true });
    },
    stopServiceExternally: () =>
      outputs.setState({ foregroundService: null, isSilentAudioPlaying: false }),
    pressServiceNotification: phone.pressServiceNotification,
    isServiceRunning: () =>
      outputs.getState().foregroundService !== null || outputs.getState().isSilentAudioPlaying,
    getNotificationTitles: () => getState().notifications.map(({ title }) => title),
    getPlayingVolumes: () => outputs.getState().playbacks.map(({ volumePercent }) => volumePercent),
  };
}
