import type { StoreApi } from 'zustand/vanilla';
import type { FakePhone } from '../../test/fakes/fakePhone';

export function getStorageKey(storeName: string): string {
  return `lapwing-simulator.${storeName}`;
}

/** Restores `store` from localStorage and saves each change, so that it survives a reload. */
export function persistStore<State>(name: string, store: StoreApi<State>): void {
  const key = getStorageKey(name);
  store.setState(JSON.parse(localStorage.getItem(key) ?? '{}'));
  store.subscribe(state => localStorage.setItem(key, JSON.stringify(state)));
}

export function followColorScheme(phone: FakePhone): void {
  const query = matchMedia('(prefers-color-scheme: dark)');
  const applyScheme = (): void =>
    phone.state.setState(({ display }) => ({
      display: { ...display, colorScheme: query.matches ? 'dark' : 'light' },
    }));
  query.addEventListener('change', applyScheme);
  applyScheme();
}
