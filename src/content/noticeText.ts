import type { DetectorId, PreconditionFailure } from '../models/detector';
import { findFaultPermission, type Fault } from '../models/fault';
import type { PermissionId } from '../models/permission';
import { PRECONDITION_TEXT } from './detectorText';
import { FAULT_TEXT, getFaultReason } from './faultText';
import type { TimeFormatter } from './format';
import { getChargeLimitText, LOW_BATTERY_TEXT } from './notificationText';
import { SILENT_VOLUME_TEXT } from './settingsText';

const LOW_MEDIA_VOLUME_PERCENT = 50;

/** A notice's button. It resolves a permission or opens a section of Settings. */
export type NoticeAction = { label: string } & (
  { permissionId: PermissionId } | { section: 'sound' | 'triggerDelay' | 'permissions' }
);

export interface NoticeText {
  message: string;
  action?: NoticeAction;
}

export const PROTECTION_ADVICE_TEXT = {
  background: 'Let Lapwing run in the background',
  doNotDisturb: 'Let alarms through Do Not Disturb',
  admin: 'Make Lapwing harder to stop',
  batteryExemption: 'Stop Android pausing Lapwing',
  powerManager: 'Let Lapwing restart by itself',
};

/** Guided Access has no button: iOS has no link to it. */
const PERMISSION_ACTION_LABELS: Partial<Record<PermissionId, string>> = {
  microphone: 'Allow microphone',
  admin: 'Allow device admin',
  screenLock: 'Set a screen lock',
  background: 'Allow background use',
  doNotDisturb: 'Allow alarms',
};

function findAction(problem: Fault['kind'] | PreconditionFailure): NoticeAction | undefined {
  if (problem === 'volume_zero') {
    return { label: 'Change volume', section: 'sound' };
  }
  if (problem === 'service_refused') {
    return { label: 'Check permissions', section: 'permissions' };
  }
  const permissionId = findFaultPermission(problem);
  const label = permissionId && PERMISSION_ACTION_LABELS[permissionId];
  return label ? { label, permissionId } : undefined;
}

export function getFaultNotice(
  id: DetectorId,
  fault: Fault,
  formatTime: TimeFormatter,
): NoticeText {
  const reason = `${getFaultReason(id, fault, formatTime)}.`;
  const { advice } = FAULT_TEXT[fault.kind];
  return { message: advice ? `${reason} ${advice}` : reason, action: findAction(fault.kind) };
}

/** Answers a refused Activate. */
export function getRefusalNotice(failure: PreconditionFailure): NoticeText {
  return { message: PRECONDITION_TEXT[failure].instruction, action: findAction(failure) };
}

/** `mediaVolumePercent` is null where the alarm does not depend on the media volume. */
export function getVolumeNotice(
  alarmVolumePercent: number,
  mediaVolumePercent: number | null,
): NoticeText | null {
  if (alarmVolumePercent === 0) {
    return { message: SILENT_VOLUME_TEXT, action: findAction('volume_zero') };
  }
  const minPercent = Math.min(alarmVolumePercent, LOW_MEDIA_VOLUME_PERCENT);
  if (mediaVolumePercent === null || mediaVolumePercent >= minPercent) {
    return null;
  }
  const { advice } = FAULT_TEXT.system_volume_zero;
  return { message: `Your iPhone’s volume is at ${Math.round(mediaVolumePercent)}%. ${advice}` };
}

export const LOW_BATTERY_MESSAGE = `${LOW_BATTERY_TEXT.title}. ${LOW_BATTERY_TEXT.body}`;

export function getChargeLimitMessage(levelPercent: number): string {
  const { title, body } = getChargeLimitText(levelPercent);
  return `${title}. ${body}`;
}

export function getPocketNotice(triggerDelaySec: number): NoticeText {
  if (triggerDelaySec > 0) {
    return {
      message: `Pocket rings for you too. You have ${triggerDelaySec} s to enter your PIN before it sounds.`,
    };
  }
  return {
    message: 'Pocket rings for you too. A trigger delay gives you time to enter your PIN first.',
    action: { label: 'Set a trigger delay', section: 'triggerDelay' },
  };
}

export const PERMISSION_NOTICE_TEXT = {
  camera: 'Without the camera the alarm still rings, but no photo is taken.',
  fullScreen: 'The alarm will ring, but it can’t open over the lock screen.',
  location:
    'With location access, Lapwing can read the network’s name and, while it is open, also ring when that changes.',
};

/** The steps and the warning follow https://support.apple.com/en-us/111795. */
export const GUIDED_ACCESS_TEXT = {
  off: {
    title: 'Needs Guided Access',
    caption:
      'This sensor stops on a locked iPhone. Guided Access keeps a thief inside Lapwing instead.',
  },
  on: {
    title: 'Guided Access is on',
    caption: 'To end it, triple-click the side or Home button, enter its passcode and tap End.',
  },
  steps: [
    'Turn it on in the iPhone’s Settings, under Accessibility, and give it a passcode',
    'To start it, come back here and triple-click the side or Home button',
    'To end it, triple-click again, enter its passcode and tap End',
  ],
  warning: 'Emergency calls and Crash Detection don’t work during Guided Access.',
};
