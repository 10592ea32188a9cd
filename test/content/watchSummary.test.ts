import { getWatchSummary } from '../../src/content/watchSummary';
import { DETECTOR_IDS } from '../../src/models/detector';

const ARMED = { state: 'armed', fault: null };

function createFaultStatus(kind) {
  return { state: 'armed', fault: { kind, startedAt: 0 } };
}

function summarizeStatuses(statuses) {
  const offStatuses = Object.fromEntries(
    DETECTOR_IDS.map(id => [id, { state: 'off', fault: null }]),
  );
  const { title, body } = getWatchSummary({ ...offStatuses, ...statuses }, () => '2:40 PM');
  return `${title}: ${body}`;
}

test('one fault among armed detectors names what still watches', () => {
  const statuses = { motion: createFaultStatus('sensor_unresponsive'), charger: ARMED };
  expect(summarizeStatuses(statuses)).toBe(
    'Partly watching: Motion is not watching. The motion sensor stopped at 2:40 PM. Charger is still armed',
  );
});

test('a reason that several detectors share is given once', () => {
  const status = createFaultStatus('do_not_disturb');
  expect(summarizeStatuses({ motion: status, charger: status, wifi: status })).toBe(
    'Alarm can’t be heard: Do Not Disturb would silence the alarm',
  );
});

test('three different reasons are replaced by the detectors’ names', () => {
  const statuses = {
    motion: createFaultStatus('waiting_for_rest'),
    charger: createFaultStatus('waiting_for_charger'),
    wifi: createFaultStatus('waiting_for_wifi'),
  };
  expect(summarizeStatuses(statuses)).toBe(
    'Not watching: Motion, Charger and Wi-Fi are not watching',
  );
});
