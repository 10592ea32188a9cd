import type { DetectorId } from '../models/detector';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../models/pin';
import { DETECTOR_TEXT } from './detectorText';
import { formatCount } from './format';

export const PIN_PROMPTS = {
  current: 'Enter your PIN',
  stopAlarm: 'Enter your PIN to stop',
  turnOffAll: 'Enter your PIN to turn everything off',
};

export const PIN_ERROR_TEXT = {
  too_short: `Enter at least ${MIN_PIN_LENGTH} digits`,
  too_long: `A PIN has ${MAX_PIN_LENGTH} digits at most`,
  wrong: 'Wrong PIN. Try again',
  locked: 'Try again',
  unavailable: 'Can’t check the PIN yet. Try again',
  not_saved: 'Couldn’t save it. Your old PIN still works',
  mismatch: 'PINs didn’t match',
};
export type PinError = keyof typeof PIN_ERROR_TEXT;

export const LOCKOUT_TEXT = 'Too many tries. The keypad is locked';

export const GATE_TEXT = {
  title: 'Is it you?',
  whileWatching: 'This stays locked while Lapwing keeps watch.',
  whileUnread: 'This stays locked until Lapwing can read its saved data.',
};

export const TURN_OFF_TEXT = {
  title: 'Welcome back',
  label: 'Turn off',
  beforeLifting: 'Enter your PIN before you pick it up.',
  stillWatching: 'Lapwing stays on until your PIN is right.',
  pinWaived: 'You have just entered your PIN.',
  noPinNeeded: 'No second PIN needed',
  nothingSelected: 'Choose what to turn off',
};

export const ACTIVATION_TEXT = {
  title: 'Check your PIN first',
  subtitle: 'Nothing else stops the alarm.',
  reinstall: 'Forgotten it? Reinstall Lapwing to set a new one. That erases your history.',
  reinstallAsAdmin:
    'Forgotten it? Give up device admin in Settings, then reinstall Lapwing. That erases your history.',
};

export const DOWNTIME_DELAY_TEXT =
  'Lapwing was not running for a while, so it waits in case this is you.';

export const RECOVERY_TEXT = {
  title: 'Lapwing couldn’t show its screen',
  nothingOn: 'No detector is on',
  retry: 'Try again',
};

export function getArmingCountdownText(id: DetectorId, remainingSeconds: number): string {
  return `${DETECTOR_TEXT[id].name} arms in ${remainingSeconds} s`;
}

export function getSoundDelayText(remainingSeconds: number): string {
  return `The alarm rings in ${remainingSeconds} s`;
}

export function getThresholdChangeText(threshold: number): string {
  return `The alarm will ring after ${formatCount(threshold, 'wrong unlock code')}.`;
}

export function getVehicleChangeText(isInVehicle: boolean): string {
  return isInVehicle
    ? 'Motion will allow for a moving train or bus.'
    : 'Motion will no longer allow for a train or bus.';
}
