import type { DetectorId } from '../models/detector';
import type { DetectorStatus } from '../models/detectorStatus';
import { DETECTOR_TEXT, getArmedSinceLabel } from './detectorText';
import type { TimeFormatter } from './format';
import { getFaultTitle } from './watchSummary';

interface PromptInputs {
  status: DetectorStatus;
  /** Null during the countdown. */
  armedAt: number | null;
  isInVehicle: boolean;
  canLockScreen: boolean;
  formatTime: TimeFormatter;
}

/** What stands under the button of a detector that is on. */
export function getPromptText(
  id: DetectorId,
  { status, armedAt, isInVehicle, canLockScreen, formatTime }: PromptInputs,
): { title: string; lines: string[] } {
  const { armingPrompt, armedHint } = DETECTOR_TEXT[id];
  const screenHint = canLockScreen
    ? 'You can lock the screen.'
    : 'Leave Lapwing open. The screen stays on.';
  if (armedAt === null) {
    return { title: armingPrompt, lines: status.fault ? [] : [screenHint] };
  }
  if (status.fault) {
    return { title: getFaultTitle([status.fault.kind]), lines: [] };
  }
  const detail =
    id === 'motion' && isInVehicle ? `Set for a train or bus. ${screenHint}` : screenHint;
  return {
    title: getArmedSinceLabel(armedAt, formatTime),
    lines: armedHint ? [armedHint, detail] : [detail],
  };
}
