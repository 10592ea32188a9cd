import * as v from 'valibot';

/** Consecutive failed unlocks of the phone's lock screen. */
export const failCounterSchema = v.object({
  count: v.fallback(v.pipe(v.number(), v.integer(), v.minValue(0)), 0),
  lastFailAt: v.fallback(v.nullable(v.number()), null),
  /** The boot of the phone in which the failures were counted. */
  bootId: v.fallback(v.nullable(v.string()), null),
});
export type FailCounter = v.InferOutput<typeof failCounterSchema>;
