import { normalizeLoudness } from '../../scripts/sounds/mastering';
import { createSilence } from '../../scripts/sounds/synthesis/signal';

test('normalizeLoudness rejects a loop that is too sparse to reach the target', () => {
  const impulse = createSilence(0.1).fill(1, 0, 1);

  expect(() => normalizeLoudness(impulse)).toThrow('cannot reach -7 LUFS');
});
