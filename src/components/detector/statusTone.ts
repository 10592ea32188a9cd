import type { DetectorStatus } from '../../models/detectorStatus';
import type { Tone } from '../../theme/colors';

const STATE_TONES: Record<DetectorStatus['state'], Tone> = {
  off: 'neutral',
  arming: 'warning',
  armed: 'success',
  triggered: 'danger',
  unsupported: 'neutral',
  microphone_needed: 'warning',
};

/** 'success' only for a detector that is watching. */
export function getStatusTone({ state, fault }: DetectorStatus): Tone {
  return fault ? 'warning' : STATE_TONES[state];
}
