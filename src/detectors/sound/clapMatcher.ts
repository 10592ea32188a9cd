import { CONTEXT_MS, measurePairContext, type PastOnset } from './clapContext';
import {
  computeContextPenalties,
  computeImpactPenalties,
  SCORE_LIMIT,
  sumPenalties,
  type ImpactFeatures,
} from './clapScore';
import { ATTACK_RADIUS_MS, measureTimbre } from './clapTimbre';
import { measureTransient } from './clapTransient';
import { createEnvelope } from './envelope';
import { getSamplesBetween, type Frame } from './framer';
import { measurePeakDbfs } from './level';
import { createOnsetDetector, ONSET_DELAY_MS, type Onset } from './onsetDetector';

/** Hands cannot clap faster. */
const MIN_GAP_MS = 108;
const MAX_GAP_MS = 1_000;
/** An earlier onset may belong to a noise that began before the stream did. */
const MIN_FIRST_ONSET_MS = 200;
/** With ONSET_DELAY_MS and a microphone chunk, this must fit the latency limit of 500 ms. */
const LOOKAHEAD_MS = 280;
const RETENTION_MS = CONTEXT_MS + MAX_GAP_MS + LOOKAHEAD_MS + ONSET_DELAY_MS;
/** One impact is less evidence than a pair, so it needs a lower score to count as a past clap. */
const PAST_CLAP_SCORE_LIMIT = 3;

/** An onset whose peak passes the sensitivity's level. */
type Impact = Onset & ImpactFeatures;

/** Returns a function that takes consecutive frames and returns true on a double clap. */
export function createClapMatcher(thresholdDbfs: number): (frame: Frame) => boolean {
  const envelope = createEnvelope(RETENTION_MS);
  const detectOnset = createOnsetDetector(envelope);
  let pastOnsets: PastOnset[] = [];
  let previousImpact: Impact | null = null;
  /** A pair whose lookahead has not ended. */
  let pendingPair: [Impact, Impact] | null = null;

  function scorePair([first, second]: [Impact, Impact], endMs: number): number {
    const context = measurePairContext(envelope, pastOnsets, { first, second, endMs });
    return (
      sumPenalties(computeImpactPenalties([first, second])) +
      sumPenalties(computeContextPenalties(context))
    );
  }

  function recordOnset(onset: Onset, isClap: boolean): void {
    pastOnsets = pastOnsets.filter(({ timeMs }) => onset.timeMs - timeMs <= RETENTION_MS);
    pastOnsets.push({ ...onset, isClap });
  }

  return function matchFrame(frame) {
    envelope.pushFrame(frame);
    const onset = detectOnset(frame.timeMs);
    const impact = onset && measureImpact(frame, onset, thresholdDbfs);
    const impactScore = impact ? sumPenalties(computeImpactPenalties([impact])) : Infinity;
    if (onset) {
      recordOnset(onset, impactScore < PAST_CLAP_SCORE_LIMIT);
    }

    // A third clap ends the lookahead early, so a long run matches as promptly as a pair.
    const endMs = frame.timeMs - ONSET_DELAY_MS;
    if (
      pendingPair &&
      (impactScore < SCORE_LIMIT || endMs >= pendingPair[1].timeMs + LOOKAHEAD_MS)
    ) {
      const isMatch = scorePair(pendingPair, endMs) < SCORE_LIMIT;
      pendingPair = null;
      if (isMatch) {
        previousImpact = null;
        return true;
      }
    }

    if (impact) {
      if (previousImpact && hasClapTiming(previousImpact, impact)) {
        pendingPair ??= [previousImpact, impact];
      }
      previousImpact = impact;
    }
    return false;
  };
}

function measureImpact(frame: Frame, onset: Onset, thresholdDbfs: number): Impact | null {
  const { timeMs } = onset;
  const attackSamples = getSamplesBetween(
    frame,
    timeMs - ATTACK_RADIUS_MS,
    timeMs + ATTACK_RADIUS_MS,
  );
  return measurePeakDbfs(attackSamples) > thresholdDbfs
    ? { ...onset, ...measureTimbre(frame, timeMs), ...measureTransient(frame, timeMs) }
    : null;
}

function hasClapTiming(first: Onset, second: Onset): boolean {
  const gapMs = second.timeMs - first.timeMs;
  return first.timeMs >= MIN_FIRST_ONSET_MS && gapMs >= MIN_GAP_MS && gapMs <= MAX_GAP_MS;
}
