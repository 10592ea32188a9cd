import * as v from 'valibot';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
/** Fewer consecutive wrong PINs are taken for the owner's typos. */
export const MIN_REPORTED_WRONG_PIN_COUNT = 3;

const PIN_PATTERN = new RegExp(`^[0-9]{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`);

export function isValidPin(pin: string): boolean {
  return PIN_PATTERN.test(pin);
}

/** 'unavailable': the stored hash could not be read yet. */
export type PinResult = 'correct' | 'wrong' | 'locked' | 'unavailable';

const countSchema = v.fallback(v.pipe(v.number(), v.integer(), v.minValue(0)), 0);
const epochMsSchema = v.fallback(v.nullable(v.number()), null);

/** The attempts at every PIN prompt. */
export const pinAttemptsSchema = v.object({
  /** Counts towards the lockout. */
  wrongCount: countSchema,
  /** Monotonic, so that setting the clock forward and restarting the app resets no count. */
  lastAttemptMonotonicMs: v.fallback(v.nullable(v.number()), null),
  /** Wrong PINs since the last correct one. Nothing else resets it. */
  streakCount: countSchema,
  streakStartedAt: epochMsSchema,
  /** When the PIN was last set or entered correctly. */
  lastCorrectAt: epochMsSchema,
});
export type PinAttempts = v.InferOutput<typeof pinAttemptsSchema>;
