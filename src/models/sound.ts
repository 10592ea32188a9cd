import type { ClapSensitivity } from './settings';

export const CLAP_THRESHOLDS_DBFS: Record<ClapSensitivity, number> = {
  low: -10,
  med: -18,
  high: -25,
};

export const SOUND_CAUSES = ['clap', 'whistle'] as const;
export type SoundCause = (typeof SOUND_CAUSES)[number];
