import * as v from 'valibot';
import { DETECTOR_IDS } from './detector';
import { isTheftDetector } from './detectorTraits';
import { MOTION_CAUSES } from './motion';
import { SOUND_CAUSES } from './sound';

export const ALARM_TIMEOUT_MS = 10 * 60 * 1000;
export const MAX_EVENT_COUNT = 1000;

const OUTCOMES = ['stopped_pin', 'find_stopped', 'auto_timeout'] as const;
export type Outcome = (typeof OUTCOMES)[number];

const CAUSES = [...MOTION_CAUSES, ...SOUND_CAUSES, 'covered', 'network_changed'] as const;
/** Distinguishes the triggers of a detector that has more than one. */
export type Cause = (typeof CAUSES)[number];

const PHOTO_NOTES = [
  'camera_denied',
  'camera_timeout',
  'camera_failed',
  'save_failed',
  'capture_interrupted',
  'photo_deleted',
] as const;
/** Why a wrong_password event has no photo. */
export type PhotoNote = (typeof PHOTO_NOTES)[number];

/** An event is dropped when a field without a fallback is invalid. Times are epoch ms. */
export const alarmEventSchema = v.object({
  id: v.string(),
  detectorId: v.picklist(DETECTOR_IDS),
  triggeredAt: v.number(),
  /** Null while the event is open, that is, ringing. */
  outcome: v.nullable(v.picklist(OUTCOMES)),
  stoppedAt: v.fallback(v.nullable(v.number()), null),
  armedAt: v.fallback(v.nullable(v.number()), null),
  wrongPinCount: v.fallback(v.number(), 0),
  /** True if the process was killed while the event was open. */
  wasInterrupted: v.fallback(v.boolean(), false),
  cause: v.fallback(v.nullable(v.picklist(CAUSES)), null),
  /** Motion only: the deviation in m/s² over the 3 s before the trigger. */
  trace: v.fallback(v.nullable(v.array(v.number())), null),
  failedAttempts: v.fallback(v.nullable(v.number()), null),
  photoId: v.fallback(v.nullable(v.string()), null),
  note: v.fallback(v.nullable(v.picklist(PHOTO_NOTES)), null),
});
export type AlarmEvent = v.InferOutput<typeof alarmEventSchema>;

/** The fields that a detector supplies when it fires. */
export type TriggerDetails = Partial<
  Pick<AlarmEvent, 'cause' | 'trace' | 'failedAttempts' | 'note'>
>;

export function createOpenEvent(
  fields: Pick<AlarmEvent, 'id' | 'detectorId' | 'triggeredAt' | 'armedAt'> & TriggerDetails,
): AlarmEvent {
  return v.parse(alarmEventSchema, { ...fields, outcome: null });
}

export function isOpenEvent(event: AlarmEvent): boolean {
  return event.outcome === null;
}

export function isTheftEvent(event: AlarmEvent): boolean {
  return isTheftDetector(event.detectorId);
}
