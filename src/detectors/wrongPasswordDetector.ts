import type { UnlockAttempt } from '../device/sensors';
import type { DetectorDefinition } from './detectorDefinition';

/** An older attempt was queued while the app was dead. A photo now would show someone else. */
const MAX_PHOTO_DELAY_MS = 10_000;

export const wrongPasswordDetector: DetectorDefinition = {
  sensorId: 'unlockAttempts',
  capability: 'reportsUnlockAttempts',
  permission: 'admin',
  checkPreconditions: async ({ hasScreenLock }) =>
    (await hasScreenLock()) ? null : 'screen_lock_missing',
  startMonitor({ clock, sensors, failCounter, getDetector, triggerAlarm }) {
    function resetCounter(): void {
      failCounter.setState({ count: 0, lastFailAt: null });
    }

    function handleAttempt({ isSuccessful, epochMs }: UnlockAttempt): void {
      const { state, threshold } = getDetector();
      if (isSuccessful) {
        resetCounter();
      } else if (state === 'armed') {
        const count = failCounter.getState().count + 1;
        failCounter.setState({ count, lastFailAt: epochMs });
        if (count >= threshold) {
          const isStale = clock.getEpochMs() - epochMs > MAX_PHOTO_DELAY_MS;
          triggerAlarm({ failedAttempts: count, note: isStale ? 'capture_interrupted' : null });
        }
      }
    }

    const unsubscribe = sensors.unlockAttempts.subscribe(handleAttempt);
    return {
      handleArmed(reason) {
        // A restored count at the threshold belongs to an alarm that expired while the app was dead.
        if (reason !== 'restore' || failCounter.getState().count >= getDetector().threshold) {
          resetCounter();
        }
      },
      stop() {
        unsubscribe();
        resetCounter();
      },
    };
  },
};
