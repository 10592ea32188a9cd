import { DETECTOR_IDS, type DetectorId, type Detectors } from './detector';
import type { WaitingFault } from './fault';
import type { RequiredPermissionId } from './permission';

export interface DetectorTraits {
  /** A theft detector: only the PIN stops its alarm, and it is armed again after a timeout. */
  needsPin: boolean;
  /** It is armed again however its alarm ends. */
  alwaysRearms: boolean;
  /** The owner's trigger delay applies to it. */
  usesTriggerDelay: boolean;
  /** It is left on all day, so "Turn off" does not preselect it beside other detectors. */
  isLongRunning: boolean;
  /** Its alarm takes a photo whatever the settings say. */
  alwaysTakesPhoto: boolean;
  /** False if the system wakes the app for each of its readings. */
  needsWakeLock: boolean;
  /** False if its sensor reports only in the foreground on iOS. */
  runsOnLockedIphone: boolean;
  /** A permission that the platform lacks is not required there. */
  requiredPermissions: readonly RequiredPermissionId[];
  /** Its status when it has been armed again and has no baseline yet. Null if it needs none. */
  waitingFault: WaitingFault | null;
}

const THEFT_TRAITS = {
  needsPin: true,
  alwaysRearms: false,
  usesTriggerDelay: true,
  isLongRunning: false,
  alwaysTakesPhoto: false,
  needsWakeLock: true,
  runsOnLockedIphone: true,
  requiredPermissions: [],
} as const;

const DISMISSIBLE_TRAITS = { ...THEFT_TRAITS, needsPin: false, usesTriggerDelay: false };

export const DETECTOR_TRAITS: Record<DetectorId, DetectorTraits> = {
  motion: { ...THEFT_TRAITS, waitingFault: 'waiting_for_rest' },
  pocket: {
    ...THEFT_TRAITS,
    runsOnLockedIphone: false,
    requiredPermissions: ['guidedAccess'],
    waitingFault: 'waiting_for_pocket',
  },
  proximity: {
    ...THEFT_TRAITS,
    runsOnLockedIphone: false,
    requiredPermissions: ['guidedAccess'],
    waitingFault: null,
  },
  charger: { ...THEFT_TRAITS, waitingFault: 'waiting_for_charger' },
  battery_full: { ...DISMISSIBLE_TRAITS, waitingFault: null },
  headset: { ...THEFT_TRAITS, waitingFault: 'waiting_for_headset' },
  wifi: { ...THEFT_TRAITS, waitingFault: 'waiting_for_wifi' },
  wrong_password: {
    ...THEFT_TRAITS,
    usesTriggerDelay: false,
    isLongRunning: true,
    alwaysTakesPhoto: true,
    needsWakeLock: false,
    requiredPermissions: ['admin', 'screenLock'],
    waitingFault: null,
  },
  clap_find: {
    ...DISMISSIBLE_TRAITS,
    alwaysRearms: true,
    isLongRunning: true,
    requiredPermissions: ['microphone'],
    waitingFault: null,
  },
};

export function isTheftDetector(id: DetectorId): boolean {
  return DETECTOR_TRAITS[id].needsPin;
}

export function usesMicrophone(id: DetectorId): boolean {
  return DETECTOR_TRAITS[id].requiredPermissions.includes('microphone');
}

/** True if the detector works only while the app is on screen. */
export function isForegroundOnly(id: DetectorId, platform: 'android' | 'ios'): boolean {
  return platform === 'ios' && !DETECTOR_TRAITS[id].runsOnLockedIphone;
}

/** True if a detector that is not Off has traits that satisfy `predicate`. */
export function hasActiveDetector(
  detectors: Detectors,
  predicate: (traits: DetectorTraits) => boolean,
): boolean {
  return DETECTOR_IDS.some(id => detectors[id].state !== 'off' && predicate(DETECTOR_TRAITS[id]));
}

export function isAnyTheftDetectorOn(detectors: Detectors): boolean {
  return hasActiveDetector(detectors, traits => traits.needsPin);
}

/** A countdown and an alarm always need it. */
export function isWakeLockNeeded(detectors: Detectors): boolean {
  return DETECTOR_IDS.some(id => {
    const { state } = detectors[id];
    return state === 'armed' ? DETECTOR_TRAITS[id].needsWakeLock : state !== 'off';
  });
}

/** The detectors among `activeIds` that "Turn off" preselects. */
export function getDefaultTurnOffIds(activeIds: readonly DetectorId[]): readonly DetectorId[] {
  const shortRunningIds = activeIds.filter(id => !DETECTOR_TRAITS[id].isLongRunning);
  return shortRunningIds.length > 0 ? shortRunningIds : activeIds;
}
