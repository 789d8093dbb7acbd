import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { joinQuantity, type Quantity } from './quantities';

/** Formats a local time of day. `unit` is `AM` or `PM`, or empty on a 24-hour clock. */
export function formatClockParts(timeMs: number, is24Hour: boolean): Quantity {
  return is24Hour
    ? { value: format(timeMs, 'HH:mm'), unit: '' }
    : { value: format(timeMs, 'h:mm'), unit: format(timeMs, 'a') };
}

export function formatClockTime(timeMs: number, is24Hour: boolean): string {
  const parts = formatClockParts(timeMs, is24Hour);
  return is24Hour ? parts.value : joinQuantity(parts);
}

/** Returns `tomorrow` or `in 3 days` for a time on a later date than `nowMs`, otherwise `null`. */
export function formatDayOffset(timeMs: number, nowMs: number): string | null {
  const dayCount = differenceInCalendarDays(timeMs, nowMs);
  if (dayCount <= 0) return null;
  return dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`;
}

/** Returns `45 min` or `5 h 05`, with no-break spaces. */
export function formatDuration(durationS: number): string {
  const totalMinutes = Math.round(durationS / 60);
  if (totalMinutes < 60) return `${totalMinutes}\u00A0min`;
  const minutes = String(totalMinutes % 60).padStart(2, '0');
  return `${Math.floor(totalMinutes / 60)}\u00A0h\u00A0${minutes}`;
}

/** Returns `12 Sep`, with the year when it differs from that of `nowMs`. */
export function formatDate(timeMs: number, nowMs: number): string {
  return format(timeMs, isSameYear(timeMs, nowMs) ? 'd MMM' : 'd MMM yyyy');
}
