import { recordPhotoEvent, triggerCharger, triggerWrongPassword } from '../support/scenarios';
import { PIN, startTestApp } from '../support/testApp';

function addOrphanFile(app) {
  app.phone.disk.setState(({ files }) => ({ files: { ...files, 'orphan.jpg': 'jpeg-content' } }));
}

describe('the intruder photo', () => {
  test('is saved and linked to its event', async () => {
    const app = await startTestApp();
    await recordPhotoEvent(app);
    const [event] = app.getEvents();
    expect(app.getPhotos()).toMatchObject([
      { id: event.photoId, eventId: event.id, failedAttempts: 2, filePath: app.getFileNames()[0] },
    ]);
  });

  test('is taken once for one ring', async () => {
    const app = await startTestApp();
    await triggerWrongPassword(app);
    app.phone.attemptUnlock(false);
    app.phone.attemptUnlock(false);
    await app.advanceTime(2000);
    expect([app.getEvents().length, app.getFileNames().length]).toEqual([1, 1]);
  });

  test('is taken before the torch starts', async () => {
    const app = await startTestApp({ preferences: { flash: true } });
    await triggerWrongPassword(app);
    expect(app.getOutputs().cameraSessions).toEqual(['photo']);
    await app.advanceTime(1000);
    expect(app.getOutputs().cameraSessions).toEqual(['torch']);
  });

  test('takes the camera from the torch of an alarm that is already ringing', async () => {
    const app = await startTestApp({ preferences: { flash: true } });
    await triggerCharger(app);
    await triggerWrongPassword(app);
    expect(app.getOutputs().cameraSessions).toEqual(['photo']);
  });

  test('is kept when the alarm is stopped during the capture', async () => {
    const app = await startTestApp();
    await triggerWrongPassword(app);
    await app.enterPin(PIN);
    await app.advanceTime(1000);
    expect(app.getEvents()[0].photoId).toBe(app.getPhotos()[0].id);
  });

  test('is discarded when its event is deleted during the capture', async () => {
    const app = await startTestApp();
    await triggerWrongPassword(app);
    await app.enterPin(PIN);
    app.services.history.clearHistory();
    await app.advanceTime(1000);
    expect([app.getPhotos(), app.getFileNames()]).toEqual([[], []]);
  });
});

describe.each([
  ['a denied camera', 'camera_denied', app => app.phone.setPermission('camera', 'blocked')],
  ['a hung camera', 'camera_timeout', app => app.setPhone({ photoFault: 'hang' })],
  ['a failing camera', 'camera_failed', app => app.setPhone({ photoFault: 'error' })],
  ['a full disk', 'save_failed', app => app.setPhone({ photoFault: 'diskFull' })],
])('%s', (_name, note, injectFault) => {
  let app;

  beforeEach(async () => {
    app = await startTestApp();
    injectFault(app);
    await triggerWrongPassword(app);
  });

  test('does not delay the sound', () => {
    expect(app.getPlayingSounds()).toEqual(['siren']);
  });

  test(`leaves the event with its attempt count and the note ${note}`, async () => {
    await app.advanceTime(10_000);
    expect(app.getEvents()).toMatchObject([{ photoId: null, failedAttempts: 2, note }]);
  });

  test('leaves no camera session open', async () => {
    await app.advanceTime(10_000);
    expect(app.getOutputs().cameraSessions).toEqual([]);
  });
});

describe('at the next start', () => {
  test('a capture that the kill interrupted gets a note', async () => {
    const app = await startTestApp();
    await triggerWrongPassword(app);
    await app.restartApp();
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

  test('a file that no record names is removed', async () => {
    const app = await startTestApp();
    await recordPhotoEvent(app);
    addOrphanFile(app);
    await app.restartApp();
    expect(app.getFileNames()).toEqual([app.getPhotos()[0].filePath]);
  });

  test.each([
    ['failed', app => app.setPhone({ failingReads: ['photos'] })],
    ['damaged', app => app.writeStoredText('events', '{"version":1,"data":{"ite')],
  ])('no file is removed after a %s read', async (_name, injectFault) => {
    const app = await startTestApp();
    await recordPhotoEvent(app);
    addOrphanFile(app);
    injectFault(app);
    await app.restartApp();
    expect(app.getFileNames()).toHaveLength(2);
  });
});
