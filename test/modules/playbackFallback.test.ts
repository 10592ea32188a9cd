import {
  advanceTime,
  createPhone,
  createPlaybackCallbacks,
  flushPromises,
  recordValues,
  setAppState,
} from './phoneHarness';

const SERVICE_REQUEST = { title: 'Armed', body: 'Clap', needsCamera: false, needsMicrophone: true };

/** An iPhone with a headset, on which no player runs while PlayAndRecord is refused. */
function createRefusingPhone() {
  const { device, native } = createPhone('ios');
  const { LapwingAudioSession, LapwingSilentAudio, RNSound } = native;
  const session = { category: 'Playback', isPlayAndRecordRefused: true };
  const canPlay = () => session.category === 'Playback' || !session.isPlayAndRecordRefused;

  LapwingAudioSession.configureSession.mockImplementation(
    async (_isActive, isPlaying, isRecording) => {
      session.category = isPlaying || isRecording ? 'PlayAndRecord' : 'Playback';
      for (const player of [LapwingSilentAudio.player, ...RNSound.getPlayers()]) {
        player.isPlaying &&= canPlay();
      }
    },
  );
  LapwingSilentAudio.startLoop.mockImplementation(async () => {
    if (!canPlay()) {
      throw new Error('AVAudioPlayer did not start');
    }
    LapwingSilentAudio.player.isPlaying = true;
  });
  jest.spyOn(RNSound, 'play').mockImplementation(() => {
    RNSound.getPlayers()[0].isPlaying = canPlay();
  });

  async function startAlarm() {
    const request = { soundId: 'siren', volumePercent: 100, isLooping: true } as const;
    const playback = device.speaker.playSound(request, createPlaybackCallbacks());
    await flushPromises();
    return playback;
  }

  async function startListening() {
    await recordValues(device.sensors.microphone);
    await device.notifier.startForegroundService(SERVICE_REQUEST);
  }

  return { native, session, startAlarm, startListening };
}

describe('the alarm', () => {
  test('plays at once in the Playback category', async () => {
    const { native, startAlarm } = createRefusingPhone();

    await startAlarm();

    expect(native.RNSound.getPlayers()).toMatchObject([{ isPlaying: true }]);
  });

  test('is not stopped by a restart of the silent loop', async () => {
    const { native, session, startAlarm, startListening } = createRefusingPhone();
    session.isPlayAndRecordRefused = false;
    await startListening();
    session.isPlayAndRecordRefused = true;
    await startAlarm();

    native.LapwingConditions.onChange.emit();
    await flushPromises();

    expect(native.RNSound.getPlayers()).toMatchObject([{ isPlaying: true }]);
  });

  test('plays again within 1 s of the end of a call', async () => {
    const { native, startAlarm } = createRefusingPhone();
    await startAlarm();
    const [player] = native.RNSound.getPlayers();

    player.isPlaying = false;
    native.LapwingAudioSession.onInterruption.emit({ isInterrupted: false });
    await advanceTime(1000);

    expect(player.isPlaying).toBe(true);
  });

  test('does not keep the next one from forcing the speaker', async () => {
    const { session, startAlarm } = createRefusingPhone();
    (await startAlarm()).stop();
    session.isPlayAndRecordRefused = false;

    await startAlarm();

    expect(session.category).toBe('PlayAndRecord');
  });
});

describe('the silent loop', () => {
  async function startInBackground() {
    const phone = createRefusingPhone();
    await setAppState('background');
    await phone.startListening();
    return phone;
  }

  test('plays in the background without the microphone', async () => {
    const { native } = await startInBackground();

    expect(native.LapwingSilentAudio.player.isPlaying).toBe(true);
  });

  test('does not give up the microphone in the foreground', async () => {
    const { session, startListening } = createRefusingPhone();

    await expect(startListening()).rejects.toThrow('did not start');

    expect(session.category).toBe('PlayAndRecord');
  });

  test('allows the microphone again when an interruption ends', async () => {
    const { native, session } = await startInBackground();
    session.isPlayAndRecordRefused = false;

    native.LapwingAudioSession.onInterruption.emit({ isInterrupted: false });
    await flushPromises();

    expect(session.category).toBe('PlayAndRecord');
  });

  test('allows the microphone again in the foreground', async () => {
    const { session, startListening } = await startInBackground();
    session.isPlayAndRecordRefused = false;

    await setAppState('active');
    await startListening();

    expect(session.category).toBe('PlayAndRecord');
  });
});
