import type { UnlockAttempt } from '../device/sensors';
import type { Source } from '../device/source';
import NativeDeviceAdmin from './specs/NativeDeviceAdmin';

/** Never emits on iOS. */
export function createUnlockAttempts(): Source<UnlockAttempt> {
  // Draining is destructive, so a result that arrives with no subscriber waits here.
  const undeliveredAttempts: UnlockAttempt[] = [];
  let currentListener: ((attempt: UnlockAttempt) => void) | null = null;

  async function deliverAttempts(): Promise<void> {
    // After a failed drain the attempts are still in the native queue for the next one.
    const drainedAttempts = await NativeDeviceAdmin?.drainUnlockAttempts().catch(() => []);
    for (const attempt of [...undeliveredAttempts.splice(0), ...(drainedAttempts ?? [])]) {
      if (currentListener) {
        currentListener(attempt);
      } else {
        undeliveredAttempts.push(attempt);
      }
    }
  }

  return {
    subscribe(listener) {
      currentListener = listener;
      const subscription = NativeDeviceAdmin?.onUnlockAttemptQueued(deliverAttempts);
      deliverAttempts();
      return () => {
        currentListener = null;
        subscription?.remove();
      };
    },
  };
}
