import assert from 'node:assert/strict';
import type { RecordName } from '../../../src/stores/recordStores';
import type { StoreStates } from '../../../src/stores/stores';
import type { Invariant, Simulation } from '../simulation';

type Entry = { id: string; isSeen: boolean; photoId?: string | null; wrongPinCount?: number };

/** True if an entry is gone, has become seen, or has lost its photo or some of its wrong PINs. */
function hasErasedEntry(entries: readonly Entry[], previousEntries: readonly Entry[]): boolean {
  return previousEntries.some(previous => {
    const entry = entries.find(({ id }) => id === previous.id);
    return (
      !entry ||
      (entry.isSeen && !previous.isSeen) ||
      Boolean(previous.photoId && !entry.photoId) ||
      (entry.wrongPinCount ?? 0) < (previous.wrongPinCount ?? 0)
    );
  });
}

/**
 * While a theft detector is on, no setting, History entry or "While you were away" item changes
 * without the PIN.
 */
export function createGuardedDataInvariant(simulation: Simulation): Invariant {
  const { app, authorization } = simulation;

  function guardRecord<Name extends RecordName>(
    name: Name,
    needsPin: (state: StoreStates[Name], previousState: StoreStates[Name]) => boolean,
  ): void {
    const store = app.services.stores[name] as Parameters<Simulation['observeStore']>[0];
    simulation.observeStore(store, (state, previousState) => {
      // A record that is not read yet changes when its stored text is loaded.
      const isLoading = !simulation.isRecordRead(name) && authorization.currentCommand === null;
      if (!isLoading && authorization.currentCommand !== 'authorized') {
        assert.ok(
          !needsPin(state as StoreStates[Name], previousState as StoreStates[Name]),
          `Record ${name} changed without the PIN`,
        );
      }
    });
  }

  return {
    observeProcess() {
      guardRecord(
        'settings',
        () =>
          authorization.currentCommand !== null ||
          !authorization.hasPendingPinCall(({ purpose }) => purpose === 'changePin'),
      );
      guardRecord(
        'detectors',
        (state, previous) => state.wrong_password.threshold !== previous.wrong_password.threshold,
      );
      guardRecord('vehicleMode', ({ isOn }, previous) => {
        const hasExpired = authorization.currentCommand === null && previous.expiresAt !== null;
        return isOn !== previous.isOn && (isOn || !hasExpired);
      });
      guardRecord('events', (state, previous) => hasErasedEntry(state.items, previous.items));
      guardRecord('incidents', (state, previous) => hasErasedEntry(state.items, previous.items));
    },
  };
}
