import type * as v from 'valibot';
import { alarmEventSchema, type AlarmEvent } from '../../models/alarmEvent';
import { detectorsSchema } from '../../models/detector';
import { failCounterSchema } from '../../models/failCounter';
import { intruderPhotoSchema } from '../../models/intruderPhoto';
import { promptedPermissionsSchema } from '../../models/permission';
import { pinAttemptsSchema } from '../../models/pin';
import { settingsSchema } from '../../models/settings';
import type { ListState, RecordStores } from '../../stores/recordStores';
import { decodeList, decodeObject } from './recordFormat';
import { createStoredRecord, type RecordCodec, type StoredRecord } from './storedRecord';

/** In write order. Events come first: after a kill, the other records are corrected from them. */
export function createStoredRecords(stores: RecordStores): StoredRecord[] {
  return [
    createStoredRecord('events', stores.events, createListCodec(alarmEventSchema, mergeEvents)),
    createStoredRecord('photos', stores.photos, createListCodec(intruderPhotoSchema)),
    createStoredRecord('settings', stores.settings, createObjectCodec(settingsSchema)),
    createStoredRecord('failCounter', stores.failCounter, createObjectCodec(failCounterSchema)),
    createStoredRecord('detectors', stores.detectors, createObjectCodec(detectorsSchema)),
    createStoredRecord('pinAttempts', stores.pinAttempts, createObjectCodec(pinAttemptsSchema)),
    createStoredRecord(
      'promptedPermissions',
      stores.promptedPermissions,
      createObjectCodec(promptedPermissionsSchema),
    ),
  ];
}

/** On a merge, a field that was changed in memory overrides the stored one. */
function createObjectCodec<State extends object>(
  schema: v.GenericSchema<unknown, State>,
): RecordCodec<State> {
  return {
    decodeText: text => decodeObject(schema, text),
    mergeStates(stored, current, initial) {
      const merged = { ...stored };
      for (const field in current) {
        if (current[field] !== initial[field]) {
          merged[field] = current[field];
        }
      }
      return merged;
    },
  };
}

/** A merge keeps the items of both lists. `mergeItems` resolves an id that is in both. */
function createListCodec<Item extends { id: string }>(
  itemSchema: v.GenericSchema<unknown, Item>,
  mergeItems: (stored: Item, current: Item) => Item = stored => stored,
): RecordCodec<ListState<Item>> {
  return {
    decodeText: text => decodeList(itemSchema, text),
    mergeStates(stored, current) {
      const itemsById = new Map(current.items.map(item => [item.id, item]));
      for (const item of stored.items) {
        const currentItem = itemsById.get(item.id);
        itemsById.set(item.id, currentItem ? mergeItems(item, currentItem) : item);
      }
      return { items: [...itemsById.values()] };
    },
  };
}

/** `rebuilt` was recreated from its detector while the history was unread, so it lacks details. */
function mergeEvents(stored: AlarmEvent, rebuilt: AlarmEvent): AlarmEvent {
  return {
    ...stored,
    outcome: rebuilt.outcome,
    stoppedAt: rebuilt.stoppedAt,
    wasInterrupted: true,
    wrongPinCount: stored.wrongPinCount + rebuilt.wrongPinCount,
  };
}
