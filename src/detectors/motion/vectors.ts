import type { Vector } from '../../models/motion';
import { getMedian } from '../../utils/median';

export function getMagnitude({ x, y, z }: Vector): number {
  return Math.sqrt(x * x + y * y + z * z);
}

export function getDistance(first: Vector, second: Vector): number {
  return Math.sqrt(getSquaredDistance(first, second));
}

export function getSquaredDistance(first: Vector, second: Vector): number {
  const x = first.x - second.x;
  const y = first.y - second.y;
  const z = first.z - second.z;
  return x * x + y * y + z * z;
}

/** `vectors` must not be empty. */
export function getAverageVector(vectors: readonly Vector[]): Vector {
  const sum = { x: 0, y: 0, z: 0 };
  for (const { x, y, z } of vectors) {
    sum.x += x;
    sum.y += y;
    sum.z += z;
  }
  return { x: sum.x / vectors.length, y: sum.y / vectors.length, z: sum.z / vectors.length };
}

/** The median of each axis. `vectors` must not be empty. */
export function getMedianVector(vectors: readonly Vector[]): Vector {
  return {
    x: getMedian(vectors.map(vector => vector.x)),
    y: getMedian(vectors.map(vector => vector.y)),
    z: getMedian(vectors.map(vector => vector.z)),
  };
}
