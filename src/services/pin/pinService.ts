import { compareSync, genSaltSync, hashSync } from 'bcryptjs';
import { isValidPin, MAX_PIN_LENGTH, MIN_PIN_LENGTH, type PinResult } from '../../models/pin';
import { createTaskQueue } from '../../utils/promises';
import { waitForDelay } from '../../utils/timers';
import type { ServiceContext } from '../serviceContext';

/** Hashing blocks the JavaScript thread, and no cost protects 4-6 digits once the hash is copied. */
export const BCRYPT_COST = 6;
const MAX_WRONG_COUNT = 5;
const LOCKOUT_MS = 30_000;
/** Two frames, so that the busy state is drawn before hashing blocks the thread. */
const RENDER_DELAY_MS = 32;

export interface PinService {
  /** True if the settings were read and hold no usable hash. */
  isPinMissing(): boolean;
  /** Has no effect unless the PIN is missing. */
  createPin(pin: string): Promise<void>;
  changePin(currentPin: string, newPin: string): Promise<PinResult>;
  /** `onCorrect` runs in the same tick as a successful comparison. */
  verifyPin(pin: string, onCorrect?: () => void): Promise<PinResult>;
  /** Starts a lockout if the stored count calls for one. */
  enforceLockout(): void;
}

export function createPinService({
  device: { clock },
  stores,
  engine,
}: ServiceContext): PinService {
  const enqueueTask = createTaskQueue();

  function isPinMissing(): boolean {
    const isRead = !stores.storageStatus.getState().unreadRecords.includes('settings');
    return isRead && stores.settings.getState().pinHash === '';
  }

  function isLockedOut(): boolean {
    return stores.pinLockout.getState().countdown !== undefined;
  }

  function enforceLockout(): void {
    if (isLockedOut() || stores.pinAttempts.getState().wrongCount < MAX_WRONG_COUNT) {
      return;
    }
    const endMonotonicMs = clock.getMonotonicMs() + LOCKOUT_MS;
    stores.pinLockout.setState({ countdown: { endMonotonicMs, durationMs: LOCKOUT_MS } });
    clock.startTimer(LOCKOUT_MS, () => {
      stores.pinAttempts.setState({ wrongCount: 0 });
      stores.pinLockout.setState({ countdown: undefined });
    });
  }

  function savePin(pin: string): void {
    if (!isValidPin(pin)) {
      throw new RangeError(`pin must be ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} decimal digits`);
    }
    const pinSalt = genSaltSync(BCRYPT_COST);
    stores.settings.setState({ pinSalt, pinHash: hashSync(pin, pinSalt), onboarded: true });
  }

  async function comparePin(pin: string, onCorrect?: () => void): Promise<PinResult> {
    if (isLockedOut()) {
      return 'locked';
    }
    if (stores.settings.getState().pinHash === '') {
      return 'unavailable';
    }
    // Counted before hashing, so that killing the app cannot undo a wrong attempt. The write starts
    // during the delay and completes on a native thread, so it is not awaited.
    stores.pinAttempts.setState(({ wrongCount }) => ({ wrongCount: wrongCount + 1 }));
    await waitForDelay(clock, RENDER_DELAY_MS);
    if (!compareSync(pin, stores.settings.getState().pinHash)) {
      engine.dispatch({ type: 'countWrongPin' });
      enforceLockout();
      return 'wrong';
    }
    stores.pinAttempts.setState({ wrongCount: 0 });
    onCorrect?.();
    return 'correct';
  }

  /** Serialised, so that concurrent calls cannot exceed MAX_WRONG_COUNT. */
  function verifyPin(pin: string, onCorrect?: () => void): Promise<PinResult> {
    return enqueueTask(() => comparePin(pin, onCorrect));
  }

  return {
    isPinMissing,
    enforceLockout,
    verifyPin,
    async createPin(pin) {
      await waitForDelay(clock, RENDER_DELAY_MS);
      if (isPinMissing()) {
        savePin(pin);
      }
    },
    changePin: (currentPin, newPin) => verifyPin(currentPin, () => savePin(newPin)),
  };
}
