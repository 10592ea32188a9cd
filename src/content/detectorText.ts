import type { DetectorId, PreconditionFailure } from '../models/detector';
import type { DetectorStatus } from '../models/detectorStatus';
import { FAULT_TEXT } from './faultText';
import type { TimeFormatter } from './format';

interface DetectorText {
  name: string;
  description: string;
  steps: readonly string[];
  /** What to do during the countdown. */
  armingPrompt: string;
  /** How the owner avoids setting it off. */
  armedHint?: string;
  /** What happened, unless the event's cause is more specific. */
  headline: string;
  tip?: string;
}

export const DETECTOR_TEXT: Record<DetectorId, DetectorText> = {
  motion: {
    name: 'Motion',
    description: 'Rings when your phone is moved.',
    steps: [
      'Tap Activate',
      'Put the phone down before the countdown ends',
      'Moving it rings the alarm until you enter your PIN',
    ],
    armingPrompt: 'Put the phone down',
    armedHint: 'Enter your PIN before you lift the phone.',
    headline: 'Phone moved',
    tip: 'A bed moves whenever you do, so use a table.',
  },
  pocket: {
    name: 'Pocket',
    description: 'Rings when it leaves your pocket.',
    steps: [
      'Tap Activate',
      'Put the phone in a pocket or bag before the countdown ends',
      'Pulling it out rings the alarm until you enter your PIN',
    ],
    armingPrompt: 'Put the phone in your pocket',
    headline: 'Taken from pocket',
  },
  proximity: {
    name: 'Proximity',
    description: 'Rings when it is covered or uncovered.',
    steps: [
      'Tap Activate',
      'Cover the top of the screen, or leave it clear',
      'Any change rings the alarm until you enter your PIN',
    ],
    armingPrompt: 'Put the phone in its place',
    headline: 'Phone uncovered',
  },
  charger: {
    name: 'Charger',
    description: 'Rings when the charger is unplugged.',
    steps: [
      'Connect your charger',
      'Tap Activate',
      'Unplugging it rings the alarm until you enter your PIN',
    ],
    armingPrompt: 'Leave the charger in',
    armedHint: 'Enter your PIN before you unplug it.',
    headline: 'Charger unplugged',
    tip: 'A power cut rings the alarm too.',
  },
  battery_full: {
    name: 'Battery Full',
    description: 'Rings once the battery is fully charged.',
    steps: ['Connect your charger', 'Tap Activate', 'It rings at 100%. Tap Stop: no PIN needed'],
    armingPrompt: 'Leave it charging',
    armedHint: 'Unplugging it turns Battery Full off.',
    headline: 'Fully charged',
    tip: 'A phone that limits charging to 80% may never report that it is full.',
  },
  headset: {
    name: 'Headset',
    description: 'Rings when the headset is unplugged.',
    steps: [
      'Connect a wired headset',
      'Tap Activate',
      'Unplugging it rings the alarm until you enter your PIN',
    ],
    armingPrompt: 'Leave the headset in',
    armedHint: 'Enter your PIN before you unplug it.',
    headline: 'Headset unplugged',
    tip: 'Only a wired headset counts. Bluetooth ones do not.',
  },
  wifi: {
    name: 'Wi-Fi',
    description: 'Rings when your phone drops off Wi-Fi.',
    steps: [
      'Join a Wi-Fi network',
      'Tap Activate',
      'Leaving the network rings the alarm until you enter your PIN',
    ],
    armingPrompt: 'Stay on this network',
    armedHint: 'Enter your PIN before you leave with it.',
    headline: 'Wi-Fi disconnected',
  },
  wrong_password: {
    name: 'Wrong Password',
    description: 'Photographs whoever tries to unlock it.',
    steps: [
      'Tap Activate',
      'Lock the screen',
      'Wrong unlock codes take a silent photo and ring the alarm',
    ],
    armingPrompt: 'Lock the screen',
    headline: 'Wrong unlock code',
    tip: 'Your phone does not report failed fingerprints, or codes shorter than 4 characters.',
  },
  clap_find: {
    name: 'Clap/Whistle',
    description: 'Rings when you clap or whistle for it.',
    steps: [
      'Tap Activate',
      'Clap twice, or hold a whistle for a second',
      'Follow the sound and tap Stop: no PIN needed',
    ],
    armingPrompt: 'Getting ready to listen',
    headline: 'Here I am',
    tip: 'Nothing that the microphone hears is ever saved or sent.',
  },
};

export const VEHICLE_MODE_TEXT = {
  label: 'On a train or bus',
  caption: 'Can miss a gentle lift',
};

/** Shown before the system's own prompt. */
export const PERMISSION_RATIONALES = {
  admin: {
    title: 'Notice wrong unlock codes',
    message:
      'Android reports a wrong unlock code only to a device admin. Lapwing asks for that alone: it cannot see your code, or lock or erase your phone.',
  },
  camera: {
    title: 'See who tried',
    message:
      'Lapwing takes one silent photo with the front camera. It stays on this phone. Without the camera, the alarm still rings.',
  },
};

const STATE_LABELS: Record<DetectorStatus['state'], string> = {
  off: 'Off',
  arming: 'Arming',
  armed: 'Armed',
  triggered: 'Triggered',
  unsupported: 'Not supported on this device',
  microphone_needed: 'Microphone needed',
};

export function getStatusLabel({ state, fault }: DetectorStatus): string {
  return fault ? FAULT_TEXT[fault.kind].label : STATE_LABELS[state];
}

export function getArmedSinceLabel(armedAt: number, formatTime: TimeFormatter): string {
  return `Armed since ${formatTime(armedAt)}`;
}

/** `instruction` answers a refused Activate. `explanation` says why a detector was turned off. */
export const PRECONDITION_TEXT: Record<
  PreconditionFailure,
  { instruction: string; explanation: string }
> = {
  unsupported: {
    instruction: STATE_LABELS.unsupported,
    explanation: 'This phone does not have the sensor.',
  },
  pin_unavailable: {
    instruction: 'Your PIN can’t be read right now. Try again in a moment',
    explanation: 'Your PIN could not be read.',
  },
  sensor_unresponsive: {
    instruction: 'The sensor isn’t responding. Try again, or use another detector',
    explanation: 'The sensor did not respond.',
  },
  sensor_uncovered: {
    instruction: 'Cover the sensor first',
    explanation: 'The phone was not in a pocket when the countdown ended.',
  },
  charger_unplugged: {
    instruction: 'Plug in the charger first',
    explanation: 'The charger was out when the countdown ended.',
  },
  headset_unplugged: {
    instruction: 'Plug in a wired headset first',
    explanation: 'The headset was out when the countdown ended.',
  },
  wifi_disconnected: {
    instruction: 'Connect to Wi-Fi first',
    explanation: 'There was no Wi-Fi when the countdown ended.',
  },
  microphone_missing: {
    instruction: 'Lapwing can’t hear you without the microphone.',
    explanation: 'Lapwing may no longer use the microphone.',
  },
  admin_missing: {
    instruction: 'Lapwing can’t notice wrong unlock codes unless it is a device admin.',
    explanation: 'Lapwing is no longer a device admin.',
  },
  screen_lock_missing: {
    instruction: 'Set a screen lock in your phone’s settings first',
    explanation: 'The phone has no screen lock.',
  },
  guided_access_missing: {
    instruction: 'Start Guided Access first',
    explanation: 'Guided Access was off when the countdown ended.',
  },
  app_backgrounded: {
    instruction: 'Keep Lapwing on screen',
    explanation: 'Lapwing left the screen during the countdown.',
  },
  already_full: {
    instruction: 'Already full',
    explanation: 'The battery was already full.',
  },
  unplugged_before_full: {
    instruction: 'Plug in the charger first',
    explanation: 'The charger was unplugged before the battery was full.',
  },
};
