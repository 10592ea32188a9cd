import { FRAME_MS, type Frame } from './framer';

/** The high-band levels of the latest frames. */
export interface Envelope {
  pushFrame(frame: Frame): void;
  /** Returns the retained levels from `startMs` up to, but excluding, `endMs`. */
  getLevelsDbfs(startMs: number, endMs: number): number[];
}

export function createEnvelope(retentionMs: number): Envelope {
  const levelsDbfs: number[] = [];
  let oldestTimeMs = FRAME_MS;

  function getIndex(timeMs: number): number {
    return Math.max(0, Math.ceil((timeMs - oldestTimeMs) / FRAME_MS));
  }

  return {
    pushFrame(frame) {
      levelsDbfs.push(frame.highBandDbfs);
      if (frame.timeMs - oldestTimeMs > retentionMs) {
        levelsDbfs.shift();
        oldestTimeMs += FRAME_MS;
      }
    },
    getLevelsDbfs: (startMs, endMs) => levelsDbfs.slice(getIndex(startMs), getIndex(endMs)),
  };
}
