import { formatRelativeTime, type TimeFormatter } from '../../content/format';
import type { Device } from '../../device/device';

/** The returned function names the day of a time that is not today. */
export function createTimeFormatter({ clock, system }: Device): TimeFormatter {
  return epochMs => {
    const { uses24HourClock } = system.displayPreferences.getValue();
    return formatRelativeTime(epochMs, clock.getEpochMs(), uses24HourClock);
  };
}
