import * as v from 'valibot';
import { vectorSchema } from './motion';

export const DETECTOR_IDS = [
  'motion',
  'pocket',
  'proximity',
  'charger',
  'battery_full',
  'headset',
  'wifi',
  'wrong_password',
  'clap_find',
] as const;
export type DetectorId = (typeof DETECTOR_IDS)[number];

export const MIN_ATTEMPT_THRESHOLD = 1;
export const MAX_ATTEMPT_THRESHOLD = 5;

/** What a detector compares readings with. An empty object means only "the precondition held". */
const baselineSchema = v.object({
  acceleration: v.optional(vectorSchema),
  isNear: v.optional(v.boolean()),
  ssid: v.nullish(v.string()),
});
export type Baseline = v.InferOutput<typeof baselineSchema>;

const openEventSchema = v.object({
  id: v.string(),
  triggeredAt: v.number(),
  ringDurationMs: v.fallback(v.nullable(v.number()), 0),
  hadDowntimeDelay: v.fallback(v.boolean(), false),
});

const detectorSchema = v.object({
  state: v.fallback(v.picklist(['off', 'arming', 'armed', 'triggered']), 'off'),
  armedAt: v.fallback(v.nullable(v.number()), null),
  /** Failed unlocks that trigger wrong_password. Unused by the other detectors. */
  threshold: v.fallback(
    v.pipe(
      v.number(),
      v.integer(),
      v.minValue(MIN_ATTEMPT_THRESHOLD),
      v.maxValue(MAX_ATTEMPT_THRESHOLD),
    ),
    2,
  ),
  /** Null while an armed detector waits for a reading that can serve as its baseline. */
  baseline: v.fallback(v.nullable(baselineSchema), null),
  /** The boot of the phone in which it was activated or last restored. */
  bootId: v.fallback(v.nullable(v.string()), null),
  /** True if it was armed by a timeout or a reboot, and not by the owner's countdown. */
  isRearmed: v.fallback(v.boolean(), false),
  /** Set while triggered, so that the alarm can be restored when the history is unreadable. */
  openEvent: v.fallback(v.nullable(openEventSchema), null),
});
export type Detector = v.InferOutput<typeof detectorSchema>;
export type DetectorState = Detector['state'];

export const detectorsSchema = v.object(
  v.entriesFromList(DETECTOR_IDS, v.fallback(detectorSchema, v.parse(detectorSchema, {}))),
);
export type Detectors = Record<DetectorId, Detector>;

/** Why a detector cannot arm, or cannot stay armed. */
export type PreconditionFailure =
  | 'unsupported'
  | 'pin_unavailable'
  | 'sensor_unresponsive'
  | 'sensor_uncovered'
  | 'charger_unplugged'
  | 'headset_unplugged'
  | 'wifi_disconnected'
  | 'microphone_missing'
  | 'admin_missing'
  | 'screen_lock_missing'
  | 'guided_access_missing'
  | 'app_backgrounded'
  | 'already_full'
  | 'unplugged_before_full';

export function getDetectorIdsInState(detectors: Detectors, state: DetectorState): DetectorId[] {
  return DETECTOR_IDS.filter(id => detectors[id].state === state);
}

/** The detectors that are not Off. */
export function getActiveDetectorIds(detectors: Detectors): DetectorId[] {
  return DETECTOR_IDS.filter(id => detectors[id].state !== 'off');
}

export function isAnyDetectorOn(detectors: Detectors): boolean {
  return getActiveDetectorIds(detectors).length > 0;
}
