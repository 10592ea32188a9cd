import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AlarmEvent } from '../models/alarmEvent';
import { detectorsSchema, type Detectors } from '../models/detector';
import { failCounterSchema, type FailCounter } from '../models/failCounter';
import { heartbeatSchema, type Heartbeat } from '../models/heartbeat';
import { hintsSchema, type Hints } from '../models/hints';
import type { Incident } from '../models/incident';
import type { IntruderPhoto } from '../models/intruderPhoto';
import { promptedPermissionsSchema, type PromptedPermissions } from '../models/permission';
import { pinAttemptsSchema, type PinAttempts } from '../models/pin';
import { settingsSchema, type Settings } from '../models/settings';
import { vehicleModeSchema, type VehicleMode } from '../models/vehicleMode';

export interface ListState<Item> {
  /** Newest first. */
  items: readonly Item[];
}

/** One store per stored record type. The persistence service saves every change. */
export interface RecordStores {
  events: StoreApi<ListState<AlarmEvent>>;
  photos: StoreApi<ListState<IntruderPhoto>>;
  /** The photos that were deleted and whose files may still exist. */
  photoDeletions: StoreApi<ListState<{ id: string }>>;
  incidents: StoreApi<ListState<Incident>>;
  detectors: StoreApi<Detectors>;
  settings: StoreApi<Settings>;
  failCounter: StoreApi<FailCounter>;
  pinAttempts: StoreApi<PinAttempts>;
  promptedPermissions: StoreApi<PromptedPermissions>;
  vehicleMode: StoreApi<VehicleMode>;
  hints: StoreApi<Hints>;
  heartbeat: StoreApi<Heartbeat>;
}

export type RecordName = keyof RecordStores;

export function createRecordStores(): RecordStores {
  return {
    events: createStore<ListState<AlarmEvent>>(() => ({ items: [] })),
    photos: createStore<ListState<IntruderPhoto>>(() => ({ items: [] })),
    photoDeletions: createStore<ListState<{ id: string }>>(() => ({ items: [] })),
    incidents: createStore<ListState<Incident>>(() => ({ items: [] })),
    detectors: createStore(() => v.parse(detectorsSchema, {})),
    settings: createStore(() => v.parse(settingsSchema, {})),
    failCounter: createStore(() => v.parse(failCounterSchema, {})),
    pinAttempts: createStore(() => v.parse(pinAttemptsSchema, {})),
    promptedPermissions: createStore(() => v.parse(promptedPermissionsSchema, {})),
    vehicleMode: createStore(() => v.parse(vehicleModeSchema, {})),
    hints: createStore(() => v.parse(hintsSchema, {})),
    heartbeat: createStore(() => v.parse(heartbeatSchema, {})),
  };
}
