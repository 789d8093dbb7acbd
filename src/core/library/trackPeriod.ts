import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import type { Formatters } from '../format/formatters';
import { formatDate } from '../format/time';
import type { SessionRecord } from '../models/session';

type Period = Pick<SessionRecord, 'startedAt' | 'endedAt'>;

function getBoundsMs({ startedAt, endedAt }: Period): [startMs: number, endMs: number] {
  return [Date.parse(startedAt), Date.parse(endedAt ?? startedAt)];
}

export function getDurationS(period: Period): number {
  const [startMs, endMs] = getBoundsMs(period);
  return Math.max(0, endMs - startMs) / 1000;
}

/** Returns `Sat 12 Sep · 08:10 to 16:02`, with the date of the end when it differs. */
export function describeTrackPeriod(
  period: Period,
  nowMs: number,
  { formatClockTime }: Formatters,
): string {
  const [startMs, endMs] = getBoundsMs(period);
  const formatDateTime = (timeMs: number): string =>
    `${format(timeMs, 'EEE')} ${formatDate(timeMs, nowMs)} · ${formatClockTime(timeMs)}`;
  const end = isSameDay(startMs, endMs) ? formatClockTime(endMs) : formatDateTime(endMs);
  return `${formatDateTime(startMs)} to ${end}`;
}
