import * as v from 'valibot';
import { gapSchema } from './incident';

/** Lets the next process work out how long the app was down. */
export const heartbeatSchema = v.object({
  /** Epoch ms. Null while every detector is Off. */
  lastAliveAt: v.fallback(v.nullable(v.number()), null),
  /** False while no timer runs, when the process can outlive `lastAliveAt` by any time. */
  isPeriodic: v.fallback(v.boolean(), false),
  /** It may be too short for History so far. The next process can extend it. */
  latestGap: v.fallback(v.nullable(gapSchema), null),
});
export type Heartbeat = v.InferOutput<typeof heartbeatSchema>;
