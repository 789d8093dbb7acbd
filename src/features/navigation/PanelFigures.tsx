import type { ReactElement } from 'react';

import { formatDuration } from '@core/format/time';
import { useFormatters } from '@features/common/useFormatters';
import { AppText } from '@ui/AppText';
import { FigureRow, UNKNOWN_QUANTITY, type Figure } from '@ui/FigureRow';

import { useNavigationStatus } from './useNavigationStatus';

export function WithBreaksLine(): ReactElement | null {
  const { formatClockTime } = useFormatters();
  const forecast = useNavigationStatus(({ route }) =>
    route === null || route.etaKind === 'arrived'
      ? null
      : {
          time: formatClockTime(route.arrivalWithBreaksMs),
          isSameAsEta: formatClockTime(route.arrivalWithBreaksMs) === formatClockTime(route.etaMs),
          isAfterSunset: route.isArrivalWithBreaksAfterSunset,
        },
  );
  if (forecast === null) return null;
  const { time, isSameAsEta, isAfterSunset } = forecast;
  return (
    <AppText
      isAccent={isAfterSunset}
      aria-label={`With breaks about ${time}${isAfterSunset ? ', after sunset' : ''}`}
    >
      With breaks about{' '}
      <AppText variant="label" isAccent={isAfterSunset}>
        {isSameAsEta ? 'the same' : time}
      </AppText>
    </AppText>
  );
}

export function PanelFigures(): ReactElement {
  const { formatDistance, formatLength, formatSpeed } = useFormatters();
  const progress = useNavigationStatus(({ route, movingTimeS }): Figure =>
    route
      ? { label: 'Left', ...formatDistance(route.remainingM) }
      : { label: 'Moving', value: formatDuration(movingTimeS), unit: '' },
  );
  const elevation = useNavigationStatus(({ elevationM }) =>
    elevationM === null ? null : formatLength(elevationM),
  );
  const pace = useNavigationStatus(({ speedKmh }) =>
    speedKmh === null ? null : formatSpeed(speedKmh),
  );
  return (
    <FigureRow
      figures={[
        progress ?? { label: 'Left', ...UNKNOWN_QUANTITY },
        { label: 'Elevation', ...(elevation ?? UNKNOWN_QUANTITY) },
        { label: 'Pace', ...(pace ?? UNKNOWN_QUANTITY) },
      ]}
    />
  );
}
