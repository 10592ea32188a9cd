// The penalties that make a pair of impacts less likely to be two claps. Each is a weight times
// the amount by which one measure passes the range of real claps, so that no single measure
// rejects an unusual pair of hands, but several together reject an object.
import type { PairContext } from './clapContext';
import type { Timbre } from './clapTimbre';
import type { Transient } from './clapTransient';

/** Impacts are claps when their penalties sum to less than this. */
export const SCORE_LIMIT = 5;
/** Interference alone does not reject a pair, since the owner may call out while clapping. */
const MAX_INTERFERENCE_DB = 20;

export type ImpactFeatures = Timbre & Transient;

export type ImpactPenalties = Record<
  'boom' | 'ringing' | 'rattle' | 'softStart' | 'thinness' | 'dullness',
  number
>;
export type ContextPenalties = Record<'interference' | 'clatter' | 'imbalance' | 'sustain', number>;

/** Scores one impact, or a pair by its mean timbre and its worse transient. */
export function computeImpactPenalties(impacts: readonly ImpactFeatures[]): ImpactPenalties {
  const getMean = (name: keyof Timbre): number =>
    impacts.reduce((sum, impact) => sum + impact[name], 0) / impacts.length;
  const reboundDb = Math.max(...impacts.map(impact => impact.reboundDb));
  const riseDb = Math.min(...impacts.map(impact => impact.riseDb));
  // Flat hands resonate an octave higher. So do many clicks, so that band counts for less.
  const resonanceDb = Math.max(getMean('attackMidDb'), getMean('attackHighMidDb') - 8);

  return {
    // Doors, floors and cupboards are large, so they keep resonating in the bass.
    boom: 0.3 * getExcess(getMean('tailBassDb'), -11),
    // Dishes ring at a few frequencies and voices have harmonics. A clap is noise.
    ringing: 8 * getExcess(getMean('tonalShare'), 0.05),
    // Latches, keys and dropped objects make several contacts. Hands make one.
    rattle: 0.2 * getExcess(reboundDb, 4),
    // Coughs, barks and scrapes build up. A clap reaches its level within a millisecond.
    // Background sound can hide part of that step, but seldom its last 10 dB.
    softStart: 0.1 * getDeficit(riseDb, 30) + 0.2 * getDeficit(riseDb, 10),
    // The air between the hands resonates in the midrange. A small, hard object only clicks.
    thinness: 0.3 * getDeficit(getMean('attackLowMidDb'), -13) + 0.2 * getDeficit(resonanceDb, -8),
    // A heavy or padded contact is too slow to produce treble.
    dullness: 0.2 * getDeficit(getMean('attackTrebleDb'), -12),
  };
}

export function computeContextPenalties(context: PairContext): ContextPenalties {
  return {
    // Handling an object makes other sounds just before, between and after its impacts.
    interference: 0.2 * getExcess(Math.min(context.interferenceDb, MAX_INTERFERENCE_DB), 0),
    // Cooking, typing and walking produce many impacts of about the same level.
    clatter: 0.35 * getDeficit(context.prominenceDb, 6),
    // Two claps come from the same hands at the same distance.
    imbalance: 0.2 * getExcess(context.imbalanceDb, 6),
    // Breath, water and motors keep supplying energy. After a clap, the room only decays.
    sustain: 0.05 * getExcess(context.decayMs, 80),
  };
}

export function sumPenalties(penalties: ImpactPenalties | ContextPenalties): number {
  return Object.values(penalties).reduce((sum, penalty) => sum + penalty);
}

function getExcess(value: number, limit: number): number {
  return Math.max(0, value - limit);
}

function getDeficit(value: number, limit: number): number {
  return Math.max(0, limit - value);
}
