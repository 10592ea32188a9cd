import {
  ESSENTIAL_PERMISSION_IDS,
  isPermissionMissing,
  type PermissionId,
} from '../../models/permission';
import type { StoreStates } from '../../stores/stores';

/** These make it harder for the system, or a thief, to stop the app. */
const RECOMMENDED_IDS = ['admin', 'batteryExemption', 'powerManager'] as const;

export interface ProtectionAdvice {
  permissionId: (typeof ESSENTIAL_PERMISSION_IDS | typeof RECOMMENDED_IDS)[number];
  isDismissible: boolean;
}

/** The most important limit of the system that the owner can still lift. */
export function getProtectionAdvice({
  permissions,
  hints,
}: Pick<StoreStates, 'permissions' | 'hints'>): ProtectionAdvice | null {
  const isMissing = (id: PermissionId): boolean => isPermissionMissing(permissions[id]);
  const essentialId = ESSENTIAL_PERMISSION_IDS.find(isMissing);
  if (essentialId) {
    return { permissionId: essentialId, isDismissible: false };
  }
  const recommendedId = hints.isProtectionAdviceDismissed ? null : RECOMMENDED_IDS.find(isMissing);
  return recommendedId ? { permissionId: recommendedId, isDismissible: true } : null;
}
