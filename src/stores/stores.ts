import type { ExtractState, StoreApi } from 'zustand/vanilla';
import { createRecordStores, type RecordName, type RecordStores } from './recordStores';
import { createRuntimeStores, type RuntimeStores } from './runtimeStores';

/** Services write these stores; screens only read them. */
export type Stores = RecordStores & RuntimeStores;
export type StoreStates = { [Name in keyof Stores]: ExtractState<Stores[Name]> };

export function createStores(): Stores {
  const recordStores = createRecordStores();
  return { ...recordStores, ...createRuntimeStores(Object.keys(recordStores) as RecordName[]) };
}

/** Like `setState`, but notifies no subscriber if every field of `changes` is already set. */
export function updateStore<State extends object>(
  store: StoreApi<State>,
  changes: Partial<State>,
): void {
  const state = store.getState();
  const fields = Object.keys(changes) as (keyof State)[];
  if (fields.some(field => changes[field] !== state[field])) {
    store.setState(changes);
  }
}

export function areRecordsRead(stores: Stores, ...names: RecordName[]): boolean {
  return !stores.storageStatus.getState().unreadRecords.some(name => names.includes(name));
}
