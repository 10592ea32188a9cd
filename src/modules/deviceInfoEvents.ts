import { NativeEventEmitter, NativeModules } from 'react-native';
import type { Unsubscribe } from '../device/source';

// react-native-device-info wraps its events only in hooks, which do not run outside React.
const deviceInfoEmitter = new NativeEventEmitter(NativeModules.RNDeviceInfo);

export function addDeviceInfoListener(
  eventNames: readonly string[],
  listener: () => void,
): Unsubscribe {
  const subscriptions = eventNames.map(name => deviceInfoEmitter.addListener(name, listener));
  return () => subscriptions.forEach(subscription => subscription.remove());
}
