import type { ExtractState } from 'zustand/vanilla';
import { createRecordStores, type RecordStores } from './recordStores';
import { createRuntimeStores, type RuntimeStores } from './runtimeStores';

/** Services write these stores; screens only read them. */
export type Stores = RecordStores & RuntimeStores;
export type StoreStates = { [Name in keyof Stores]: ExtractState<Stores[Name]> };

export function createStores(): Stores {
  return { ...createRecordStores(), ...createRuntimeStores() };
}
