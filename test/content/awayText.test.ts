import { getAwayEntries } from '../../src/content/awayText';
import { createClosedEvent } from '../../src/models/alarmEvent';

const TRIGGERED_AT = new Date(2027, 0, 15, 14, 14).getTime();
const TIME_OPTIONS = { nowMs: new Date(2027, 0, 15, 18, 0).getTime(), uses24HourClock: false };
const WRONG_PINS = {
  id: 'incident',
  kind: 'wrong_pins',
  wrongPinCount: 4,
  startedAt: TRIGGERED_AT + 60_000,
  endedAt: TRIGGERED_AT + 90_000,
  isSeen: false,
} as const;

function createEvent(fields, endReason) {
  return createClosedEvent(
    { id: 'event', detectorId: 'motion', triggeredAt: TRIGGERED_AT, ...fields },
    endReason,
  );
}

test.each([
  [
    'Rang for 10 min · 3 wrong PINs · photo',
    { ringDurationMs: 600_000, wrongPinCount: 3, photoId: 'photo' },
    'timeout',
  ],
  ['Rang for 2 s · interrupted', { ringDurationMs: 2000, wasInterrupted: true }, 'pin'],
  [
    'Noticed too late to ring · 2 failed attempts',
    { ringDurationMs: 0, failedAttempts: 2 },
    'reported_late',
  ],
])('an unseen event has the caption "%s"', (expected, fields, endReason) => {
  const [entry] = getAwayEntries([createEvent(fields, endReason)], [], TIME_OPTIONS);
  expect(entry.caption).toBe(expected);
});

test('a gap names its detectors, with its reason in the past tense', () => {
  const gap = {
    ...WRONG_PINS,
    kind: 'gap',
    reason: 'foreground_needed',
    detectorIds: ['clap_find'],
  };
  const [entry] = getAwayEntries([], [gap], TIME_OPTIONS);
  expect(entry.caption).toBe('Clap/Whistle · Your phone kept the sensor off');
});

test('an alarm comes before a newer incident', () => {
  const entries = getAwayEntries([createEvent({}, 'timeout')], [WRONG_PINS], TIME_OPTIONS);
  expect(entries.map(entry => entry.title)).toEqual([
    'Phone moved at 2:14 PM',
    '4 wrong PINs at 2:15 PM',
  ]);
});

test('an alarm that the owner stopped is left out', () => {
  expect(getAwayEntries([createEvent({}, 'pin')], [], TIME_OPTIONS)).toEqual([]);
});

test('a seen incident is left out', () => {
  expect(getAwayEntries([], [{ ...WRONG_PINS, isSeen: true }], TIME_OPTIONS)).toEqual([]);
});
