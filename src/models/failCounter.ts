import * as v from 'valibot';

/** Consecutive failed unlocks of the phone's lock screen. */
export const failCounterSchema = v.object({
  count: v.fallback(v.pipe(v.number(), v.integer(), v.minValue(0)), 0),
  lastFailAt: v.fallback(v.nullable(v.number()), null),
});
export type FailCounter = v.InferOutput<typeof failCounterSchema>;
