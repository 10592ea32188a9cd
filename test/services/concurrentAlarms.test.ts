import { createWhistle } from '../signals/soundSignals';
import { triggerCharger } from '../support/scenarios';
import { PIN, startTestApp } from '../support/testApp';

describe('several detectors at once', () => {
  async function triggerTwoOfThree() {
    const app = await startTestApp();
    await app.armDetectors('motion', 'wifi');
    await triggerCharger(app);
    const [firstPlayback] = app.getOutputs().playbacks;
    await app.changePhone({ isWifiConnected: false });
    return { app, firstPlayback };
  }

  test('a second trigger keeps the current sound', async () => {
    const { app, firstPlayback } = await triggerTwoOfThree();
    expect(app.getOutputs().playbacks).toHaveLength(1);
    expect(app.getOutputs().playbacks[0]).toBe(firstPlayback);
  });

  test('one PIN closes the event of each', async () => {
    const { app } = await triggerTwoOfThree();
    await app.enterPin(PIN);
    expect(app.getEvents()).toMatchObject([
      { detectorId: 'wifi', outcome: 'stopped_pin' },
      { detectorId: 'charger', outcome: 'stopped_pin' },
    ]);
  });

  test('the PIN turns off the triggered detectors only', async () => {
    const { app } = await triggerTwoOfThree();
    await app.enterPin(PIN);
    const states = ['charger', 'wifi', 'motion'].map(id => app.getDetectorState(id));
    expect(states).toEqual(['off', 'off', 'armed']);
  });

  test('unplugging ends Battery Full and leaves Charger to the PIN', async () => {
    const app = await startTestApp({ phone: { isChargerPluggedIn: true } });
    await app.armDetectors('battery_full', 'charger');
    await app.changePhone({ batteryPercent: 100 });
    await app.changePhone({ isChargerPluggedIn: false });
    app.services.stop.stopAlarmWithoutPin();
    expect(app.getEvents()).toMatchObject([
      { detectorId: 'charger', outcome: null },
      { endReason: 'unplugged' },
    ]);
  });
});

describe('a theft trigger during a find ring', () => {
  let app;
  let findPlayback;

  beforeEach(async () => {
    app = await startTestApp();
    await app.armDetectors('clap_find', 'wifi');
    app.phone.playAudio(createWhistle());
    await app.advanceTime(2000);
    [findPlayback] = app.getOutputs().playbacks;
    await app.changePhone({ isWifiConnected: false });
  });

  test('keeps the sound', () => {
    expect(app.getOutputs().playbacks[0]).toBe(findPlayback);
  });

  test('makes Stop ineffective', () => {
    app.services.stop.stopAlarmWithoutPin();
    expect(app.getEvents()).toMatchObject([{ outcome: null }, { outcome: null }]);
  });

  test('ends with the PIN, which leaves Clap/Whistle Armed', async () => {
    await app.enterPin(PIN);
    expect(app.getPlayingSounds()).toEqual([]);
    expect(app.getDetectorState('clap_find')).toBe('armed');
  });
});
