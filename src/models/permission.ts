import * as v from 'valibot';

export const PERMISSION_IDS = [
  'notifications',
  'fullScreen',
  'camera',
  'microphone',
  'location',
  'admin',
] as const;
export type PermissionId = (typeof PERMISSION_IDS)[number];

/** 'undetermined': the user has not been asked. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'unavailable';

/** Stored because Android does not distinguish a refused permission from one never requested. */
export const promptedPermissionsSchema = v.object({
  ids: v.fallback(v.array(v.picklist(PERMISSION_IDS)), []),
});
export type PromptedPermissions = v.InferOutput<typeof promptedPermissionsSchema>;
