import type { Vector } from '../../models/motion';
import { getMedian } from '../../utils/median';

export function getMagnitude({ x, y, z }: Vector): number {
  return Math.hypot(x, y, z);
}

export function getDistance(first: Vector, second: Vector): number {
  return Math.hypot(first.x - second.x, first.y - second.y, first.z - second.z);
}

/** `vectors` must not be empty. */
export function getAverageVector(vectors: readonly Vector[]): Vector {
  return aggregateAxes(vectors, getAverage);
}

/** The median of each axis. `vectors` must not be empty. */
export function getMedianVector(vectors: readonly Vector[]): Vector {
  return aggregateAxes(vectors, getMedian);
}

function aggregateAxes(
  vectors: readonly Vector[],
  aggregate: (values: number[]) => number,
): Vector {
  return {
    x: aggregate(vectors.map(vector => vector.x)),
    y: aggregate(vectors.map(vector => vector.y)),
    z: aggregate(vectors.map(vector => vector.z)),
  };
}

function getAverage(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
