import { ALARM_TIMEOUT_MS, type EndReason } from '../../models/alarmEvent';
import type { RecordName } from '../../stores/recordStores';

/** An object record, or one item of a list record, as it was stored. */
export type StoredFields = Record<string, unknown>;

/** Must keep a field that is already present: the version of damaged text can be unknown. */
type Migration = (fields: StoredFields) => StoredFields;

/** Entry N converts format N + 1 to format N + 2. A record without a migration is unchanged. */
const MIGRATIONS: readonly Partial<Record<RecordName, Migration>>[] = [
  { events: addEventEnding, detectors: addRearmedFlags },
];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export function migrateFields(
  name: RecordName,
  storedVersion: number,
  fields: StoredFields,
): StoredFields {
  return MIGRATIONS.slice(storedVersion - 1).reduce(
    (migratedFields, migrations) => migrations[name]?.(migratedFields) ?? migratedFields,
    fields,
  );
}

/** Format 1 stored only the outcome and two times. They give the ring time unless interrupted. */
function addEventEnding(event: StoredFields): StoredFields {
  const { outcome, triggeredAt, stoppedAt, wasInterrupted } = event;
  if (outcome === null) {
    return { ringDurationMs: 0, ...event };
  }
  const hasRingTime =
    !wasInterrupted && typeof stoppedAt === 'number' && typeof triggeredAt === 'number';
  const ringDurationMs = hasRingTime ? stoppedAt - triggeredAt : null;
  const endReasons: Record<string, EndReason> = {
    stopped_pin: 'pin',
    find_stopped: 'stop_button',
    auto_timeout: ringDurationMs === ALARM_TIMEOUT_MS ? 'timeout' : 'interrupted',
  };
  return { ringDurationMs, endReason: endReasons[String(outcome)], isSeen: true, ...event };
}

/** In format 1, an armed detector without a baseline was waiting for one after a timeout. */
function addRearmedFlags(detectors: StoredFields): StoredFields {
  const entries = Object.entries(detectors).map(([id, value]) => {
    const detector: StoredFields = Object(value);
    return [id, { isRearmed: detector.state === 'armed' && !detector.baseline, ...detector }];
  });
  return Object.fromEntries(entries);
}
