import { v4 as createUuid } from 'uuid';
import { MAX_LIVE_AGE_MS, type TriggerDetails } from '../../models/alarmEvent';
import { createCountdown, type SoundDelay } from '../../models/countdown';
import type { DetectorId } from '../../models/detector';
import { DETECTOR_TRAITS } from '../../models/detectorTraits';
import { MIN_GAP_MS } from '../../models/incident';
import type { ServiceContext } from '../serviceContext';

/** The length of the delay after a downtime, and of the period in which a trigger gets it. */
const DOWNTIME_DELAY_MS = 15_000;

export function createDowntimeDelay(startMonotonicMs: number): SoundDelay {
  return { reason: 'downtime', ...createCountdown(startMonotonicMs, DOWNTIME_DELAY_MS) };
}

/** Opens an event for an armed detector, with the sound delay that applies to it. */
export function triggerAlarm(
  context: ServiceContext,
  detectorId: DetectorId,
  details: TriggerDetails,
): void {
  const soundDelay = chooseSoundDelay(context, detectorId, details);
  const eventId = createUuid();
  context.engine.dispatch({ type: 'trigger', detectorId, eventId, details, soundDelay });
}

function chooseSoundDelay(
  { device: { clock }, stores }: ServiceContext,
  detectorId: DetectorId,
  { triggeredAt = clock.getEpochMs() }: TriggerDetails,
): SoundDelay | null {
  const { usesTriggerDelay } = DETECTOR_TRAITS[detectorId];
  const ageMs = clock.getEpochMs() - triggeredAt;
  if (!usesTriggerDelay && ageMs <= MAX_LIVE_AGE_MS) {
    return null;
  }
  const monotonicMs = clock.getMonotonicMs();
  const { endMonotonicMs = -Infinity } = stores.downtime.getState();
  if (monotonicMs - endMonotonicMs < DOWNTIME_DELAY_MS || ageMs > MIN_GAP_MS) {
    return createDowntimeDelay(monotonicMs);
  }
  const durationMs = stores.settings.getState().triggerDelaySec * 1000;
  return usesTriggerDelay && durationMs > 0
    ? { reason: 'trigger_delay', ...createCountdown(monotonicMs, durationMs) }
    : null;
}
