import type { Preferences } from '../models/settings';
import type { PermissionService } from './permissionService';
import { guardCommand } from './pin/appLockService';
import type { ServiceContext } from './serviceContext';

export interface SettingsService {
  /** Has no effect while the app is locked. */
  updatePreferences(changes: Partial<Preferences>): void;
  dismissProtectionAdvice(): void;
}

export function createSettingsService(
  { stores }: ServiceContext,
  permissions: PermissionService,
): SettingsService {
  return {
    updatePreferences: guardCommand(stores, changes => {
      stores.settings.setState(changes);
      if (changes.flash || changes.photoOnEveryAlarm) {
        permissions.requestPermissionOnce('camera');
      }
    }),
    dismissProtectionAdvice: () => stores.hints.setState({ isProtectionAdviceDismissed: true }),
  };
}
