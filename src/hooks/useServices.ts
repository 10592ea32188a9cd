import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Services } from '../services/startServices';
import type { StoreStates } from '../stores/stores';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices must be called inside ServicesContext');
  }
  return services;
}

export function useStoreState<Name extends keyof StoreStates>(name: Name): StoreStates[Name] {
  const stores: { [Key in keyof StoreStates]: StoreApi<StoreStates[Key]> } = useServices().stores;
  return useStore<StoreApi<StoreStates[Name]>>(stores[name]);
}
