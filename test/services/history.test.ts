import { createOpenEvent } from '../../src/models/alarmEvent';
import { encodeRecord } from '../../src/services/persistence/recordFormat';
import { recordPhotoEvent, triggerCharger } from '../support/scenarios';
import { startTestApp } from '../support/testApp';

describe('deleting', () => {
  let app;

  beforeEach(async () => {
    app = await startTestApp();
    await recordPhotoEvent(app);
    await recordPhotoEvent(app);
  });

  test('an event deletes its photo file and no other', async () => {
    const [, keptPhoto] = app.getPhotos();
    app.services.history.deleteEvent(app.getEvents()[0].id);
    await app.advanceTime(0);
    expect(app.getFileNames()).toEqual([keptPhoto.filePath]);
  });

  test('a photo keeps its event and the attempt count', async () => {
    app.services.history.deletePhoto(app.getPhotos()[0]);
    await app.advanceTime(0);
    expect(app.getEvents()[0]).toMatchObject({ photoId: null, failedAttempts: 2 });
    expect(app.getFileNames()).toHaveLength(1);
  });

  test('everything leaves no event, photo record or file', async () => {
    app.services.history.clearHistory();
    await app.advanceTime(0);
    expect([app.getEvents(), app.getPhotos(), app.getFileNames()]).toEqual([[], [], []]);
  });

  test('everything empties the folder of files that no event names', async () => {
    app.phone.disk.setState(({ files }) => ({ files: { ...files, 'orphan.jpg': 'jpeg-content' } }));
    app.services.history.clearHistory();
    await app.advanceTime(0);
    expect(app.getFileNames()).toEqual([]);
  });

  test.each(['throw', 'reject', 'hang'])('is retried after a %s', async mode => {
    app.phone.setCallFault('photoDirectory.deleteFile', { mode, isOnce: true });
    app.services.history.deleteEvent(app.getEvents()[0].id);
    await app.advanceTime(10_000);
    expect(app.getFileNames()).toHaveLength(1);
  });

  test('succeeds when the files are already gone', async () => {
    app.phone.disk.setState({ files: {} });
    app.services.history.clearHistory();
    await app.advanceTime(0);
    expect(app.getPhotos()).toEqual([]);
    expect(app.phone.clock.getTimerCount()).toBe(0);
  });
});

describe('a full history', () => {
  /** The ids run from '0', the newest event, to '999'. */
  async function startAppWithFullHistory(getFields) {
    const app = await startTestApp();
    const items = Array.from({ length: 1000 }, (_, index) => ({
      ...createOpenEvent({ id: `${index}`, detectorId: 'motion', triggeredAt: 0, armedAt: 0 }),
      outcome: 'stopped_pin',
      ...getFields(index),
    }));
    app.writeStoredText('events', encodeRecord({ items }));
    const photoIds = items.map(item => item.photoId).filter(photoId => photoId !== null);
    const files = Object.fromEntries(photoIds.map(photoId => [`${photoId}.jpg`, 'jpeg-content']));
    app.phone.disk.setState({ files });
    await app.restartApp();
    return app;
  }

  async function findEvictedIds(getFields) {
    const app = await startAppWithFullHistory(getFields);
    const items = app.getEvents();
    await triggerCharger(app);
    const keptIds = new Set(app.getEvents().map(event => event.id));
    return items.map(item => item.id).filter(id => !keptIds.has(id));
  }

  test('evicts the oldest event', async () => {
    expect(await findEvictedIds(() => ({}))).toEqual(['999']);
  });

  test.each(['clap_find', 'battery_full'])('evicts a %s event first', async detectorId => {
    expect(await findEvictedIds(index => (index === 5 ? { detectorId } : {}))).toEqual(['5']);
  });

  test('evicts events with a photo last', async () => {
    const evictedIds = await findEvictedIds(index => (index > 2 ? { photoId: `p${index}` } : {}));
    expect(evictedIds).toEqual(['2']);
  });

  test('deletes the photo file of an evicted event', async () => {
    const app = await startAppWithFullHistory(index => ({ photoId: `p${index}` }));
    await triggerCharger(app);
    expect(app.getFileNames()).toHaveLength(999);
    expect(app.getFileNames()).not.toContain('p999.jpg');
  });
});
