import moment from 'moment';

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

export function formatTimeAgo(epochMs: number, nowMs: number): string {
  return moment(Math.min(epochMs, nowMs)).from(nowMs);
}

export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.max(1, Math.round(durationMs / 1000));
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  return [minutes > 0 && `${minutes} min`, seconds > 0 && `${seconds} s`].filter(Boolean).join(' ');
}

export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** "A", "A and B", "A, B and C". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}
