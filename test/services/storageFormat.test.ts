import { FORMAT_VERSION } from '../../src/services/persistence/migrations';
import { recordPhotoEvent, startArmedApp } from '../support/scenarios';
import { MINUTE_MS, PIN, startTestApp } from '../support/testApp';
// Installed phones hold these formats. A new format gets a new fixture; these never change.
import format1 from './fixtures/storageFormat1.json';
import format2 from './fixtures/storageFormat2.json';

const FIXTURES = [format1, format2];

/** The phone is set up so that starting changes nothing that the fixture holds. */
async function startAppWithFixture({ items, files }) {
  const refusedIds = items['lapwing.promptedPermissions'].data.ids;
  const app = await startTestApp({
    permissions: Object.fromEntries(refusedIds.map(id => [id, 'blocked'])),
    phone: { callFaults: { 'photoDirectory.deleteFile': { mode: 'hang' } } },
  });
  app.process.kill();
  const pendingDeletions = items['lapwing.photoDeletions']?.data.items ?? [];
  app.phone.disk.setState({
    items: Object.fromEntries(Object.keys(items).map(key => [key, JSON.stringify(items[key])])),
    files: { ...files, ...Object.fromEntries(pendingDeletions.map(({ id }) => [`${id}.jpg`, ''])) },
  });
  const storedAt =
    items['lapwing.heartbeat']?.data.lastAliveAt ??
    items['lapwing.events'].data.items[0].triggeredAt;
  app.phone.clock.shiftWallClock(storedAt - app.phone.clock.getEpochMs());
  await app.restartApp();
  return app;
}

test('every format has a fixture', () => {
  expect(FIXTURES).toHaveLength(FORMAT_VERSION);
});

describe.each(FIXTURES.map((fixture, index) => [index + 1, fixture]))(
  'format %i',
  (_version, fixture) => {
    test.each(Object.keys(fixture.items))('opens %s whole', async key => {
      const app = await startAppWithFixture(fixture);
      const store = app.services.stores[key.replace('lapwing.', '')];
      expect(store.getState()).toMatchObject(fixture.items[key].data);
    });

    test('keeps its photo files', async () => {
      const app = await startAppWithFixture(fixture);
      app.setPhone({ callFaults: {} });
      await app.advanceTime(10_000);
      expect(app.getFileNames()).toEqual(expect.arrayContaining(Object.keys(fixture.files)));
    });

    test('resumes its open alarm', async () => {
      const app = await startAppWithFixture(fixture);
      expect(app.getPlayingSounds()).toEqual(['rooster']);
    });

    test('accepts its PIN', async () => {
      const app = await startAppWithFixture(fixture);
      expect(await app.enterPin(PIN)).toBe('correct');
    });
  },
);

describe('the migration from format 1', () => {
  test.each([
    [{ outcome: 'stopped_pin', stoppedAt: 12_000 }, 'pin', 12_000],
    [{ outcome: 'find_stopped', stoppedAt: 3000 }, 'stop_button', 3000],
    [{ outcome: 'auto_timeout', stoppedAt: 10 * MINUTE_MS }, 'timeout', 10 * MINUTE_MS],
    [
      { outcome: 'auto_timeout', stoppedAt: 10 * MINUTE_MS, wasInterrupted: true },
      'interrupted',
      null,
    ],
    [{ outcome: 'stopped_pin', stoppedAt: 12_000, wasInterrupted: true }, 'pin', null],
  ])('gives %j the end reason %s and ring time %s', async (fields, endReason, ringDurationMs) => {
    const app = await startTestApp();
    const items = [{ id: '1', detectorId: 'motion', triggeredAt: 0, ...fields }];
    app.writeStoredText('events', JSON.stringify({ version: 1, data: { items } }));
    await app.restartApp();
    expect(app.getEvents()).toMatchObject([{ endReason, ringDurationMs, isSeen: true }]);
  });

  test('shows a detector that has no baseline as waiting', async () => {
    const app = await startTestApp();
    const data = { charger: { state: 'armed', armedAt: 0, baseline: null } };
    app.writeStoredText('detectors', JSON.stringify({ version: 1, data }));
    await app.restartApp();
    expect(app.getOutputs().foregroundService?.body).toBe('Waiting for the charger');
  });

  test('is written back in the current format', async () => {
    const app = await startAppWithFixture(format1);
    expect(JSON.parse(app.readStoredText('settings')).version).toBe(FORMAT_VERSION);
  });
});

describe('a record of a newer format', () => {
  const NEWER_TEXT = JSON.stringify({ version: FORMAT_VERSION + 1, data: { unknown: true } });

  async function restartWithNewerRecord(app, name) {
    app.writeStoredText(name, NEWER_TEXT);
    await app.restartApp();
    return app;
  }

  test('is reported', async () => {
    const app = await restartWithNewerRecord(await startTestApp(), 'events');
    expect(app.services.stores.storageStatus.getState().hasNewerFormat).toBe(true);
  });

  test('is not overwritten', async () => {
    const app = await restartWithNewerRecord(await startTestApp(), 'events');
    await recordPhotoEvent(app);
    expect(app.readStoredText('events')).toBe(NEWER_TEXT);
  });

  test('does not count as a missing PIN', async () => {
    const app = await restartWithNewerRecord(await startArmedApp(['wifi']), 'settings');
    expect([app.services.pin.isPinMissing(), app.getDetectorState('wifi')]).toEqual([
      false,
      'armed',
    ]);
  });
});
