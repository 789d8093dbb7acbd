import type { Formatters } from '../format/formatters';
import type { LatestStart } from './latestStart';

export function describeLatestStart(
  { toEnd, withReturn }: LatestStart,
  { formatClockTime }: Formatters,
): { text: string; isWarning: boolean } {
  switch (toEnd.kind) {
    case 'polar-day':
      return { text: 'No sunset today, so start at any time', isWarning: false };
    case 'polar-night':
      return { text: 'The sun stays below the horizon today', isWarning: true };
    case 'too-late':
      return { text: 'No longer fits before sunset today', isWarning: true };
    case 'start-by': {
      const text = `Start by ${formatClockTime(toEnd.atMs)} to finish before sunset`;
      if (withReturn === null) return { text, isWarning: false };
      if (withReturn.kind !== 'start-by') {
        return { text: `${text}. The way back no longer fits today.`, isWarning: true };
      }
      const returnTime = formatClockTime(withReturn.atMs);
      return { text: `${text}, or by ${returnTime} with the way back`, isWarning: false };
    }
  }
}
