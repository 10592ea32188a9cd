import * as v from 'valibot';
import { DETECTOR_IDS } from './detector';
import { isTheftDetector } from './detectorTraits';
import { getMotionThresholdMps2, MOTION_CAUSES } from './motion';
import { MIN_REPORTED_WRONG_PIN_COUNT } from './pin';
import { SOUND_CAUSES } from './sound';

export const ALARM_TIMEOUT_MS = 10 * 60 * 1000;
export const MAX_EVENT_COUNT = 1000;
/** An older unlock attempt was queued while the app was down, so the holder may have changed. */
export const MAX_LIVE_AGE_MS = 10_000;

const OUTCOMES = ['stopped_pin', 'find_stopped', 'auto_timeout'] as const;
type Outcome = (typeof OUTCOMES)[number];

/** Why an event ended, and the outcome that each reason is stored with. */
export const END_REASON_OUTCOMES = {
  pin: 'stopped_pin',
  stop_button: 'find_stopped',
  unplugged: 'find_stopped',
  timeout: 'auto_timeout',
  /** The process ended, and the event could not be resumed. */
  interrupted: 'auto_timeout',
  /** The PIN hash was lost, so nothing could have stopped the alarm. */
  pin_lost: 'auto_timeout',
  /** Wrong unlock codes that were learned too late to ring. */
  reported_late: 'auto_timeout',
  /** The event was lost, and has been rebuilt from its photo. */
  unknown: 'auto_timeout',
} as const satisfies Record<string, Outcome>;
export type EndReason = keyof typeof END_REASON_OUTCOMES;
const END_REASONS = Object.keys(END_REASON_OUTCOMES) as EndReason[];

const CAUSES = [
  ...MOTION_CAUSES,
  ...SOUND_CAUSES,
  'covered',
  'network_changed',
  'app_backgrounded',
] as const;
/** Distinguishes the triggers of a detector that has more than one. */
export type Cause = (typeof CAUSES)[number];

const PHOTO_NOTES = [
  'camera_denied',
  'camera_timeout',
  'camera_failed',
  'foreground_needed',
  'save_failed',
  'capture_interrupted',
  'photo_deleted',
] as const;
/** Why an event that should have a photo has none. */
export type PhotoNote = (typeof PHOTO_NOTES)[number];

/** An event is dropped when a field without a fallback is invalid. Times are epoch ms. */
export const alarmEventSchema = v.object({
  id: v.string(),
  detectorId: v.picklist(DETECTOR_IDS),
  triggeredAt: v.number(),
  /** Null while the event is open. */
  outcome: v.nullable(v.picklist(OUTCOMES)),
  endReason: v.fallback(v.nullable(v.picklist(END_REASONS)), null),
  stoppedAt: v.fallback(v.nullable(v.number()), null),
  armedAt: v.fallback(v.nullable(v.number()), null),
  /** How long its sound has been requested, on the monotonic clock. Null if unknown. */
  ringDurationMs: v.fallback(v.nullable(v.pipe(v.number(), v.minValue(0))), null),
  wrongPinCount: v.fallback(v.number(), 0),
  /** True if the process was killed while the event was open. */
  wasInterrupted: v.fallback(v.boolean(), false),
  /** The total downtime while the event was open. 0 if there was none or it is unknown. */
  interruptedMs: v.fallback(v.number(), 0),
  /** True once its sound has been delayed after a downtime, which happens at most once. */
  hadDowntimeDelay: v.fallback(v.boolean(), false),
  /** True once History has been opened while the event needed review. */
  isSeen: v.fallback(v.boolean(), false),
  cause: v.fallback(v.nullable(v.picklist(CAUSES)), null),
  /** Motion only: the deviation in m/s² over the 3 s before the trigger. */
  trace: v.fallback(v.nullable(v.array(v.number())), null),
  /** The deviation limit that was in force for `trace`. */
  traceThreshold: v.fallback(v.number(), getMotionThresholdMps2(false)),
  failedAttempts: v.fallback(v.nullable(v.number()), null),
  photoId: v.fallback(v.nullable(v.string()), null),
  note: v.fallback(v.nullable(v.picklist(PHOTO_NOTES)), null),
});
export type AlarmEvent = v.InferOutput<typeof alarmEventSchema>;

/** The fields that a detector supplies when it fires. `triggeredAt` defaults to now. */
export type TriggerDetails = Partial<
  Pick<AlarmEvent, 'triggeredAt' | 'cause' | 'trace' | 'traceThreshold' | 'failedAttempts' | 'note'>
>;

type EventFields = Pick<AlarmEvent, 'id' | 'detectorId' | 'triggeredAt'> & Partial<AlarmEvent>;

export function createOpenEvent(fields: EventFields): AlarmEvent {
  return v.parse(alarmEventSchema, { ringDurationMs: 0, ...fields, outcome: null });
}

export function createClosedEvent(fields: EventFields, endReason: EndReason): AlarmEvent {
  return v.parse(alarmEventSchema, {
    ...fields,
    endReason,
    outcome: END_REASON_OUTCOMES[endReason],
  });
}

type RingProgress = Pick<AlarmEvent, 'ringDurationMs' | 'hadDowntimeDelay'>;

/** The further progress of two copies of one event. */
export function mergeRingProgress(first: RingProgress, second: RingProgress): RingProgress {
  return {
    ringDurationMs: Math.max(first.ringDurationMs ?? 0, second.ringDurationMs ?? 0),
    hadDowntimeDelay: first.hadDowntimeDelay || second.hadDowntimeDelay,
  };
}

export function isOpenEvent(event: AlarmEvent): boolean {
  return event.outcome === null;
}

export function isTheftEvent(event: AlarmEvent): boolean {
  return isTheftDetector(event.detectorId);
}

/** True for a closed event that nobody stopped, or that holds evidence of someone else. */
export function needsReview(event: AlarmEvent): boolean {
  const hasEvidence =
    event.wasInterrupted ||
    event.photoId !== null ||
    event.wrongPinCount >= MIN_REPORTED_WRONG_PIN_COUNT;
  return event.outcome === 'auto_timeout' || (hasEvidence && !isOpenEvent(event));
}

export function isUnseenEvent(event: AlarmEvent): boolean {
  return !event.isSeen && needsReview(event);
}
