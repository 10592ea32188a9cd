import * as v from 'valibot';
import { DETECTOR_IDS } from './detector';
import { FAULT_KINDS } from './fault';

export const MAX_INCIDENT_COUNT = 200;
/** A gap is recorded, and a downtime delays the next sound, only if it is longer than this. */
export const MIN_GAP_MS = 60_000;

const GAP_REASONS = [...FAULT_KINDS, 'app_not_running'] as const;
export type GapReason = (typeof GAP_REASONS)[number];

const commonEntries = {
  id: v.string(),
  startedAt: v.number(),
  /** Advances while the incident lasts. */
  endedAt: v.number(),
  isSeen: v.fallback(v.boolean(), false),
};

export const gapSchema = v.object({
  ...commonEntries,
  kind: v.literal('gap'),
  reason: v.picklist(GAP_REASONS),
  detectorIds: v.fallback(v.array(v.picklist(DETECTOR_IDS)), []),
});
export type Gap = v.InferOutput<typeof gapSchema>;

/** A History entry that is not an alarm: a period without watching, or a run of wrong PINs. */
export const incidentSchema = v.variant('kind', [
  gapSchema,
  v.object({ ...commonEntries, kind: v.literal('wrong_pins'), wrongPinCount: v.number() }),
]);
export type Incident = v.InferOutput<typeof incidentSchema>;
