import type { StoreApi } from 'zustand/vanilla';
import type { FakePhone } from '../../test/fakes/fakePhone';
import type { ManualClock } from '../../test/fakes/manualClock';

const TICK_MS = 10;
/** A longer pause, as when the computer sleeps, is skipped and not replayed sample by sample. */
const MAX_CATCH_UP_MS = 3000;

/** Restores `store` from localStorage and saves each change, so that it survives a reload. */
export function persistStore<State>(name: string, store: StoreApi<State>): void {
  const key = `lapwing-simulator.${name}`;
  store.setState(JSON.parse(localStorage.getItem(key) ?? '{}'));
  store.subscribe(state => localStorage.setItem(key, JSON.stringify(state)));
}

export function runInRealTime(clock: ManualClock): void {
  let lastTickMs = Math.round(performance.now());
  setInterval(() => {
    const elapsedMs = Math.round(performance.now()) - lastTickMs;
    const targetMs = clock.getMonotonicMs() + elapsedMs;
    lastTickMs += elapsedMs;
    clock.skipTime(Math.max(0, elapsedMs - MAX_CATCH_UP_MS));
    while (clock.runNextTimer(targetMs)) {
      // Each iteration runs one timer.
    }
  }, TICK_MS);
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
