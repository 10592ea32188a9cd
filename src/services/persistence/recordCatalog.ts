import * as v from 'valibot';
import { alarmEventSchema } from '../../models/alarmEvent';
import { detectorsSchema } from '../../models/detector';
import { failCounterSchema } from '../../models/failCounter';
import { heartbeatSchema } from '../../models/heartbeat';
import { hintsSchema } from '../../models/hints';
import { incidentSchema } from '../../models/incident';
import { intruderPhotoSchema } from '../../models/intruderPhoto';
import { promptedPermissionsSchema } from '../../models/permission';
import { pinAttemptsSchema } from '../../models/pin';
import { settingsSchema } from '../../models/settings';
import { vehicleModeSchema } from '../../models/vehicleMode';
import type { ListState, RecordStores } from '../../stores/recordStores';
import { decodeList, decodeObject } from './recordFormat';
import { mergeCounters, mergeDetectors, mergeEvents, mergeFields, mergeLists } from './recordMerge';
import { createStoredRecord, type RecordCodec, type StoredRecord } from './storedRecord';

/** In write order. Events come first: after a kill, the other records are corrected from them. */
export function createStoredRecords(stores: RecordStores): StoredRecord[] {
  return [
    createStoredRecord('events', stores.events, createListCodec(alarmEventSchema, mergeEvents)),
    createStoredRecord(
      'photoDeletions',
      stores.photoDeletions,
      createListCodec(v.pick(intruderPhotoSchema, ['id'])),
    ),
    createStoredRecord('photos', stores.photos, createListCodec(intruderPhotoSchema)),
    createStoredRecord('settings', stores.settings, createObjectCodec(settingsSchema)),
    createStoredRecord(
      'failCounter',
      stores.failCounter,
      createObjectCodec(failCounterSchema, mergeCounters),
    ),
    createStoredRecord(
      'detectors',
      stores.detectors,
      createObjectCodec(detectorsSchema, mergeDetectors),
    ),
    createStoredRecord(
      'pinAttempts',
      stores.pinAttempts,
      createObjectCodec(pinAttemptsSchema, mergeCounters),
    ),
    createStoredRecord(
      'promptedPermissions',
      stores.promptedPermissions,
      createObjectCodec(promptedPermissionsSchema),
    ),
    createStoredRecord(
      'incidents',
      stores.incidents,
      createListCodec(incidentSchema, (_stored, current) => current),
    ),
    createStoredRecord('vehicleMode', stores.vehicleMode, createObjectCodec(vehicleModeSchema)),
    createStoredRecord('hints', stores.hints, createObjectCodec(hintsSchema)),
    createStoredRecord('heartbeat', stores.heartbeat, createObjectCodec(heartbeatSchema)),
  ];
}

function createObjectCodec<State extends object>(
  schema: v.GenericSchema<unknown, State>,
  mergeStates: RecordCodec<State>['mergeStates'] = mergeFields,
): RecordCodec<State> {
  return { decodeText: (text, migrate) => decodeObject(schema, text, migrate), mergeStates };
}

function createListCodec<Item extends { id: string }>(
  itemSchema: v.GenericSchema<unknown, Item>,
  mergeItems: (stored: Item, current: Item) => Item = stored => stored,
): RecordCodec<ListState<Item>> {
  return {
    decodeText: (text, migrate) => decodeList(itemSchema, text, migrate),
    mergeStates: (stored, current) => ({
      items: mergeLists(stored.items, current.items, mergeItems),
    }),
  };
}
