import { v4 as createUuid } from 'uuid';
import { MIN_GAP_MS, type Gap } from '../../models/incident';
import { saveIncident } from '../history/incidents';
import type { ServiceContext } from '../serviceContext';

/** A status may be this late, so periods that are no further apart belong to one gap. */
const MAX_SEPARATION_MS = 10_000;

/** A time without watching that has one reason. Its times are monotonic. */
interface GapPeriod extends Pick<Gap, 'reason' | 'detectorIds'> {
  startMs: number;
  endMs: number;
  /** True if it has been recorded before, with an earlier end. */
  isContinued: boolean;
}

/** Adds `period` to the gap that it touches, or starts one. A gap enters History at MIN_GAP_MS. */
export type RecordGapPeriod = (period: GapPeriod) => void;

export function createGapRecorder({ device: { clock }, stores }: ServiceContext): RecordGapPeriod {
  const measureEpochOffsetMs = (): number => clock.getEpochMs() - clock.getMonotonicMs();
  /** Constant during a gap, so that a change of the wall clock does not change its length. */
  let epochOffsetMs = measureEpochOffsetMs();

  function createGap({ reason, detectorIds, startMs, endMs }: GapPeriod, id: string): Gap {
    const startedAt = Math.round(startMs + epochOffsetMs);
    const endedAt = Math.round(endMs + epochOffsetMs);
    return { id, kind: 'gap', reason, detectorIds, startedAt, endedAt, isSeen: false };
  }

  function addPeriod(latestGap: Gap | null, period: GapPeriod): Gap {
    const mergedGap = latestGap && mergeGaps(latestGap, createGap(period, latestGap.id));
    if (mergedGap) {
      return mergedGap;
    }
    epochOffsetMs = measureEpochOffsetMs();
    return createGap(period, createUuid());
  }

  return period => {
    const { latestGap } = stores.heartbeat.getState();
    const gap = addPeriod(latestGap, period);
    stores.heartbeat.setState({ latestGap: gap });
    if (getDurationMs(gap) <= MIN_GAP_MS) {
      return;
    }
    const wasListed = latestGap?.id === gap.id && getDurationMs(latestGap) > MIN_GAP_MS;
    const listedGap = stores.incidents.getState().items.find(({ id }) => id === gap.id);
    // A period that merely continues stays seen, or deleted.
    if (!wasListed || !period.isContinued) {
      saveIncident(stores, gap);
    } else if (listedGap) {
      saveIncident(stores, { ...gap, isSeen: listedGap.isSeen });
    }
  };
}

function getDurationMs({ startedAt, endedAt }: Gap): number {
  return endedAt - startedAt;
}

/** Null if they are separate. `addition` supplies the reason if it fills most of the result. */
function mergeGaps(gap: Gap, addition: Gap): Gap | null {
  const startedAt = Math.min(gap.startedAt, addition.startedAt);
  const endedAt = Math.max(gap.endedAt, addition.endedAt);
  const durationMs = endedAt - startedAt;
  if (durationMs > getDurationMs(gap) + getDurationMs(addition) + MAX_SEPARATION_MS) {
    return null;
  }
  return {
    ...gap,
    reason: getDurationMs(addition) > durationMs / 2 ? addition.reason : gap.reason,
    detectorIds: [...new Set([...gap.detectorIds, ...addition.detectorIds])],
    startedAt,
    endedAt,
  };
}
