import { areTimbresSimilar, isClapTimbre, measureTimbre, type Timbre } from './clapTimbre';
import { createEnvelope, type Envelope } from './envelope';
import { FRAME_MS, type Frame } from './framer';
import { createImpulseDetector, IMPULSE_DELAY_MS, MIN_RISE_DB } from './impulseDetector';

/** Hands cannot clap faster. */
const MIN_GAP_MS = 100;
const MAX_GAP_MS = 1_000;

const QUIET_BEFORE_MS = 700;
/** A steady beat, such as ticking or footsteps, has no pause this much longer than its gap. */
const MIN_PAUSE_TO_GAP_RATIO = 1.2;
/** With IMPULSE_DELAY_MS and a microphone chunk, this must fit the latency limit of 500 ms. */
const QUIET_AFTER_MS = 280;
/** Sound at least this far below a clap's level counts as quiet. */
const QUIET_MARGIN_DB = 10;
/** Fingers can touch this long before the palms do. */
const PRE_ONSET_MS = 3 * FRAME_MS;

/** A run can start with claps this far below the threshold. They do not break the quiet. */
const SOFT_CLAP_MARGIN_DB = 10;
const MAX_RUN_LENGTH = 4;
const ENVELOPE_RETENTION_MS = (MAX_RUN_LENGTH + MIN_PAUSE_TO_GAP_RATIO) * MAX_GAP_MS;

interface Clap {
  onsetMs: number;
  peakDbfs: number;
  highBandDbfs: number;
  timbre: Timbre;
}

/** Returns a function that takes consecutive frames and returns true on a double clap. */
export function createClapMatcher(thresholdDbfs: number): (frame: Frame) => boolean {
  const envelope = createEnvelope(ENVELOPE_RETENTION_MS);
  const detectImpulse = createImpulseDetector(envelope);
  /** The latest consecutive claps with only decay between them. */
  let run: Clap[] = [];
  /** The second clap of a pair, until the sound that follows it is known. */
  let pendingClap: Clap | null = null;

  function detectClap(frame: Frame): Clap | null {
    const impulse = detectImpulse(frame);
    if (!impulse || impulse.peakDbfs < thresholdDbfs - SOFT_CLAP_MARGIN_DB) {
      return null;
    }
    const { onsetMs, peakDbfs, highBandDbfs } = impulse;
    const timbre = measureTimbre(impulse);
    return isClapTimbre(timbre) ? { onsetMs, peakDbfs, highBandDbfs, timbre } : null;
  }

  function continuesRun(clap: Clap): boolean {
    const previous = run.at(-1);
    return (
      previous !== undefined &&
      clap.onsetMs - previous.onsetMs <= MAX_GAP_MS &&
      isQuietAfter(envelope, previous, clap.onsetMs)
    );
  }

  function runEndsWithPair(): boolean {
    if (run.length < 2) {
      return false;
    }
    const [first, second] = run.slice(-2);
    const gapMs = second.onsetMs - first.onsetMs;
    return (
      gapMs >= MIN_GAP_MS &&
      Math.min(first.peakDbfs, second.peakDbfs) > thresholdDbfs &&
      areTimbresSimilar(first.timbre, second.timbre) &&
      isQuietBefore(envelope, run[0], Math.max(QUIET_BEFORE_MS, MIN_PAUSE_TO_GAP_RATIO * gapMs))
    );
  }

  return function matchFrame(frame) {
    envelope.pushFrame(frame);
    const clap = detectClap(frame);

    // A further clap ends the wait early, so a long run matches as promptly as a pair.
    const analysedUntilMs = frame.timeMs - IMPULSE_DELAY_MS;
    if (pendingClap && (clap || analysedUntilMs >= pendingClap.onsetMs + QUIET_AFTER_MS)) {
      const isMatch = isQuietAfter(envelope, pendingClap, analysedUntilMs);
      pendingClap = null;
      if (isMatch) {
        run = [];
        return true;
      }
    }

    if (clap) {
      run = continuesRun(clap) ? [...run, clap].slice(-MAX_RUN_LENGTH) : [clap];
      pendingClap = runEndsWithPair() ? clap : null;
    }
    return false;
  };
}

const MIN_OBSERVED_QUIET_MS = 0;
function isQuietBefore(envelope: Envelope, clap: Clap, durationMs: number): boolean {
  const levelsDbfs = envelope.getLevelsDbfs(clap.onsetMs - durationMs, clap.onsetMs - PRE_ONSET_MS);
  return (
    clap.onsetMs >= MIN_OBSERVED_QUIET_MS &&
    Math.max(...levelsDbfs) <= clap.highBandDbfs - QUIET_MARGIN_DB
  );
}

/** The clap's own reverberation is loud but never rises, so only a loud rise breaks the quiet. */
function isQuietAfter(envelope: Envelope, clap: Clap, nextOnsetMs: number): boolean {
  let lowestDbfs = clap.highBandDbfs;
  for (const levelDbfs of envelope.getLevelsDbfs(clap.onsetMs, nextOnsetMs - PRE_ONSET_MS)) {
    lowestDbfs = Math.min(lowestDbfs, levelDbfs);
    if (levelDbfs - lowestDbfs >= MIN_RISE_DB && levelDbfs > clap.highBandDbfs - QUIET_MARGIN_DB) {
      return false;
    }
  }
  return true;
}
