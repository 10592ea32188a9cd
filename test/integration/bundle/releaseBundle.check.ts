// `npm run check:native` runs these tests after it has built the release bundles.
import { readFileSync } from 'node:fs';
import { Script } from 'node:vm';
import { getBundlePath } from '../../../scripts/native/outputPaths';
import type { DetectorId } from '../../../src/models/detector';
import { createNativeFakes, PLATFORMS, type NativeFakes } from '../../modules/native/nativeFakes';
import { advanceTime, flushPromises } from '../../modules/phoneHarness';
import { createAccelerationEmitter, FLAT_MPS2, TILTED_MPS2 } from '../acceleration';
import { storeArmedState } from '../storedState';
import { runBundle } from './bundleRuntime';

const PLAYING_SIREN = {
  fileName: expect.stringContaining('siren'),
  isLooping: true,
  isPlaying: true,
};

describe.each(PLATFORMS)('%s', platform => {
  let bundle: Script;

  beforeAll(() => {
    const filename = getBundlePath(platform);
    bundle = new Script(readFileSync(filename, 'utf8'), { filename });
  });

  async function launchProcess(prepareStorage: (native: NativeFakes) => void) {
    const native = createNativeFakes(platform);
    native.AppState.getConstants.mockReturnValue({ initialAppState: 'background' });
    prepareStorage(native);
    const { loggedErrors, emitDeviceEvent } = runBundle(bundle, platform, native);
    await flushPromises();
    const emitAcceleration = createAccelerationEmitter(platform, emitDeviceEvent);
    return { native, loggedErrors, emitAcceleration };
  }

  function launchArmedProcess(id: DetectorId) {
    return launchProcess(native => storeArmedState(native, [id]));
  }

  test('a restored Motion detector keeps the app running, and is quiet at rest', async () => {
    const { native, emitAcceleration } = await launchArmedProcess('motion');

    await emitAcceleration(FLAT_MPS2, 3000);

    expect(native.serviceManager.isWatchdogRunning).toBe(platform === 'android');
    expect(native.LapwingSilentAudio.player.isPlaying).toBe(platform === 'ios');
    expect(native.RNSound.getPlayers()).toEqual([]);
  });

  test('a movement sounds the alarm, with no error', async () => {
    const { native, loggedErrors, emitAcceleration } = await launchArmedProcess('motion');

    await emitAcceleration(TILTED_MPS2, 1000);

    expect(loggedErrors).toEqual([]);
    expect(native.RNSound.getPlayers()).toMatchObject([PLAYING_SIREN]);
  });

  test('an alarm sounds again in the next process', async () => {
    const killed = await launchArmedProcess('motion');
    await killed.emitAcceleration(TILTED_MPS2, 1000);
    jest.clearAllTimers();

    const { native } = await launchProcess(({ RNCAsyncStorage: { values } }) =>
      killed.native.RNCAsyncStorage.values.forEach((value, key) => values.set(key, value)),
    );

    expect(native.RNSound.getPlayers()).toMatchObject([PLAYING_SIREN]);
  });

  if (platform === 'android') {
    test('a camera library that fails to load is logged, and the alarm sounds', async () => {
      // The runtime has no Nitro module, which vision-camera requires while it loads.
      const { native, loggedErrors } = await launchArmedProcess('wrong_password');

      native.LapwingDeviceAdmin.reportAttempt(false);
      native.LapwingDeviceAdmin.reportAttempt(false);
      await advanceTime(2000);

      expect(loggedErrors[0]).toMatch(/^camera: .*NitroModules/);
      expect(native.RNSound.getPlayers()).toMatchObject([PLAYING_SIREN]);
    });
  }
});
