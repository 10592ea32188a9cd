import type { ProximityReading } from '../device/sensors';
import type { Source } from '../device/source';
import NativeProximity from './specs/NativeProximity';

export const proximity: Source<ProximityReading> = {
  subscribe(listener) {
    const subscription = NativeProximity.onReading(listener);
    NativeProximity.startUpdates();
    return () => {
      subscription.remove();
      NativeProximity.stopUpdates();
    };
  },
};
