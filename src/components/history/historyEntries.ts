import type { AlarmEvent } from '../../models/alarmEvent';
import { DETECTOR_IDS, type DetectorId } from '../../models/detector';
import type { Incident } from '../../models/incident';

export type HistoryEntry = AlarmEvent | Incident;

export function isIncident(entry: HistoryEntry): entry is Incident {
  return 'kind' in entry;
}

export function getEntryTime(entry: HistoryEntry): number {
  return isIncident(entry) ? entry.startedAt : entry.triggeredAt;
}

/**
 * The entries of `detectorId`, or all of them for null, newest first. The stores hold creation
 * order, which differs after the clock has been set back.
 */
export function selectEntries(
  entries: readonly HistoryEntry[],
  detectorId: DetectorId | null,
): HistoryEntry[] {
  return entries
    .filter(entry => detectorId === null || involvesDetector(entry, detectorId))
    .sort((first, second) => getEntryTime(second) - getEntryTime(first));
}

export function getDetectorIdsWithEvents(events: readonly AlarmEvent[]): DetectorId[] {
  const ids = new Set(events.map(event => event.detectorId));
  return DETECTOR_IDS.filter(id => ids.has(id));
}

function involvesDetector(entry: HistoryEntry, detectorId: DetectorId): boolean {
  return isIncident(entry)
    ? entry.kind === 'gap' && entry.detectorIds.includes(detectorId)
    : entry.detectorId === detectorId;
}
