import * as v from 'valibot';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;

const PIN_PATTERN = new RegExp(`^[0-9]{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`);

export function isValidPin(pin: string): boolean {
  return PIN_PATTERN.test(pin);
}

/** 'unavailable': the stored hash could not be read yet. */
export type PinResult = 'correct' | 'wrong' | 'locked' | 'unavailable';

/** Consecutive wrong PINs, across every prompt. */
export const pinAttemptsSchema = v.object({
  wrongCount: v.fallback(v.pipe(v.number(), v.integer(), v.minValue(0)), 0),
});
export type PinAttempts = v.InferOutput<typeof pinAttemptsSchema>;
