import moment from 'moment';

const JUST_NOW_MS = 60_000;

export type TimeFormatter = (epochMs: number) => string;

export function formatTime(epochMs: number, uses24HourClock: boolean): string {
  return moment(epochMs).format(uses24HourClock ? 'HH:mm' : 'h:mm A');
}

export function formatDay(epochMs: number, nowMs: number): string {
  const dateFormat = moment(epochMs).isSame(nowMs, 'year') ? 'dddd, D MMMM' : 'D MMMM YYYY';
  return moment(epochMs).calendar(nowMs, {
    sameDay: '[Today]',
    lastDay: '[Yesterday]',
    lastWeek: dateFormat,
    nextDay: dateFormat,
    nextWeek: dateFormat,
    sameElse: dateFormat,
  });
}

/** "today", "yesterday", "on Tuesday" or "on 3 January", for the end of a sentence. */
function formatRelativeDay(epochMs: number, nowMs: number): string {
  const dateFormat = moment(epochMs).isSame(nowMs, 'year') ? '[on] D MMMM' : '[on] D MMMM YYYY';
  return moment(epochMs).calendar(nowMs, {
    sameDay: '[today]',
    lastDay: '[yesterday]',
    lastWeek: '[on] dddd',
    nextDay: dateFormat,
    nextWeek: dateFormat,
    sameElse: dateFormat,
  });
}

function isSameDay(firstEpochMs: number, secondEpochMs: number): boolean {
  return moment(firstEpochMs).isSame(secondEpochMs, 'day');
}

/** "2:14 PM" on the day of `nowMs`, and otherwise with its day: "2:14 PM yesterday". */
export function formatRelativeTime(
  epochMs: number,
  nowMs: number,
  uses24HourClock: boolean,
): string {
  const time = formatTime(epochMs, uses24HourClock);
  return isSameDay(epochMs, nowMs) ? time : `${time} ${formatRelativeDay(epochMs, nowMs)}`;
}

/** "11:10 PM yesterday to 7:02 AM". A day that both ends share is named once. */
export function formatTimeRange(
  { startedAt, endedAt }: { startedAt: number; endedAt: number },
  nowMs: number,
  uses24HourClock: boolean,
): string {
  const start = isSameDay(startedAt, endedAt)
    ? formatTime(startedAt, uses24HourClock)
    : formatRelativeTime(startedAt, nowMs, uses24HourClock);
  return `${start} to ${formatRelativeTime(endedAt, nowMs, uses24HourClock)}`;
}

/** "12 minutes ago" on the day of `nowMs`, and otherwise the day. A future time is "just now". */
export function formatTimeAgo(epochMs: number, nowMs: number): string {
  if (nowMs - epochMs < JUST_NOW_MS) {
    return 'just now';
  }
  return isSameDay(epochMs, nowMs)
    ? moment(epochMs).from(nowMs)
    : formatRelativeDay(epochMs, nowMs);
}

/** The largest unit and the one below it: "1 min 35 s", "5 h 52 min", "2 days 3 h". */
export function formatDuration(durationMs: number): string {
  const duration = moment.duration(Math.max(1, Math.round(durationMs / 1000)), 'seconds');
  const dayCount = Math.floor(duration.asDays());
  const parts = [
    dayCount > 0 && formatCount(dayCount, 'day'),
    duration.hours() > 0 && `${duration.hours()} h`,
    duration.minutes() > 0 && `${duration.minutes()} min`,
    duration.seconds() > 0 && `${duration.seconds()} s`,
  ];
  const firstIndex = parts.findIndex(Boolean);
  return parts
    .slice(firstIndex, firstIndex + 2)
    .filter(Boolean)
    .join(' ');
}

export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** "A", "A and B", "A, B and C". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}
