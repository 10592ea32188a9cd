import { applyTimeout } from '../../utils/timers';
import type { PermissionService } from '../permissionService';
import type { PersistenceService } from '../persistence/persistenceService';
import type { PinService } from '../pin/pinService';
import type { ServiceContext } from '../serviceContext';

const CAPABILITIES_TIMEOUT_MS = 2000;

/** Loads the stored state and resumes from it, then keeps the permissions current. */
export async function restoreApp(
  { device, stores, engine }: ServiceContext,
  persistence: PersistenceService,
  permissions: PermissionService,
  pin: PinService,
): Promise<void> {
  const { clock, system } = device;

  await persistence.loadRecords(() => {
    engine.dispatch({
      type: 'restore',
      isPinMissing: pin.isPinMissing(),
      ringingEventIds: engine.getRingingEvents().map(event => event.id),
    });
    pin.enforceLockout();
  });

  stores.permissions.subscribe(() => engine.dispatch({ type: 'refresh' }));
  device.permissions.changes.subscribe(permissions.refreshPermissions);
  system.isForeground.subscribe(isForeground => {
    if (isForeground) {
      permissions.refreshPermissions();
    }
  });

  await Promise.allSettled([
    permissions.refreshPermissions(),
    applyTimeout(clock, CAPABILITIES_TIMEOUT_MS, system.getCapabilities()).then(capabilities =>
      stores.capabilities.setState(capabilities),
    ),
  ]);
  stores.startup.setState({ isReady: true });
}
