import type { PermissionId } from './permission';

const WAITING_FAULTS = [
  'waiting_for_rest',
  'waiting_for_pocket',
  'waiting_for_charger',
  'waiting_for_headset',
  'waiting_for_wifi',
] as const;
export type WaitingFault = (typeof WAITING_FAULTS)[number];

export const FAULT_KINDS = [
  'microphone_missing',
  'admin_missing',
  'screen_lock_missing',
  'guided_access_missing',
  'background_restricted',
  'do_not_disturb',
  'service_refused',
  // iOS suspends a background app during a call.
  'phone_call',
  // The system allows the sensor only once the app is opened.
  'foreground_needed',
  'microphone_busy',
  'sensor_unresponsive',
  'volume_zero',
  'system_volume_zero',
  // A permission or the volume cannot be read, so the other faults cannot be ruled out.
  'check_failed',
  ...WAITING_FAULTS,
] as const;
/** Why a detector that is on could not fire now, or would not be heard. */
export type FaultKind = (typeof FAULT_KINDS)[number];

export interface Fault {
  kind: FaultKind;
  startedAt: number;
}

/** False for a fault that the owner is causing knowingly: it gets no notification and no gap. */
export function isReportableFault(kind: FaultKind): boolean {
  return kind !== 'microphone_busy' && kind !== 'volume_zero';
}

/** The fault that the lack of each permission causes. */
export const PERMISSION_FAULTS = {
  microphone: 'microphone_missing',
  admin: 'admin_missing',
  screenLock: 'screen_lock_missing',
  guidedAccess: 'guided_access_missing',
  background: 'background_restricted',
  doNotDisturb: 'do_not_disturb',
} as const satisfies Partial<Record<PermissionId, FaultKind>>;

export type FaultPermissionId = keyof typeof PERMISSION_FAULTS;
export const FAULT_PERMISSION_IDS = Object.keys(PERMISSION_FAULTS) as FaultPermissionId[];

/** The permission that resolves a fault or a failed precondition, if there is one. */
export function findFaultPermission(kind: string): PermissionId | undefined {
  return FAULT_PERMISSION_IDS.find(id => PERMISSION_FAULTS[id] === kind);
}
