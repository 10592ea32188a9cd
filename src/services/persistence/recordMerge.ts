// Each function combines a record that was read late (`stored`) with the state that the app has
// reached meanwhile (`current`), starting from the defaults (`initial`).
import { isOpenEvent, mergeRingProgress, type AlarmEvent } from '../../models/alarmEvent';
import { DETECTOR_IDS, type Detectors } from '../../models/detector';

/** A field that differs from its default overrides the stored one. */
export function mergeFields<State extends object>(
  stored: State,
  current: State,
  initial: State,
): State {
  const merged = { ...stored };
  for (const field in current) {
    if (current[field] !== initial[field]) {
      merged[field] = current[field];
    }
  }
  return merged;
}

/** The latest count is kept whole, because a reset equals the default. */
export function mergeCounters<State>(_stored: State, current: State): State {
  return current;
}

/** Off is the default, not a decision made with the PIN, so it never overrides a stored state. */
export function mergeDetectors(
  stored: Detectors,
  current: Detectors,
  initial: Detectors,
): Detectors {
  const merged = { ...stored };
  for (const id of DETECTOR_IDS) {
    const { threshold } = mergeFields(stored[id], current[id], initial[id]);
    merged[id] = { ...(current[id].state === 'off' ? stored[id] : current[id]), threshold };
  }
  return merged;
}

/** Keeps the items of both lists, newest first. `mergeItems` resolves an id that is in both. */
export function mergeLists<Item extends { id: string }>(
  stored: readonly Item[],
  current: readonly Item[],
  mergeItems: (stored: Item, current: Item) => Item,
): Item[] {
  const storedIds = new Set(stored.map(item => item.id));
  const currentById = new Map(current.map(item => [item.id, item]));
  const updatedItems = stored.map(item => {
    const currentItem = currentById.get(item.id);
    return currentItem ? mergeItems(item, currentItem) : item;
  });
  return [...current.filter(item => !storedIds.has(item.id)), ...updatedItems];
}

/** `rebuilt` was recreated from its detector, which lacks the details and may have missed the stop. */
export function mergeEvents(stored: AlarmEvent, rebuilt: AlarmEvent): AlarmEvent {
  if (!isOpenEvent(stored)) {
    return stored;
  }
  return {
    ...stored,
    ...mergeRingProgress(stored, rebuilt),
    outcome: rebuilt.outcome,
    endReason: rebuilt.endReason,
    stoppedAt: rebuilt.stoppedAt,
    wasInterrupted: true,
    interruptedMs: stored.interruptedMs + rebuilt.interruptedMs,
    wrongPinCount: stored.wrongPinCount + rebuilt.wrongPinCount,
    failedAttempts: stored.failedAttempts && stored.failedAttempts + (rebuilt.failedAttempts ?? 0),
  };
}
