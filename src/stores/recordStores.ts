import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AlarmEvent } from '../models/alarmEvent';
import { detectorsSchema, type Detectors } from '../models/detector';
import { failCounterSchema, type FailCounter } from '../models/failCounter';
import type { IntruderPhoto } from '../models/intruderPhoto';
import { promptedPermissionsSchema, type PromptedPermissions } from '../models/permission';
import { pinAttemptsSchema, type PinAttempts } from '../models/pin';
import { settingsSchema, type Settings } from '../models/settings';

export interface ListState<Item> {
  /** Newest first. */
  items: readonly Item[];
}

/** One store per stored record type. The persistence service saves every change. */
export interface RecordStores {
  events: StoreApi<ListState<AlarmEvent>>;
  photos: StoreApi<ListState<IntruderPhoto>>;
  detectors: StoreApi<Detectors>;
  settings: StoreApi<Settings>;
  failCounter: StoreApi<FailCounter>;
  pinAttempts: StoreApi<PinAttempts>;
  promptedPermissions: StoreApi<PromptedPermissions>;
}

export type RecordName = keyof RecordStores;

export function createRecordStores(): RecordStores {
  return {
    events: createStore<ListState<AlarmEvent>>(() => ({ items: [] })),
    photos: createStore<ListState<IntruderPhoto>>(() => ({ items: [] })),
    detectors: createStore(() => v.parse(detectorsSchema, {})),
    settings: createStore(() => v.parse(settingsSchema, {})),
    failCounter: createStore(() => v.parse(failCounterSchema, {})),
    pinAttempts: createStore(() => v.parse(pinAttemptsSchema, {})),
    promptedPermissions: createStore(() => v.parse(promptedPermissionsSchema, {})),
  };
}
