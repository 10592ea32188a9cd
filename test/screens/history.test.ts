import { act, fireEvent, screen } from '@testing-library/react-native';
import { IconTile } from '../../src/components/common/IconTile';
import { TraceChart } from '../../src/components/common/TraceChart';
import { createClosedEvent } from '../../src/models/alarmEvent';
import { encodeRecord } from '../../src/services/persistence/recordFormat';
import { COLORS } from '../../src/theme/colors';
import { startRingingApp, triggerWrongPassword } from '../support/scenarios';
import { MINUTE_MS, PIN, START_EPOCH_MS, startTestApp } from '../support/testApp';
import { enterPin, openHistoryWithEvent, renderApp, tapButton, tapControl } from './renderApp';

const DAY_MS = 24 * 60 * MINUTE_MS;
const GAP = {
  id: 'gap',
  kind: 'gap',
  reason: 'app_not_running',
  detectorIds: ['motion'],
  startedAt: new Date(2027, 0, 15, 1, 10).getTime(),
  endedAt: new Date(2027, 0, 15, 7, 2).getTime(),
};
const WRONG_PINS = {
  id: 'wrong-pins',
  kind: 'wrong_pins',
  wrongPinCount: 4,
  startedAt: START_EPOCH_MS,
  endedAt: START_EPOCH_MS,
};

/** Each of `events` overrides a Motion event at 2:00 PM today that the PIN stopped. */
async function startAppWithHistory(events, incidents = []) {
  const app = await startTestApp();
  const items = events.map(({ endReason = 'pin', ...fields }, index) =>
    createClosedEvent(
      { id: `event-${index}`, detectorId: 'motion', triggeredAt: START_EPOCH_MS, ...fields },
      endReason,
    ),
  );
  app.writeStoredText('events', encodeRecord({ items }));
  app.writeStoredText('incidents', encodeRecord({ items: incidents }));
  await app.restartApp();
  return app;
}

async function openHistory(events, incidents = []) {
  const app = await renderApp(await startAppWithHistory(events, incidents));
  await tapButton('History');
  return app;
}

async function openDetails(event) {
  const app = await openHistory([event]);
  await tapButton(/^2:00 PM · /);
  return app;
}

async function deleteRow(text) {
  await act(async () =>
    fireEvent(screen.getByText(text), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    }),
  );
}

function getTexts(pattern) {
  return screen.getAllByText(pattern).map(element => element.props.children);
}

describe('an event’s row', () => {
  test.each([
    [{ wrongPinCount: 1 }, 'Stopped with PIN', 'neutral'],
    [{ detectorId: 'clap_find', endReason: 'stop_button' }, 'Found', 'neutral'],
    [{ detectorId: 'battery_full', endReason: 'stop_button' }, 'Stopped', 'neutral'],
    [{ endReason: 'timeout' }, 'Stopped after 10 min', 'danger'],
    [{ endReason: 'interrupted' }, 'Stopped when Lapwing closed', 'danger'],
    [{ endReason: 'pin_lost' }, 'Stopped because the PIN was lost', 'danger'],
    [{ endReason: 'reported_late' }, 'Noticed too late to ring', 'danger'],
    [{ endReason: 'unknown' }, 'Recovered from its photo', 'danger'],
    [{ wrongPinCount: 3 }, 'Stopped with PIN 3 wrong PINs', 'danger'],
    [
      { wasInterrupted: true, interruptedMs: 40 * MINUTE_MS },
      'Stopped with PIN Interrupted for 40 min',
      'danger',
    ],
  ])('for %j reads "%s", in the %s tone', async (event, caption, tone) => {
    await openHistory([event]);
    const row = screen.getByRole('button', { name: `2:00 PM · ${caption}` });
    expect(row.findByType(IconTile).props.tone).toBe(tone);
  });
});

describe('the list', () => {
  test('orders the days by time, also after the clock was set back', async () => {
    await openHistory([{ triggeredAt: START_EPOCH_MS - DAY_MS }, {}], [GAP]);
    expect(getTexts(/^(Today|Yesterday)$/)).toEqual(['Today', 'Yesterday']);
  });

  test('shows a gap with its times and its reason', async () => {
    await openHistory([], [GAP]);
    expect(screen.getByText('Not watching from 1:10 AM to 7:02 AM')).toBeOnTheScreen();
    expect(screen.getByText('5 h 52 min · Motion Lapwing was not running')).toBeOnTheScreen();
  });

  test('shows a run of wrong PINs', async () => {
    await openHistory([], [WRONG_PINS]);
    expect(screen.getByText('4 wrong PINs')).toBeOnTheScreen();
  });

  test('deletes an incident', async () => {
    await openHistory([], [WRONG_PINS]);
    await deleteRow('4 wrong PINs');
    expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
  });

  test('deletes nothing when Clear all is cancelled', async () => {
    const app = await openHistory([{}]);
    await tapButton('Clear all');
    await tapButton('Cancel');
    expect(app.getEvents()).toHaveLength(1);
  });

  test('marks its entries as seen only once the PIN gate has opened', async () => {
    const app = await startAppWithHistory([{ endReason: 'timeout' }], [GAP]);
    const getSeenFlags = () =>
      [...app.getEvents(), ...app.services.stores.incidents.getState().items].map(
        entry => entry.isSeen,
      );
    await app.armDetectors('wifi');
    await renderApp(app);
    await tapButton('History');
    expect(getSeenFlags()).toEqual([false, false]);
    await enterPin(app, PIN);
    expect(getSeenFlags()).toEqual([true, true]);
  });
});

describe('the filter', () => {
  const EVENTS = [{}, { detectorId: 'charger', endReason: 'timeout' }];

  test('has chips only for the detectors with events', async () => {
    await openHistory(EVENTS);
    expect(screen.getByLabelText('Filter by detector')).toHaveTextContent('AllMotionCharger');
  });

  test('keeps the entries of one detector', async () => {
    await openHistory(EVENTS, [GAP, WRONG_PINS]);
    await tapControl('radio', 'Charger');
    expect(getTexts(/ · /)).toEqual(['2:00 PM · Stopped after 10 min']);
  });

  test('returns to All when the detector’s last event is deleted', async () => {
    await openHistory(EVENTS);
    await tapControl('radio', 'Charger');
    await deleteRow(/Stopped after 10 min/);
    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  });
});

describe('an event’s details', () => {
  test('give the ring time and the interruption separately', async () => {
    await openDetails({
      stoppedAt: START_EPOCH_MS + 41 * MINUTE_MS,
      ringDurationMs: 9000,
      interruptedMs: 40 * MINUTE_MS,
    });
    expect(getTexts(/ (for|s|min)$/)).toEqual(['Rang for', '9 s', 'Interrupted for', '40 min']);
  });

  test('omit counts of zero and an unknown ring time', async () => {
    await openDetails({});
    expect(getTexts(/^(Rang for|Interrupted for|Wrong PINs|Ended)$/)).toEqual(['Ended']);
  });

  test('say that an alarm stopped within its delay never rang', async () => {
    await openDetails({ ringDurationMs: 0 });
    expect(screen.getByText('Never rang')).toBeOnTheScreen();
  });

  test('draw the threshold that was in force', async () => {
    await openDetails({ trace: [0, 5], traceThreshold: 4 });
    expect(screen.UNSAFE_getByType(TraceChart).props.thresholdMps2).toBe(4);
  });

  test('follow midnight', async () => {
    const app = await openDetails({});
    await act(() => app.skipTime(DAY_MS / 2));
    expect(screen.getByText('Yesterday at 2:00 PM')).toBeOnTheScreen();
  });

  test('return to the list when the event is deleted', async () => {
    await openDetails({});
    await tapButton('Delete alert');
    await tapButton('Delete');
    expect(screen.getByRole('heading', { name: 'No alerts yet' })).toBeOnTheScreen();
  });
});

describe('the photo viewer', () => {
  async function stopAlarmAndOpenPhoto(app) {
    await app.advanceTime(3000);
    await app.enterPin(PIN);
    await renderApp(app);
    await tapButton('History');
    await tapButton('View photo');
  }

  test('counts the wrong unlock codes that followed the photo', async () => {
    const app = await startTestApp();
    await triggerWrongPassword(app);
    await app.advanceTime(3000);
    app.phone.attemptUnlock(false);
    await stopAlarmAndOpenPhoto(app);
    expect(screen.getByText('3 failed attempts')).toBeOnTheScreen();
  });

  test('names the trigger of another theft alarm', async () => {
    await stopAlarmAndOpenPhoto(
      await startRingingApp({ preferences: { photoOnEveryAlarm: true } }),
    );
    expect(screen.getByText('Charger unplugged')).toBeOnTheScreen();
  });

  test('is dark in the light color scheme', async () => {
    await openHistoryWithEvent();
    await tapButton('View photo');
    expect(screen.getByText('Photo')).toHaveStyle({ color: COLORS.dark.text });
  });

  test('deletes the photo and keeps its event', async () => {
    const app = await openHistoryWithEvent();
    for (const name of ['View photo', 'Delete', 'Delete']) {
      await tapButton(name);
    }
    await act(() => app.advanceTime(100));
    expect(app.getFileNames()).toEqual([]);
    expect(screen.getByText(/Stopped with PIN/)).toBeOnTheScreen();
  });
});
