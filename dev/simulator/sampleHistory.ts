import { genSaltSync, hashSync } from 'bcryptjs';
import { createClosedEvent, type AlarmEvent } from '../../src/models/alarmEvent';
import type { DetectorId } from '../../src/models/detector';
import type { Incident } from '../../src/models/incident';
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
  { detectorId: 'wrong_password', minutesAgo: 166, seconds: 48, failedAttempts: 2, isSeen: false },
  {
    detectorId: 'clap_find',
    minutesAgo: 381,
    seconds: 14,
    cause: 'clap',
    endReason: 'stop_button',
  },
  { detectorId: 'charger', minutesAgo: 1455, seconds: 600, endReason: 'timeout' },
  { detectorId: 'battery_full', minutesAgo: 1874, seconds: 21, endReason: 'unplugged' },
  { detectorId: 'pocket', minutesAgo: 2950, seconds: 6 },
  { detectorId: 'motion', minutesAgo: 3120, seconds: 95, cause: 'kept_moving', trace: CARRY_TRACE },
  {
    detectorId: 'wrong_password',
    minutesAgo: 4400,
    seconds: 31,
    failedAttempts: 3,
    note: 'camera_failed',
  },
  {
    detectorId: 'wifi',
    minutesAgo: 4710,
    seconds: 40,
    wasInterrupted: true,
    interruptedMs: 25 * MINUTE_MS,
  },
  {
    detectorId: 'wrong_password',
    minutesAgo: 5530,
    seconds: 0,
    failedAttempts: 4,
    endReason: 'reported_late',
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
      'lapwing.pinAttempts': encodeRecord({ lastCorrectAt: nowMs }),
      'lapwing.incidents': encodeRecord({
        items: eventCount > 0 ? createSampleIncidents(nowMs) : [],
      }),
      'lapwing.events': encodeRecord({ items: events }),
      'lapwing.photos': encodeRecord({ items: photos }),
    },
    files: Object.fromEntries(photos.map((photo, index) => [photo.filePath, drawPortrait(index)])),
  };
}

function createSampleEvent(index: number, nowMs: number): AlarmEvent {
  const { minutesAgo, seconds, endReason, ...fields } = SAMPLES[index % SAMPLES.length];
  const triggeredAt =
    nowMs - minutesAgo * MINUTE_MS - Math.floor(index / SAMPLES.length) * CYCLE_MS;
  const ringDurationMs = seconds * 1000;
  const hasPhoto = fields.detectorId === 'wrong_password' && !fields.note && seconds > 0;
  return createClosedEvent(
    {
      id: `event-${index}`,
      triggeredAt,
      armedAt: triggeredAt - 12 * MINUTE_MS,
      stoppedAt: triggeredAt + ringDurationMs + (fields.interruptedMs ?? 0),
      ringDurationMs,
      photoId: hasPhoto ? `photo-${index}` : null,
      isSeen: true,
      ...fields,
    },
    endReason ?? 'pin',
  );
}

function createSampleIncidents(nowMs: number): Incident[] {
  const getPastTime = (minutesAgo: number): number => nowMs - minutesAgo * MINUTE_MS;
  return [
    {
      id: 'incident-0',
      kind: 'wrong_pins',
      wrongPinCount: 4,
      startedAt: getPastTime(240),
      endedAt: getPastTime(239),
      isSeen: true,
    },
    {
      id: 'incident-1',
      kind: 'gap',
      reason: 'app_not_running',
      detectorIds: ['charger'],
      startedAt: getPastTime(2480),
      endedAt: getPastTime(2128),
      isSeen: true,
    },
  ];
}
