import type { Vector } from '../../models/motion';
import { getMedian } from '../../utils/median';
import { getMagnitude } from './vectors';

/** The newest 3 s are excluded, so a theft fires before it can raise the estimate. */
const LAG_MEAN_COUNT = 30;
/** A median over 3 s ignores a one-second nudge. */
const WINDOW_MEAN_COUNT = 30;
const MIN_WINDOW_MEAN_COUNT = 20;
/** A time constant of one minute, which outlasts a stop at a station. */
const DECAY_PER_MEAN = 1 - 1 / 600;
/** Keeps the vertical limit under the acceleration of an ordinary walk. */
const MAX_BACKGROUND_MPS2 = 0.12;
/** One second is a short sample, and it can include the owner's hand. */
const INITIAL_WEIGHT = 0.5;

/** Estimates how much the surroundings shake, as the median vertical movement of a mean. */
export interface BackgroundEstimator {
  /** Takes a first estimate, in place of 0, from the `means` of a steady second. */
  initializeFromMeans(means: readonly Vector[]): void;
  /** Must be called once for every mean. Returns the estimate in m/s². */
  updateEstimate(verticalMps2: number): number;
}

export function createBackgroundEstimator(): BackgroundEstimator {
  let verticalsMps2: number[] = [];
  let backgroundMps2 = 0;

  return {
    initializeFromMeans(means) {
      const magnitudesMps2 = means.map(getMagnitude);
      const gravityMps2 = getMedian(magnitudesMps2);
      verticalsMps2 = magnitudesMps2.map(magnitudeMps2 => Math.abs(magnitudeMps2 - gravityMps2));
      backgroundMps2 = INITIAL_WEIGHT * getCappedMedian(verticalsMps2);
    },
    updateEstimate(verticalMps2) {
      verticalsMps2 = [...verticalsMps2, verticalMps2].slice(-(WINDOW_MEAN_COUNT + LAG_MEAN_COUNT));
      const windowMps2 = verticalsMps2.slice(0, -LAG_MEAN_COUNT);
      const medianMps2 =
        windowMps2.length < MIN_WINDOW_MEAN_COUNT ? 0 : getCappedMedian(windowMps2);
      backgroundMps2 = Math.max(medianMps2, DECAY_PER_MEAN * backgroundMps2);
      return backgroundMps2;
    },
  };
}

function getCappedMedian(verticalsMps2: readonly number[]): number {
  return Math.min(getMedian(verticalsMps2), MAX_BACKGROUND_MPS2);
}
