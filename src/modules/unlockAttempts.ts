import type { CancelTimer } from '../device/clock';
import type { UnlockAttempt } from '../device/sensors';
import type { Source } from '../device/source';
import { clock } from './clock';
import NativeDeviceAdmin from './specs/NativeDeviceAdmin';
import { reportError } from './systemLog';

const DRAIN_RETRY_DELAY_MS = 1000;

/** Never emits on iOS. */
export function createUnlockAttempts(): Source<readonly UnlockAttempt[]> {
  // Draining is destructive, so a result that arrives with no subscriber waits here.
  const undeliveredAttempts: UnlockAttempt[] = [];
  let currentListener: ((attempts: readonly UnlockAttempt[]) => void) | null = null;
  let cancelLatestRetry: CancelTimer | undefined;

  async function drainAttempts(): Promise<void> {
    // Scheduled before the call, so that it follows both a failure and a hang.
    const cancelRetry = clock.startTimer(DRAIN_RETRY_DELAY_MS, startDrain);
    cancelLatestRetry?.();
    cancelLatestRetry = cancelRetry;
    const drainedAttempts = await NativeDeviceAdmin?.drainUnlockAttempts();
    cancelRetry();

    undeliveredAttempts.push(...(drainedAttempts ?? []));
    if (currentListener && undeliveredAttempts.length > 0) {
      currentListener(undeliveredAttempts.splice(0));
    }
  }

  function startDrain(): void {
    drainAttempts().catch(reportError);
  }

  return {
    subscribe(listener) {
      currentListener = listener;
      const subscription = NativeDeviceAdmin?.onUnlockAttemptQueued(startDrain);
      startDrain();
      return () => {
        currentListener = null;
        cancelLatestRetry?.();
        subscription?.remove();
      };
    },
  };
}
