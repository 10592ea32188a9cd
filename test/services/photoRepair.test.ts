import {
  recordPhotoEvent,
  restartAfter,
  startRingingApp,
  triggerWrongPassword,
} from '../support/scenarios';
import { MINUTE_MS, PIN, startTestApp } from '../support/testApp';

describe('at the next start', () => {
  test('a capture that the kill interrupted is repeated', async () => {
    const app = await startTestApp();
    await triggerWrongPassword(app);
    await app.restartApp();
    await app.advanceTime(2000);
    expect(app.getFileNames()).toHaveLength(1);
  });

  test('a capture that was interrupted for minutes gets a note', async () => {
    const app = await startTestApp();
    await triggerWrongPassword(app);
    await restartAfter(app, 2 * MINUTE_MS);
    expect(app.getEvents()).toMatchObject([{ note: 'capture_interrupted' }]);
  });

  test.each(['photos', 'events'])('a photo survives a lost write of the %s', async name => {
    const app = await startTestApp();
    await triggerWrongPassword(app);
    await app.changePhone({ failingWrites: [name] });
    await app.restartApp();
    expect(app.getFileNames()).toHaveLength(1);
    expect(app.getPhotos()).toMatchObject([
      { id: app.getEvents()[0].photoId, filePath: app.getFileNames()[0] },
    ]);
  });

  test('a photo that was saved just before the kill is linked to its event', async () => {
    const app = await startTestApp();
    await triggerWrongPassword(app);
    app.killAfterWrites(1);
    await app.advanceTime(1000);
    const [filePath] = app.getFileNames();
    await app.restartApp();
    expect(app.getFileNames()).toEqual([filePath]);
    expect(app.getPhotos()).toMatchObject([{ id: app.getEvents()[0].photoId, filePath }]);
  });

  test('a photo whose file is missing keeps its record', async () => {
    const app = await startTestApp();
    await recordPhotoEvent(app);
    const [photo] = app.getPhotos();
    app.phone.disk.setState({ files: {} });
    await app.restartApp();
    expect(app.getEvents()).toMatchObject([{ photoId: photo.id, note: null }]);
    expect(app.getPhotos()).toEqual([photo]);
  });

  test('a photo that is taken while the directory is being listed is kept', async () => {
    const app = await startTestApp();
    await app.armDetectors('wrong_password');
    app.setPhone({ storageDelayMs: 2000 });
    await app.restartApp();
    app.setPhone({ storageDelayMs: 0 });
    app.phone.attemptUnlock(false);
    app.phone.attemptUnlock(false);
    await app.advanceTime(3000);
    expect(app.getFileNames()).toHaveLength(1);
  });

  test('a photo is kept while its event is only in the unread detector record', async () => {
    const app = await startTestApp({ phone: { failingWrites: ['events'] } });
    await triggerWrongPassword(app);
    await app.changePhone({ failingReads: ['detectors'] });
    await app.restartApp();
    await app.changePhone({ failingReads: [] });
    expect(app.getPhotos()).toMatchObject([{ id: app.getEvents()[0].photoId }]);
  });
});

describe('a photo whose event is lost', () => {
  function truncateHistory(app) {
    const text = app.readStoredText('events');
    app.writeStoredText('events', text.slice(0, text.length / 2));
  }

  test.each([
    ['a history cut in half', truncateHistory],
    ['an empty history', app => app.writeStoredText('events', '')],
    ['an emptied database', app => app.phone.disk.setState({ items: {} })],
  ])('is in History after %s and two starts', async (_name, damageStorage) => {
    const app = await startTestApp();
    for (let index = 0; index < 5; index++) {
      await recordPhotoEvent(app);
    }
    const photoIds = app.getEvents().map(event => event.photoId);
    damageStorage(app);
    await app.restartApp();
    await app.restartApp();
    expect(app.getEvents().map(event => event.photoId)).toEqual(photoIds);
    expect(app.getFileNames()).toHaveLength(5);
  });

  test('gets an event with its own time and detector', async () => {
    const app = await startRingingApp({ preferences: { photoOnEveryAlarm: true } });
    await app.advanceTime(2000);
    await app.enterPin(PIN);
    const [{ takenAt }] = app.getPhotos();
    app.phone.disk.setState({ items: {} });
    await restartAfter(app, 60 * MINUTE_MS);
    expect(app.getEvents()).toMatchObject([
      { detectorId: 'charger', triggeredAt: takenAt, endReason: 'unknown', ringDurationMs: null },
    ]);
  });

  test('is kept when the history could never be written', async () => {
    const app = await startTestApp({ phone: { failingWrites: ['events'] } });
    await recordPhotoEvent(app);
    await app.restartApp();
    expect(app.getEvents()).toMatchObject([{ photoId: app.getPhotos()[0].id, failedAttempts: 2 }]);
  });

  test('is deleted if its deletion was stored before the kill', async () => {
    const app = await startTestApp();
    await recordPhotoEvent(app);
    app.phone.setCallFault('photoDirectory.deleteFile', { mode: 'hang', isOnce: true });
    app.services.history.deleteEvent(app.getEvents()[0].id);
    await app.advanceTime(0);
    await app.restartApp();
    expect([app.getEvents(), app.getFileNames()]).toEqual([[], []]);
  });
});

describe('a photo that is recovered under an arbitrary name', () => {
  async function restartWithRecoveredPhoto(app, modifiedAt) {
    app.process.kill();
    app.phone.disk.setState({
      files: { 'capture.jpg': 'jpeg-content' },
      fileTimes: { 'capture.jpg': modifiedAt },
    });
    await app.restartApp();
    await app.advanceTime(3000);
  }

  test('is linked to the event that was open when it was taken', async () => {
    const app = await startRingingApp({ preferences: { photoOnEveryAlarm: true } });
    const [{ id, triggeredAt }] = app.getEvents();
    await restartWithRecoveredPhoto(app, triggeredAt);
    expect(app.getEvents()).toMatchObject([{ id, photoId: 'capture' }]);
    expect(app.getPhotos()).toMatchObject([
      { id: 'capture', eventId: id, filePath: 'capture.jpg' },
    ]);
  });

  test('gets an event of its own if none was open then', async () => {
    const app = await startRingingApp();
    await restartWithRecoveredPhoto(app, app.getEvents()[0].triggeredAt - MINUTE_MS);
    expect(app.getEvents()).toMatchObject([{ photoId: null }, { photoId: 'capture' }]);
  });
});
