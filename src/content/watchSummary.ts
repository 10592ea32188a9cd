import { DETECTOR_IDS, type DetectorId, type DetectorState } from '../models/detector';
import { getFaultKinds, type DetectorStatuses } from '../models/detectorStatus';
import type { FaultKind } from '../models/fault';
import { DETECTOR_TEXT } from './detectorText';
import { getFaultReason } from './faultText';
import { formatList, type TimeFormatter } from './format';

const MAX_LISTED_NAME_COUNT = 3;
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
  if (armingIds.length > 0) {
    const sentences = [
      describeDetectors(armingIds, 'arming'),
      describeDetectors(armedIds, 'armed'),
    ];
    return { state: 'arming', title: 'Getting ready', body: joinSentences(sentences) };
  }
  if (armedIds.length > 0) {
    const vehicleIds = armedIds.filter(id => isInVehicle && id === 'motion');
    const sentences = [
      describeDetectors(vehicleIds, 'armed for a train or bus'),
      describeDetectors(
        armedIds.filter(id => !vehicleIds.includes(id)),
        'armed',
      ),
    ];
    return { state: 'armed', title: 'Keeping watch', body: joinSentences(sentences) };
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
  const reasons = DETECTOR_IDS.flatMap(id => {
    const { fault } = statuses[id];
    return fault ? getFaultReason(id, fault, formatTime) : [];
  });
  if (armedIds.length === 0) {
    const title = getFaultTitle(getFaultKinds(statuses));
    return { state: 'fault', title, body: joinSentences(reasons) };
  }
  const sentences = [
    describeDetectors(faultyIds, 'not watching'),
    ...reasons,
    describeDetectors(armedIds, 'still armed'),
  ];
  return { state: 'fault', title: 'Partly watching', body: joinSentences(sentences) };
}

/** The title for detectors that each have one of `faultKinds`. */
export function getFaultTitle(faultKinds: readonly FaultKind[]): string {
  const isOnlyInaudible = faultKinds.every(kind => AUDIBILITY_FAULTS.includes(kind));
  return isOnlyInaudible ? 'Alarm can’t be heard' : 'Not watching';
}

function getWorkingIds(statuses: DetectorStatuses, state: DetectorState): DetectorId[] {
  return DETECTOR_IDS.filter(id => statuses[id].state === state && !statuses[id].fault);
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
