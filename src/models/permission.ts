import * as v from 'valibot';

/** Everything that the owner allows in the phone's own settings. */
export const PERMISSION_IDS = [
  'notifications',
  'fullScreen',
  'camera',
  'microphone',
  'location',
  'admin',
  // Android: the phone has a secure lock screen.
  'screenLock',
  // Android: the app's battery use is not set to Restricted.
  'background',
  // Android: the app is exempt from battery optimisation.
  'batteryExemption',
  // Android: the maker's own battery manager, where there is one. Its state cannot be read.
  'powerManager',
  // Android: Do Not Disturb is off or lets alarms through.
  'doNotDisturb',
  // iOS: a Guided Access session is running.
  'guidedAccess',
] as const;
export type PermissionId = (typeof PERMISSION_IDS)[number];

/** The permissions without which no alarm works. */
export const ESSENTIAL_PERMISSION_IDS = ['background', 'doNotDisturb'] as const;

/** The permissions without which some detector does not arm. */
export type RequiredPermissionId = 'microphone' | 'admin' | 'screenLock' | 'guidedAccess';

/** 'undetermined': not granted, and not refused since it was last granted. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'unavailable';

/** False for an unknown `status`: a failed check must not disarm or raise a warning. */
export function isPermissionMissing(status: PermissionStatus | undefined): boolean {
  return status === 'denied' || status === 'undetermined';
}

/** The refused permissions. Android does not distinguish them from those never requested. */
export const promptedPermissionsSchema = v.object({
  ids: v.fallback(v.array(v.picklist(PERMISSION_IDS)), []),
});
export type PromptedPermissions = v.InferOutput<typeof promptedPermissionsSchema>;
