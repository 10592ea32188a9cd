import { defineStateDetector } from './stateDetector';

export const wifiDetector = defineStateDetector({
  sensorId: 'wifi',
  capability: 'hasWifi',
  confirmMs: 1500,
  checkPrecondition: ({ isConnected }) => (isConnected ? null : 'wifi_disconnected'),
  createBaseline: ({ ssid }) => ({ ssid }),
  shouldReplaceBaseline: ({ ssid }, baseline) => Boolean(ssid) && !baseline.ssid,
  shouldFire({ isConnected, ssid }, baseline) {
    // The SSID can become unreadable in the background, which is not a network change.
    const areBothReadable = Boolean(ssid && baseline.ssid);
    return !isConnected || (areBothReadable && ssid !== baseline.ssid);
  },
  handleFire: ({ isConnected }, { triggerAlarm }) =>
    triggerAlarm({ cause: isConnected ? 'network_changed' : null }),
});
