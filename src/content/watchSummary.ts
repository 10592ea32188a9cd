import { getDetectorIdsInState, type Detectors, type DetectorState } from '../models/detector';
import { DETECTOR_TEXT } from './detectorText';
import { formatList } from './format';

const MAX_LISTED_NAME_COUNT = 3;

/** In order of precedence. */
const ACTIVE_STATES = [
  { state: 'triggered', title: 'Ringing', predicate: 'ringing' },
  { state: 'armed', title: 'Keeping watch', predicate: 'armed' },
  { state: 'arming', title: 'Getting ready', predicate: 'arming' },
] as const;

export interface WatchSummary {
  state: DetectorState;
  title: string;
  body: string;
}

/** The overall status, shown on Home and in the foreground service's notification. */
export function getWatchSummary(detectors: Detectors): WatchSummary {
  for (const { state, title, predicate } of ACTIVE_STATES) {
    const names = getDetectorIdsInState(detectors, state).map(id => DETECTOR_TEXT[id].name);
    if (names.length > 0) {
      const subject =
        names.length > MAX_LISTED_NAME_COUNT ? `${names.length} detectors` : formatList(names);
      return { state, title, body: `${subject} ${names.length > 1 ? 'are' : 'is'} ${predicate}` };
    }
  }
  return { state: 'off', title: 'Not watching', body: 'Nothing armed — tap a detector' };
}
