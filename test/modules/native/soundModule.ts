import { EMITTER_METHODS, invokeAsync } from './nativeEvents';

interface NativePlayer {
  fileName: string;
  gain: number;
  isLooping: boolean;
  isPlaying: boolean;
  reportEnd?: (isSuccessful: boolean) => void;
}

type OnLoad = (error: unknown) => void;

/** RNSound. `getPlayers` lists the players that are loaded and not yet released. */
export function createSoundModule() {
  const players = new Map<number, NativePlayer>();
  const missingFileNames = new Set<string>();

  function updatePlayer(key: number, changes: Partial<NativePlayer>): void {
    Object.assign(players.get(key) ?? {}, changes);
  }

  return {
    ...EMITTER_METHODS,
    missingFileNames,
    getPlayers: () => [...players.values()],
    getDirectories: () => ({ MainBundlePath: '/Lapwing.app' }),
    setCategory: jest.fn(),
    prepare: jest.fn((fileName: string, key: number, _options: object, onLoad: OnLoad) => {
      if (missingFileNames.has(fileName)) {
        invokeAsync(() => onLoad({ code: -1, message: 'resource not found' }));
        return;
      }
      players.set(key, { fileName, gain: 1, isLooping: false, isPlaying: false });
      invokeAsync(() => onLoad(null));
    }),
    setVolume: (key: number, gain: number) => updatePlayer(key, { gain }),
    setLooping: (key: number, isLooping: boolean) => updatePlayer(key, { isLooping }),
    setNumberOfLoops: (key: number, count: number) => updatePlayer(key, { isLooping: count < 0 }),
    play: (key: number, reportEnd: NativePlayer['reportEnd']) =>
      updatePlayer(key, { isPlaying: true, reportEnd }),
    getCurrentTime: (key: number, onStatus: (positionSec: number, isPlaying: boolean) => void) =>
      invokeAsync(() => onStatus(0, players.get(key)?.isPlaying ?? false)),
    release: (key: number) => players.delete(key),
  };
}
