import * as v from 'valibot';
import { DETECTOR_IDS } from './detector';

/** Decides which guidance the screens still show. */
export const hintsSchema = v.object({
  /** The detectors that have been armed at least once. */
  usedDetectorIds: v.fallback(v.array(v.picklist(DETECTOR_IDS)), []),
  /** Some phones' virtual proximity sensors report "far" whatever covers them. */
  hasProximityReadNear: v.fallback(v.boolean(), false),
  isProtectionAdviceDismissed: v.fallback(v.boolean(), false),
});
export type Hints = v.InferOutput<typeof hintsSchema>;
