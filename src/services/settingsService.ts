import type { Preferences } from '../models/settings';
import type { PermissionService } from './permissionService';
import type { ServiceContext } from './serviceContext';

export interface SettingsService {
  updatePreferences(changes: Partial<Preferences>): void;
}

export function createSettingsService(
  { stores, engine }: ServiceContext,
  permissions: PermissionService,
): SettingsService {
  return {
    updatePreferences(changes) {
      stores.settings.setState(changes);
      engine.dispatch({ type: 'refresh' });
      if (changes.flash) {
        permissions.requestPermissionOnce('camera');
      }
    },
  };
}
