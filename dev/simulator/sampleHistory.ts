import { genSaltSync, hashSync } from 'bcryptjs';
import { createOpenEvent, type AlarmEvent } from '../../src/models/alarmEvent';
import type { DetectorId } from '../../src/models/detector';
import { encodeRecord } from '../../src/services/persistence/recordFormat';
import { createPhotoRecord } from '../../src/services/photos/photoRecords';
import { BCRYPT_COST } from '../../src/services/pin/pinService';
import type { Disk } from '../../test/fakes/phoneState';
import { drawPortrait } from './drawPortrait';

export const SAMPLE_PIN = '1234';

const MINUTE_MS = 60_000;
/** A longer history repeats the samples at this interval. */
const CYCLE_MS = 4 * 24 * 60 * MINUTE_MS;

const LIFT_TRACE = [...new Array<number>(22).fill(0.03), 0.2, 0.7, 1.3, 1.4, 1.9, 2.6, 3.3, 3.8];
const CARRY_TRACE = Array.from({ length: 30 }, (_, index) =>
  index < 12 ? 0.03 : 0.8 + 0.35 * Math.sin(index * 1.2),
);

type Sample = Partial<AlarmEvent> & { detectorId: DetectorId; minutesAgo: number; seconds: number };

const SAMPLES: Sample[] = [
  {
    detectorId: 'motion',
    minutesAgo: 12,
    seconds: 9,
    cause: 'lifted',
    trace: LIFT_TRACE,
    wrongPinCount: 1,
  },
  { detectorId: 'wrong_password', minutesAgo: 166, seconds: 48, failedAttempts: 2 },
  { detectorId: 'clap_find', minutesAgo: 381, seconds: 14, cause: 'clap', outcome: 'find_stopped' },
  { detectorId: 'charger', minutesAgo: 1455, seconds: 600, outcome: 'auto_timeout' },
  { detectorId: 'battery_full', minutesAgo: 1874, seconds: 21, outcome: 'find_stopped' },
  { detectorId: 'pocket', minutesAgo: 2950, seconds: 6 },
  { detectorId: 'motion', minutesAgo: 3120, seconds: 95, cause: 'kept_moving', trace: CARRY_TRACE },
  {
    detectorId: 'wrong_password',
    minutesAgo: 4400,
    seconds: 31,
    failedAttempts: 3,
    note: 'camera_failed',
  },
];

/** The stored data of an owner whose PIN is SAMPLE_PIN. */
export function createSampleDisk(nowMs: number, eventCount = SAMPLES.length): Disk {
  const events = Array.from({ length: eventCount }, (_, index) => createSampleEvent(index, nowMs));
  const photos = events.filter(event => event.photoId !== null).map(createPhotoRecord);
  const pinSalt = genSaltSync(BCRYPT_COST);
  const settings = { pinSalt, pinHash: hashSync(SAMPLE_PIN, pinSalt), onboarded: true };
  return {
    items: {
      'lapwing.settings': encodeRecord(settings),
      'lapwing.events': encodeRecord({ items: events }),
      'lapwing.photos': encodeRecord({ items: photos }),
    },
    files: Object.fromEntries(photos.map((photo, index) => [photo.filePath, drawPortrait(index)])),
  };
}

function createSampleEvent(index: number, nowMs: number): AlarmEvent {
  const { minutesAgo, seconds, ...fields } = SAMPLES[index % SAMPLES.length];
  const { detectorId } = fields;
  const triggeredAt =
    nowMs - minutesAgo * MINUTE_MS - Math.floor(index / SAMPLES.length) * CYCLE_MS;
  const armedAt = triggeredAt - 12 * MINUTE_MS;
  return {
    ...createOpenEvent({ id: `event-${index}`, detectorId, triggeredAt, armedAt }),
    outcome: 'stopped_pin',
    stoppedAt: triggeredAt + seconds * 1000,
    photoId: detectorId === 'wrong_password' && !fields.note ? `photo-${index}` : null,
    ...fields,
  };
}
