import type { DetectorEnvironment } from '../detectors/detectorDefinition';
import { createSharedSensors } from '../detectors/sharedSensors';
import type { Clock } from '../device/clock';
import type { Device } from '../device/device';
import type { System } from '../device/system';
import { createStores, type Stores } from '../stores/stores';
import { createAppLockService, type AppLockService } from './pin/appLockService';
import { createAlarmEngine } from './alarm/alarmEngine';
import { createArmingService, type ArmingService } from './arming/armingService';
import { createCameraService } from './photos/cameraService';
import { createCountdownEffect } from './arming/countdownEffect';
import { createBackgroundEffect } from './outputs/backgroundEffect';
import { createCameraEffect } from './photos/cameraEffect';
import { createPhotoCleanupEffect } from './photos/photoCleanupEffect';
import { createRingingEffect } from './outputs/ringingEffect';
import { createTimeoutEffect } from './alarm/timeoutEffect';
import { createMonitorEffect } from './arming/monitorEffect';
import { createHistoryService, type HistoryService } from './history/historyService';
import { createLiveReadings, type LiveReadings } from './arming/liveReadings';
import { createPermissionService, type PermissionService } from './permissionService';
import { createPersistenceService } from './persistence/persistenceService';
import { createPhotoService } from './photos/photoService';
import { createPinService, type PinService } from './pin/pinService';
import { createPreconditions } from './arming/preconditions';
import { restoreApp } from './alarm/restoreApp';
import { createSettingsService, type SettingsService } from './settingsService';
import { createSoundService, type SoundService } from './outputs/soundService';

/** Everything that the screens use. The services keep running when no screen is mounted. */
export interface Services extends Pick<System, 'isForeground' | 'displayPreferences'> {
  /** Resolves once the stored state is restored and the detectors are watching. */
  ready: Promise<void>;
  clock: Clock;
  stores: Stores;
  appLock: AppLockService;
  arming: ArmingService;
  history: HistoryService;
  liveReadings: LiveReadings;
  permissions: PermissionService;
  pin: PinService;
  settings: SettingsService;
  sound: Pick<SoundService, 'startPreview' | 'stopPreview'>;
}

export function startServices(device: Device): Services {
  const { clock, system } = device;
  const stores = createStores();
  const engine = createAlarmEngine(clock, stores);
  const context = { device, stores, engine };

  const persistence = createPersistenceService(device, stores);
  const permissions = createPermissionService(context);
  const pin = createPinService(context);
  const sound = createSoundService(context);
  const camera = createCameraService(device);
  const photos = createPhotoService(context, camera);
  const sensors = createSharedSensors(device.sensors, clock, (id, isStalled) =>
    stores.stalledSensors.setState({ [id]: isStalled }),
  );
  const environment: DetectorEnvironment = {
    clock,
    sensors,
    failCounter: stores.failCounter,
    getSettings: stores.settings.getState,
    hasScreenLock: system.hasScreenLock,
    isSpeakerAudible: sound.isSpeakerAudible,
  };
  const preconditions = createPreconditions(context, environment);

  // The sound comes first: it waits for nothing.
  engine.addEffects(
    createRingingEffect(context, sound),
    createCameraEffect(context, camera, photos),
    createBackgroundEffect(context),
    createMonitorEffect(context, environment),
    createCountdownEffect(context, preconditions),
    createTimeoutEffect(context),
    createPhotoCleanupEffect(photos),
  );

  return {
    ready: restoreApp(context, persistence, permissions, pin),
    clock,
    stores,
    isForeground: system.isForeground,
    displayPreferences: system.displayPreferences,
    appLock: createAppLockService(context, pin),
    arming: createArmingService(context, preconditions, permissions, pin),
    history: createHistoryService(context),
    liveReadings: createLiveReadings(sensors, stores),
    permissions,
    pin,
    settings: createSettingsService(context, permissions),
    sound,
  };
}
