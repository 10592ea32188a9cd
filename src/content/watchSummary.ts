import { DETECTOR_IDS, type DetectorId, type DetectorState } from '../models/detector';
import { getFaultKinds, type DetectorStatuses } from '../models/detectorStatus';
import type { FaultKind } from '../models/fault';
import { DETECTOR_TEXT } from './detectorText';
import { getFaultReason } from './faultText';
import { formatList, type TimeFormatter } from './format';

const MAX_LISTED_NAME_COUNT = 3;
const MAX_LISTED_REASON_COUNT = 2;
/** With these the detectors still fire. */
const AUDIBILITY_FAULTS: readonly FaultKind[] = [
  'volume_zero',
  'system_volume_zero',
  'do_not_disturb',
];

export interface WatchSummary {
  /** 'armed' only if every detector that is on could fire now and be heard. */
  state: DetectorState | 'fault';
  title: string;
  body: string;
}

/** The overall status, shown on Home and in the notifications. */
export function getWatchSummary(
  statuses: DetectorStatuses,
  formatTime: TimeFormatter,
  isInVehicle = false,
): WatchSummary {
  const [triggeredIds, armingIds, armedIds] = (['triggered', 'arming', 'armed'] as const).map(
    state => getWorkingIds(statuses, state),
  );
  if (triggeredIds.length > 0) {
    return {
      state: 'triggered',
      title: 'Alarm',
      body: describeDetectors(triggeredIds, 'triggered'),
    };
  }
  if (getFaultKinds(statuses).length > 0) {
    return getFaultSummary(statuses, formatTime);
  }
  const armedSentence = describeArmedDetectors(armedIds, isInVehicle);
  if (armingIds.length > 0) {
    const body = joinSentences([describeDetectors(armingIds, 'arming'), armedSentence]);
    return { state: 'arming', title: 'Getting ready', body };
  }
  if (armedIds.length > 0) {
    return { state: 'armed', title: 'Keeping watch', body: armedSentence };
  }
  return { state: 'off', title: 'Not watching', body: 'Nothing armed — tap a detector' };
}

/** Names what is not watching, why, and what still is. `statuses` must hold a fault. */
export function getFaultSummary(
  statuses: DetectorStatuses,
  formatTime: TimeFormatter,
): WatchSummary {
  const faultyIds = DETECTOR_IDS.filter(id => statuses[id].fault);
  const armedIds = getWorkingIds(statuses, 'armed');
  const faultySentence = describeDetectors(faultyIds, 'not watching');
  const reasons = describeReasons(statuses, formatTime);
  if (armedIds.length === 0) {
    const title = getFaultTitle(getFaultKinds(statuses));
    return { state: 'fault', title, body: reasons || faultySentence };
  }
  const body = joinSentences([faultySentence, reasons, describeDetectors(armedIds, 'still armed')]);
  return { state: 'fault', title: 'Partly watching', body };
}

/** The title for detectors that each have one of `faultKinds`. */
export function getFaultTitle(faultKinds: readonly FaultKind[]): string {
  const isOnlyInaudible = faultKinds.every(kind => AUDIBILITY_FAULTS.includes(kind));
  return isOnlyInaudible ? 'Alarm can’t be heard' : 'Not watching';
}

function getWorkingIds(statuses: DetectorStatuses, state: DetectorState): DetectorId[] {
  return DETECTOR_IDS.filter(id => statuses[id].state === state && !statuses[id].fault);
}

/** Empty beyond MAX_LISTED_REASON_COUNT distinct reasons, which are left to the tiles. */
function describeReasons(statuses: DetectorStatuses, formatTime: TimeFormatter): string {
  const reasons = DETECTOR_IDS.flatMap(id => {
    const { fault } = statuses[id];
    return fault ? getFaultReason(id, fault, formatTime) : [];
  });
  return new Set(reasons).size > MAX_LISTED_REASON_COUNT ? '' : joinSentences(reasons);
}

function describeArmedDetectors(ids: readonly DetectorId[], isInVehicle: boolean): string {
  if (!isInVehicle || !ids.includes('motion')) {
    return describeDetectors(ids, 'armed');
  }
  const otherIds = ids.filter(id => id !== 'motion');
  return joinSentences([
    'Motion is armed for a train or bus',
    describeDetectors(otherIds, 'armed'),
  ]);
}

/** "Motion and Charger are armed". Empty if `ids` is. */
function describeDetectors(ids: readonly DetectorId[], predicate: string): string {
  if (ids.length === 0) {
    return '';
  }
  const names = ids.map(id => DETECTOR_TEXT[id].name);
  const subject =
    ids.length > MAX_LISTED_NAME_COUNT ? `${ids.length} detectors` : formatList(names);
  return `${subject} ${ids.length > 1 ? 'are' : 'is'} ${predicate}`;
}

/** Leaves out empty and repeated sentences. */
function joinSentences(sentences: readonly string[]): string {
  return [...new Set(sentences)].filter(Boolean).join('. ');
}
