import type { Formatters } from '../format/formatters';
import type { LatestStart } from './latestStart';

export interface LatestStartLine {
  text: string;
  isWarning: boolean;
}

/** Returns one line for the route, and a second for the way back when that adds information. */
export function describeLatestStart(
  { toEnd, withReturn }: LatestStart,
  { formatClockTime }: Formatters,
): LatestStartLine[] {
  switch (toEnd.kind) {
    case 'polar-day':
      return [{ text: 'No sunset today, so start at any time', isWarning: false }];
    case 'polar-night':
      return [{ text: 'The sun stays below the horizon today', isWarning: true }];
    case 'too-late':
      return [{ text: 'No longer fits before sunset today', isWarning: true }];
    case 'start-by': {
      const text = `Start by ${formatClockTime(toEnd.atMs)} to finish before sunset`;
      const lines = [{ text, isWarning: false }];
      if (withReturn === null) return lines;
      return [
        ...lines,
        withReturn.kind === 'start-by'
          ? { text: `With the way back, by ${formatClockTime(withReturn.atMs)}`, isWarning: false }
          : { text: 'No daylight for the way back', isWarning: true },
      ];
    }
  }
}
