import { useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { PinError } from '../content/pinText';
import { isValidPin, MAX_PIN_LENGTH, type PinResult } from '../models/pin';

export type SubmitResult = PinResult | 'mismatch' | 'not_saved';

interface PinEntry {
  digits: string;
  isBusy: boolean;
  error: PinError | null;
  /** Increases with each error, also when the same one repeats. */
  errorCount: number;
  appendDigit: (digit: string) => void;
  deleteDigit: () => void;
  clearDigits: () => void;
  submitPin: (onSubmit: (pin: string) => Promise<SubmitResult>) => Promise<void>;
}

/** The state of a keypad. It is a store, so that OK sees a digit that has not been rendered yet. */
export function usePinEntry(initialDigits: string): PinEntry {
  const [store] = useState(() => createPinEntryStore(initialDigits));
  return useStore(store);
}

function createPinEntryStore(initialDigits: string): StoreApi<PinEntry> {
  return createStore<PinEntry>((setState, getState) => {
    function setError(error: PinError): void {
      setState({ error, errorCount: getState().errorCount + 1 });
    }

    return {
      digits: initialDigits,
      isBusy: false,
      error: null,
      errorCount: 0,
      appendDigit(digit) {
        const { digits } = getState();
        if (digits.length < MAX_PIN_LENGTH) {
          setState({ digits: digits + digit, error: null });
        } else {
          setError('too_long');
        }
      },
      deleteDigit: () => setState({ digits: getState().digits.slice(0, -1), error: null }),
      clearDigits: () => setState({ digits: '' }),
      async submitPin(onSubmit) {
        const { digits, isBusy } = getState();
        if (digits === '' || isBusy) {
          return;
        }
        if (!isValidPin(digits)) {
          setError('too_short');
          return;
        }
        setState({ isBusy: true, error: null });
        const result = await onSubmit(digits);
        setState({ isBusy: false, digits: '' });
        if (result !== 'correct') {
          setError(result);
        }
      },
    };
  });
}
