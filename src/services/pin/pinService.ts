import { compareSync, genSaltSync, hashSync } from 'bcryptjs';
import { isValidPin, MAX_PIN_LENGTH, MIN_PIN_LENGTH, type PinResult } from '../../models/pin';
import { areRecordsRead } from '../../stores/stores';
import { createTaskQueue } from '../../utils/promises';
import { applyTimeout, waitForDelay } from '../../utils/timers';
import type { PersistenceService } from '../persistence/persistenceService';
import type { ServiceContext } from '../serviceContext';
import { createAttemptTracker, type AttemptTracker } from './attemptTracker';

/** Hashing blocks the JavaScript thread, and no cost protects 4-6 digits once the hash is copied. */
export const BCRYPT_COST = 6;
/** Two frames, so that the busy state is drawn before hashing blocks the thread. */
const RENDER_DELAY_MS = 32;
const RENDER_TIMEOUT_MS = 250;

export interface PinService extends Pick<
  AttemptTracker,
  'isConfirmationNeeded' | 'restoreAttempts'
> {
  /** True if the settings were read and hold no usable hash. */
  isPinMissing(): boolean;
  /** Has no effect unless the PIN is missing. */
  createPin(pin: string): Promise<void>;
  /** 'correct' once `newPin` is stored. After 'not_saved', `currentPin` is still the PIN. */
  changePin(currentPin: string, newPin: string): Promise<PinResult | 'not_saved'>;
  /**
   * A correct PIN closes every open event, whichever prompt it was typed at. `onCorrect` runs in
   * the same tick.
   */
  verifyPin(pin: string, onCorrect?: () => void): Promise<PinResult>;
}

export function createPinService(
  context: ServiceContext,
  persistence: PersistenceService,
): PinService {
  const { stores, engine, errorLog } = context;
  const { clock } = context.device;
  const attempts = createAttemptTracker(context, persistence);
  const enqueueTask = createTaskQueue();

  function isPinMissing(): boolean {
    return areRecordsRead(stores, 'settings') && stores.settings.getState().pinHash === '';
  }

  function waitForRender(): Promise<void> {
    return applyTimeout(clock, RENDER_TIMEOUT_MS, waitForDelay(clock, RENDER_DELAY_MS)).catch(
      error => errorLog.logError('timer', error),
    );
  }

  function setPin(pin: string): void {
    if (!isValidPin(pin)) {
      throw new RangeError(`pin must be ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} decimal digits`);
    }
    const pinSalt = genSaltSync(BCRYPT_COST);
    stores.settings.setState({ pinSalt, pinHash: hashSync(pin, pinSalt), onboarded: true });
  }

  async function comparePin(pin: string, onCorrect?: () => void): Promise<PinResult> {
    if (attempts.isLockedOut()) {
      return 'locked';
    }
    if (stores.settings.getState().pinHash === '') {
      return 'unavailable';
    }
    // The count's write starts during the wait and completes on a native thread.
    attempts.beginAttempt();
    await waitForRender();
    if (!compareSync(pin, stores.settings.getState().pinHash)) {
      attempts.recordWrongPin();
      return 'wrong';
    }
    attempts.recordCorrectPin();
    engine.dispatch({ type: 'stopWithPin' });
    onCorrect?.();
    return 'correct';
  }

  /** Serialised, so that concurrent calls cannot exceed the limit of wrong PINs. */
  function verifyPin(pin: string, onCorrect?: () => void): Promise<PinResult> {
    return enqueueTask(() => comparePin(pin, onCorrect));
  }

  return {
    isPinMissing,
    isConfirmationNeeded: attempts.isConfirmationNeeded,
    restoreAttempts: attempts.restoreAttempts,
    verifyPin,
    async createPin(pin) {
      await waitForRender();
      if (isPinMissing()) {
        setPin(pin);
        attempts.recordCorrectPin();
      }
    },
    async changePin(currentPin, newPin) {
      const { pinHash, pinSalt } = stores.settings.getState();
      const result = await verifyPin(currentPin, () => setPin(newPin));
      if (result === 'correct' && !(await persistence.saveRecord('settings'))) {
        stores.settings.setState({ pinHash, pinSalt });
        return 'not_saved';
      }
      return result;
    },
  };
}
