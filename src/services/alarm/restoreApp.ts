import { createDeferred } from '../../utils/promises';
import { retryUntilDone } from '../../utils/retry';
import { applyTimeout } from '../../utils/timers';
import type { PermissionService } from '../permissionService';
import type { PersistenceService } from '../persistence/persistenceService';
import type { PinService } from '../pin/pinService';
import { createRetryOptions, type ServiceContext } from '../serviceContext';
import { getDownSince } from '../status/heartbeatEffect';
import { createDowntimeDelay } from './triggerAlarm';

/** The screens open without the capabilities after this long. */
const CAPABILITIES_TIMEOUT_MS = 2000;

/** Loads the stored state and resumes from it, then reads what the phone offers. */
export async function restoreApp(
  context: ServiceContext,
  persistence: PersistenceService,
  permissions: PermissionService,
  pin: PinService,
): Promise<void> {
  const { device, launchInfo, stores, engine } = context;

  await persistence.loadRecords(() => {
    engine.dispatch({
      type: 'restore',
      isPinMissing: pin.isPinMissing(),
      bootId: launchInfo.bootId,
      downSince: getDownSince(context),
      downtimeDelay: createDowntimeDelay(device.clock.getMonotonicMs()),
    });
    pin.restoreAttempts();
  });

  await Promise.allSettled([
    permissions.refreshPermissions(),
    applyTimeout(device.clock, CAPABILITIES_TIMEOUT_MS, loadCapabilities(context)),
  ]);
  stores.startup.setState({ isReady: true });
}

function loadCapabilities(context: ServiceContext): Promise<void> {
  const loaded = createDeferred();
  // Any other missing sensor shows as unhealthy, but silence from this one counts as healthy.
  if (context.device.system.platform === 'ios') {
    context.stores.capabilities.setState({ reportsUnlockAttempts: false });
  }
  retryUntilDone(createRetryOptions(context, 'capabilities'), async () => {
    context.stores.capabilities.setState(await context.device.system.getCapabilities());
    loaded.resolve();
  });
  return loaded.promise;
}
