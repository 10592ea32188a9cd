const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;
const WARM_UP_COUNT = 3;

/** Returns a Lehmer generator of uniform values in [0, 1) for a non-negative integer `seed`. */
export function createRandom(seed: number): () => number {
  let state = (seed % (MODULUS - 1)) + 1;

  function generateValue(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return (state - 1) / (MODULUS - 1);
  }

  // The first values of a small seed are close to 0.
  for (let index = 0; index < WARM_UP_COUNT; index += 1) {
    generateValue();
  }
  return generateValue;
}
