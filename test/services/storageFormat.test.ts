import { PIN, startTestApp } from '../support/testApp';
// Installed phones hold this format. A new format gets a new fixture; this one never changes.
import format1 from './fixtures/storageFormat1.json';

const KEYS = Object.keys(format1.items);
const [OPEN_EVENT] = format1.items['lapwing.events'].data.items;

async function startAppWithFormat1() {
  const app = await startTestApp();
  app.process.kill();
  app.phone.disk.setState({
    items: Object.fromEntries(KEYS.map(key => [key, JSON.stringify(format1.items[key])])),
    files: format1.files,
  });
  app.phone.clock.shiftWallClock(OPEN_EVENT.triggeredAt - app.phone.clock.getEpochMs());
  await app.restartApp();
  return app;
}

describe('storage format 1', () => {
  test.each(KEYS)('opens %s whole', async key => {
    const app = await startAppWithFormat1();
    const store = app.services.stores[key.replace('lapwing.', '')];
    expect(store.getState()).toEqual(format1.items[key].data);
  });

  test('opens with no record reported as damaged', async () => {
    const app = await startAppWithFormat1();
    expect(app.services.stores.storageStatus.getState().damagedRecords).toEqual([]);
  });

  test('keeps its photo file', async () => {
    const app = await startAppWithFormat1();
    expect(app.getFileNames()).toEqual(Object.keys(format1.files));
  });

  test('resumes its open alarm', async () => {
    const app = await startAppWithFormat1();
    expect(app.getPlayingSounds()).toEqual(['rooster']);
  });

  test('accepts its PIN', async () => {
    const app = await startAppWithFormat1();
    expect(await app.enterPin(PIN)).toBe('correct');
  });

  test('is the format that the app writes', async () => {
    const app = await startAppWithFormat1();
    app.phone.disk.setState({ items: {} });
    app.services.settings.updatePreferences({ volume: 85 });
    await app.advanceTime(0);
    expect(JSON.parse(app.readStoredText('settings'))).toEqual(format1.items['lapwing.settings']);
  });
});
