import type { ReactElement } from 'react';

import type { Difficulty } from '@core/models/route';
import { useFormatters } from '@features/common/useFormatters';
import { Notice } from '@ui/Notice';

/** Distances are shown to the nearest 10 m, and a short section must not read as 0 m. */
const MIN_SHOWN_DISTANCE_M = 10;

/** One line for each kind of difficult terrain on a route; nothing when it has none. */
export function DifficultyWarning({ difficulty }: { difficulty: Difficulty | null }): ReactElement {
  const { formatDistanceText } = useFormatters();
  const { alpineM, viaFerrataM } = difficulty ?? { alpineM: 0, viaFerrataM: 0 };
  const formatSection = (distanceM: number): string =>
    formatDistanceText(Math.max(distanceM, MIN_SHOWN_DISTANCE_M));

  return (
    <>
      {alpineM > 0 && <Notice text={`${formatSection(alpineM)} of alpine terrain (T4+)`} />}
      {viaFerrataM > 0 && (
        <Notice text={`${formatSection(viaFerrataM)} of via ferrata: needs climbing gear`} />
      )}
    </>
  );
}
