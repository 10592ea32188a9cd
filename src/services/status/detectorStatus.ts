import { DETECTOR_DEFINITIONS, isDetectorSupported } from '../../detectors/detectorRegistry';
import type { System } from '../../device/system';
import type { Detector, DetectorId } from '../../models/detector';
import type { DetectorStatus } from '../../models/detectorStatus';
import { DETECTOR_TRAITS, isForegroundOnly, usesMicrophone } from '../../models/detectorTraits';
import { PERMISSION_FAULTS, type FaultKind } from '../../models/fault';
import {
  ESSENTIAL_PERMISSION_IDS,
  isPermissionMissing,
  type RequiredPermissionId,
} from '../../models/permission';
import type { StoreStates } from '../../stores/stores';

/** Everything outside a detector's own record that its status depends on. */
export type StatusInputs = Pick<
  StoreStates,
  | 'capabilities'
  | 'conditions'
  | 'failingCalls'
  | 'foregroundService'
  | 'permissions'
  | 'settings'
  | 'unhealthySensors'
> & { platform: System['platform']; isForeground: boolean };

export function getStatusState(
  id: DetectorId,
  { state }: Detector,
  { capabilities, permissions }: StatusInputs,
): DetectorStatus['state'] {
  if (state !== 'off') {
    return state;
  }
  if (!isDetectorSupported(id, capabilities)) {
    return 'unsupported';
  }
  return usesMicrophone(id) && permissions.microphone === 'denied' ? 'microphone_needed' : 'off';
}

/** The first reason why the detector could not fire or be heard. Causes precede their symptoms. */
export function findFault(
  id: DetectorId,
  detector: Detector,
  inputs: StatusInputs,
): FaultKind | null {
  if (detector.state === 'off' || detector.state === 'triggered') {
    return null;
  }
  const isWaiting = detector.isRearmed && detector.baseline === null;
  return (
    findPermissionFault(id, inputs.permissions) ??
    findBackgroundFault(id, inputs) ??
    findSensorFault(id, inputs) ??
    (isWaiting ? DETECTOR_TRAITS[id].waitingFault : null) ??
    findAudibilityFault(inputs) ??
    findCheckFault(id, inputs)
  );
}

export function findPermissionFault(
  id: DetectorId,
  permissions: StoreStates['permissions'],
): (typeof PERMISSION_FAULTS)[RequiredPermissionId] | null {
  const missingId = DETECTOR_TRAITS[id].requiredPermissions.find(permissionId =>
    isPermissionMissing(permissions[permissionId]),
  );
  return missingId ? PERMISSION_FAULTS[missingId] : null;
}

function findBackgroundFault(id: DetectorId, inputs: StatusInputs): FaultKind | null {
  const { conditions, failingCalls, permissions, platform, isForeground } = inputs;
  if (isPermissionMissing(permissions.background)) {
    return 'background_restricted';
  }
  if (failingCalls.foregroundService || failingCalls.wakeLock) {
    return platform === 'ios' && conditions.isMicrophoneBusy ? 'phone_call' : 'service_refused';
  }
  const lacksMicrophone = inputs.foregroundService.access?.hasMicrophone === false;
  const needsForeground = isForegroundOnly(id, platform) || (usesMicrophone(id) && lacksMicrophone);
  return needsForeground && !isForeground ? 'foreground_needed' : null;
}

function findSensorFault(id: DetectorId, inputs: StatusInputs): FaultKind | null {
  if (!inputs.unhealthySensors[DETECTOR_DEFINITIONS[id].sensorId]) {
    return null;
  }
  if (!usesMicrophone(id)) {
    return 'sensor_unresponsive';
  }
  if (inputs.conditions.isMicrophoneBusy) {
    return 'microphone_busy';
  }
  // iOS does not start a recording in the background.
  return inputs.platform === 'ios' && !inputs.isForeground
    ? 'foreground_needed'
    : 'sensor_unresponsive';
}

function findAudibilityFault({
  conditions,
  permissions,
  settings,
}: StatusInputs): FaultKind | null {
  if (settings.volume === 0) {
    return 'volume_zero';
  }
  if (isPermissionMissing(permissions.doNotDisturb)) {
    return 'do_not_disturb';
  }
  return conditions.mediaVolumePercent === 0 ? 'system_volume_zero' : null;
}

function findCheckFault(id: DetectorId, inputs: StatusInputs): FaultKind | null {
  const { failingCalls, permissions, platform } = inputs;
  const { requiredPermissions } = DETECTOR_TRAITS[id];
  const isPermissionUnknown = [...requiredPermissions, ...ESSENTIAL_PERMISSION_IDS].some(
    permissionId => failingCalls[permissionId] && permissions[permissionId] !== 'unavailable',
  );
  const isVolumeUnknown = platform === 'ios' && failingCalls.audioStatus;
  return isPermissionUnknown || isVolumeUnknown ? 'check_failed' : null;
}
