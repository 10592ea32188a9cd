import { isQuietAfter, isQuietBefore } from './clapIsolation';
import { areTimbresSimilar, isClapTimbre, measureTimbre, type Timbre } from './clapTimbre';
import { createEnvelope, type Envelope } from './envelope';
import { getSamplesBetween, type Frame } from './framer';
import { measurePeakDbfs } from './level';
import { createOnsetDetector, ONSET_DELAY_MS, type Onset } from './onsetDetector';

/** The attack is measured this far to each side of the onset. */
const ATTACK_RADIUS_MS = 24;

/** Hands cannot clap faster. */
const MIN_GAP_MS = 108;
const MAX_GAP_MS = 1_000;

const MIN_PAUSE_MS = 700;
/** A steady beat, such as ticking or footsteps, has no pause this much longer than its gap. */
const MIN_PAUSE_TO_GAP_RATIO = 1.2;
/** With ONSET_DELAY_MS and a microphone chunk, this must fit the latency limit of 500 ms. */
const QUIET_AFTER_MS = 280;

const ENVELOPE_RETENTION_MS = MIN_PAUSE_TO_GAP_RATIO * MAX_GAP_MS + MAX_GAP_MS + ONSET_DELAY_MS;

interface Clap extends Onset {
  timbre: Timbre;
}

/** Returns a function that takes consecutive frames and returns true on a double clap. */
export function createClapMatcher(thresholdDbfs: number): (frame: Frame) => boolean {
  const envelope = createEnvelope(ENVELOPE_RETENTION_MS);
  const detectOnset = createOnsetDetector(envelope);
  let previousClap: Clap | null = null;
  /** The second clap of a pair, until the sound that follows it is known. */
  let pendingClap: Clap | null = null;

  return function matchFrame(frame) {
    envelope.pushFrame(frame);
    const onset = detectOnset(frame.timeMs);
    const clap = onset && recognizeClap(frame, onset, thresholdDbfs);

    // A third clap ends the wait early, so a long run matches as promptly as a pair.
    const analyzedUntilMs = frame.timeMs - ONSET_DELAY_MS;
    if (pendingClap && (clap || analyzedUntilMs >= pendingClap.timeMs + QUIET_AFTER_MS)) {
      const isMatch = isQuietAfter(envelope, pendingClap, analyzedUntilMs);
      pendingClap = null;
      if (isMatch) {
        previousClap = null;
        return true;
      }
    }

    if (clap) {
      pendingClap = previousClap && isDoubleClap(envelope, previousClap, clap) ? clap : null;
      previousClap = clap;
    }
    return false;
  };
}

function recognizeClap(frame: Frame, onset: Onset, thresholdDbfs: number): Clap | null {
  const startMs = onset.timeMs - ATTACK_RADIUS_MS;
  const attackSamples = getSamplesBetween(frame, startMs, onset.timeMs + ATTACK_RADIUS_MS);
  if (measurePeakDbfs(attackSamples) <= thresholdDbfs) {
    return null;
  }
  const timbre = measureTimbre(attackSamples, getSamplesBetween(frame, startMs, frame.timeMs));
  return isClapTimbre(timbre) ? { ...onset, timbre } : null;
}

function isDoubleClap(envelope: Envelope, first: Clap, second: Clap): boolean {
  const gapMs = second.timeMs - first.timeMs;
  return (
    gapMs >= MIN_GAP_MS &&
    gapMs <= MAX_GAP_MS &&
    areTimbresSimilar(first.timbre, second.timbre) &&
    isQuietBefore(envelope, first, Math.max(MIN_PAUSE_MS, MIN_PAUSE_TO_GAP_RATIO * gapMs)) &&
    isQuietAfter(envelope, first, second.timeMs)
  );
}
