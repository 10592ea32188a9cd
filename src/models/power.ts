/** Below this level an unplugged phone may switch off while it is keeping watch. */
export const LOW_BATTERY_PERCENT = 15;
/** Charging that pauses below this level is put down to heat or a weak charger, not to a limit. */
export const MIN_CHARGE_LIMIT_PERCENT = 80;

export function isFullyCharged(reading: { isFull: boolean; levelPercent: number }): boolean {
  return reading.isFull || reading.levelPercent >= 100;
}
