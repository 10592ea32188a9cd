import * as v from 'valibot';

export const SOUND_IDS = [
  'siren',
  'doorbell',
  'baby',
  'clock',
  'train',
  'whistle',
  'rooster',
] as const;
export type SoundId = (typeof SOUND_IDS)[number];

export const ARM_DELAYS_SEC = [5, 10, 15] as const;
export const TRIGGER_DELAYS_SEC = [0, 3, 5, 10] as const;

export const CLAP_SENSITIVITIES = ['low', 'med', 'high'] as const;
export type ClapSensitivity = (typeof CLAP_SENSITIVITIES)[number];

export const FIND_MODES = ['clap', 'whistle', 'both'] as const;
export type FindMode = (typeof FIND_MODES)[number];

// The cost is limited to 04-10: a corrupted higher cost would block the thread for hours.
const BCRYPT_HASH_PATTERN = /^\$2[aby]\$(0[4-9]|10)\$[./A-Za-z0-9]{53}$/;

/** Each fallback is the field's default, and replaces a missing or invalid stored value. */
export const settingsSchema = v.object({
  pinHash: v.fallback(v.pipe(v.string(), v.regex(BCRYPT_HASH_PATTERN)), ''),
  pinSalt: v.fallback(v.string(), ''),
  onboarded: v.fallback(v.boolean(), false),
  soundId: v.fallback(v.picklist(SOUND_IDS), 'siren'),
  volume: v.fallback(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100)), 100),
  vibrate: v.fallback(v.boolean(), true),
  flash: v.fallback(v.boolean(), false),
  armDelaySec: v.fallback(v.picklist(ARM_DELAYS_SEC), 5),
  triggerDelaySec: v.fallback(v.picklist(TRIGGER_DELAYS_SEC), 0),
  photoOnEveryAlarm: v.fallback(v.boolean(), false),
  clapSensitivity: v.fallback(v.picklist(CLAP_SENSITIVITIES), 'med'),
  findMode: v.fallback(v.picklist(FIND_MODES), 'both'),
});
export type Settings = v.InferOutput<typeof settingsSchema>;

/** The settings that the owner edits directly. */
export type Preferences = Omit<Settings, 'pinHash' | 'pinSalt' | 'onboarded'>;
