import type { CancelTimer } from '../../device/clock';
import { createCountdown } from '../../models/countdown';
import type { ServiceContext } from '../serviceContext';

const LOCKOUT_MS = 30_000;

/** The period in which no PIN is accepted. Its end resets the count of wrong PINs. */
export interface PinLockout {
  isActive(): boolean;
  /** Has no effect while a lockout is active. */
  startLockout(): void;
}

export function createPinLockout({ device, stores }: ServiceContext): PinLockout {
  const { clock, system } = device;
  let cancelTimer: CancelTimer | null = null;

  const isActive = (): boolean => stores.pinLockout.getState().countdown !== undefined;

  function scheduleEnd(): void {
    const { countdown } = stores.pinLockout.getState();
    if (countdown) {
      const remainingMs = Math.max(0, countdown.endMonotonicMs - clock.getMonotonicMs());
      cancelTimer?.();
      cancelTimer = clock.startTimer(remainingMs, endLockout);
    }
  }

  function endLockout(): void {
    stores.pinAttempts.setState({ wrongCount: 0 });
    stores.pinLockout.setState({ countdown: undefined });
  }

  // The timer does not run while the phone sleeps.
  system.isForeground.subscribe(scheduleEnd);

  return {
    isActive,
    startLockout() {
      if (!isActive()) {
        const countdown = createCountdown(clock.getMonotonicMs(), LOCKOUT_MS);
        stores.pinLockout.setState({ countdown });
        scheduleEnd();
      }
    },
  };
}
