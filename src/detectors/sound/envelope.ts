import { FRAME_MS, type Frame } from './framer';

/** The high-band levels of the latest frames. */
export interface Envelope {
  pushFrame(frame: Frame): void;
  /** Returns the retained levels from `startMs` up to, but excluding, `endMs`. */
  getLevelsDbfs(startMs: number, endMs: number): number[];
}

/** Retains at least `retentionMs` of levels. */
export function createEnvelope(retentionMs: number): Envelope {
  const retainedCount = Math.ceil(retentionMs / FRAME_MS) + 1;
  const levelsDbfs: number[] = [];
  let oldestTimeMs = FRAME_MS;

  function getIndex(timeMs: number): number {
    return Math.max(0, Math.ceil((timeMs - oldestTimeMs) / FRAME_MS));
  }

  return {
    pushFrame(frame) {
      levelsDbfs.push(frame.highBandDbfs);
      // Evicts in batches, since each removal moves every remaining element.
      if (levelsDbfs.length === 2 * retainedCount) {
        levelsDbfs.splice(0, retainedCount);
        oldestTimeMs += retainedCount * FRAME_MS;
      }
    },
    getLevelsDbfs: (startMs, endMs) => levelsDbfs.slice(getIndex(startMs), getIndex(endMs)),
  };
}
