import type { Clock } from '../device/clock';
import type { Device } from '../device/device';
import type { System } from '../device/system';
import type { Stores } from '../stores/stores';
import { isSoundRequested } from './alarm/activeAlarm';
import { restoreApp } from './alarm/restoreApp';
import { createStopService, type StopService } from './alarm/stopService';
import { createTimeoutEffect } from './alarm/timeoutEffect';
import { createArmingService, type ArmingService } from './arming/armingService';
import { createCountdownEffect } from './arming/countdownEffect';
import { createDetectorEnvironment } from './arming/detectorEnvironment';
import { createForegroundOnlyEffect } from './arming/foregroundOnlyEffect';
import { createLiveReadings, type LiveReadings } from './arming/liveReadings';
import { createMonitorEffects } from './arming/monitorEffect';
import { createVehicleModeEffect } from './arming/vehicleModeEffect';
import type { ErrorLog } from './errors/errorLog';
import { createHistoryService, type HistoryService } from './history/historyService';
import { createForegroundServiceEffect } from './outputs/foregroundServiceEffect';
import { createNotificationEffect } from './outputs/notificationEffect';
import { createSoundService, type SoundService } from './outputs/soundService';
import { createLockScreenEffect, createWakeLockEffect } from './outputs/systemEffects';
import { createTorchEffect } from './outputs/torchEffect';
import { createVibrationEffect } from './outputs/vibrationEffect';
import { createWatchdogEffect } from './outputs/watchdogEffect';
import { createPermissionService, type PermissionService } from './permissionService';
import { createPersistenceService } from './persistence/persistenceService';
import { createCameraService } from './photos/cameraService';
import { createPhotoCapture } from './photos/photoCapture';
import { createPhotoDeletion } from './photos/photoDeletion';
import { createPhotoRepair } from './photos/photoRepair';
import { createAppLockService, type AppLockService } from './pin/appLockService';
import { createPinService, type PinService } from './pin/pinService';
import { createPinWaiverEffect } from './pin/pinWaiverEffect';
import { createServiceContext, type ServiceContext } from './serviceContext';
import { createSettingsService, type SettingsService } from './settingsService';
import { createConditionMonitor, type ConditionMonitor } from './status/conditionMonitor';
import { createFaultNoticeEffect } from './status/faultNoticeEffect';
import { createGapEffect } from './status/gapEffect';
import { createGapRecorder } from './status/gapRecorder';
import { createHeartbeatEffect } from './status/heartbeatEffect';
import { createStatusEffect } from './status/statusEffect';

/** Everything that the screens use. The services keep running when no screen is mounted. */
export interface Services extends Pick<System, 'platform' | 'isForeground' | 'displayPreferences'> {
  /** Resolves once the stored state is restored and the detectors are watching. */
  ready: Promise<void>;
  clock: Clock;
  stores: Stores;
  appLock: AppLockService;
  arming: ArmingService;
  conditions: Pick<ConditionMonitor, 'observeConditions'>;
  errorLog: Pick<ErrorLog, 'logError'>;
  history: HistoryService;
  liveReadings: LiveReadings;
  permissions: PermissionService;
  pin: PinService;
  settings: SettingsService;
  sound: Pick<SoundService, 'startPreview' | 'stopPreview'>;
  stop: StopService;
}

export function startServices(device: Device): Services {
  const context = createServiceContext(device);
  const { stores, engine, errorLog } = context;
  const { clock, system } = context.device;

  const persistence = createPersistenceService(context);
  const permissions = createPermissionService(context);
  const pin = createPinService(context, persistence);
  const appLock = createAppLockService(context, pin);
  const sound = createSoundService(context);
  const environment = createDetectorEnvironment(context, sound);
  const conditions = createConditionMonitor(context, environment.sensors, permissions);
  const recordGapPeriod = createGapRecorder(context);
  const camera = createCameraService(context);
  const photoDeletion = createPhotoDeletion(context);
  const photoCapture = createPhotoCapture(context, camera, photoDeletion);
  const photoRepair = createPhotoRepair(context, photoCapture, photoDeletion);

  engine.setEffects({
    // The sound comes first: it waits for nothing.
    sound: ({ state }) => sound.setAlarmSounding(isSoundRequested(state.activeAlarm)),
    vibration: createVibrationEffect(context),
    timeout: createTimeoutEffect(context),
    pinWaiver: createPinWaiverEffect(context, appLock),
    // The photo claims the camera before the torch.
    photoCapture: photoCapture.effect,
    torch: createTorchEffect(context, camera),

    heartbeat: createHeartbeatEffect(context, recordGapPeriod),
    vehicleMode: createVehicleModeEffect(context),
    ...createMonitorEffects(context, environment),
    countdown: createCountdownEffect(context, environment),
    foregroundOnly: createForegroundOnlyEffect(context),
    conditions: conditions.effect,

    // The statuses are worked out before the effects that report them.
    status: createStatusEffect(context),
    gap: createGapEffect(context, recordGapPeriod),
    faultNotice: createFaultNoticeEffect(context),
    wakeLock: createWakeLockEffect(context),
    lockScreen: createLockScreenEffect(context),
    foregroundService: createForegroundServiceEffect(context, conditions.checks),
    notification: createNotificationEffect(context),
    watchdog: createWatchdogEffect(context),

    photoDeletion: photoDeletion.effect,
    photoRepair: photoRepair.effect,
  });
  refreshEffectsOnChange(context);

  return {
    ready: restoreApp(context, persistence, permissions, pin),
    clock,
    stores,
    platform: system.platform,
    isForeground: system.isForeground,
    displayPreferences: system.displayPreferences,
    appLock,
    arming: createArmingService(context, environment, permissions, pin),
    conditions,
    errorLog,
    history: createHistoryService(context, photoRepair),
    liveReadings: createLiveReadings(environment.sensors, stores),
    permissions,
    pin,
    settings: createSettingsService(context, permissions),
    sound,
    stop: createStopService(context, pin),
  };
}

/** Lists what the effects read besides the machine's own state. */
function refreshEffectsOnChange({ device, stores, engine }: ServiceContext): void {
  const sources = [
    device.system.isForeground,
    device.system.displayPreferences,
    stores.armingFailures,
    stores.capabilities,
    stores.conditions,
    stores.failingCalls,
    stores.faultNotice,
    stores.foregroundService,
    stores.permissions,
    stores.settings,
    stores.unhealthySensors,
    stores.vehicleMode,
  ];
  sources.forEach(source => source.subscribe(engine.requestRefresh));
}
