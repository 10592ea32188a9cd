import { writeFileSync } from 'node:fs';

import { SOUND_IDS } from '../../src/models/settings';
import { getSoundPath, renderSoundFile } from './soundFile';

for (const soundId of SOUND_IDS) {
  const soundPath = getSoundPath(soundId);
  writeFileSync(soundPath, renderSoundFile(soundId));
  console.log(`Wrote ${soundPath}`);
}
