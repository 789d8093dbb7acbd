import { useCallback, type ReactElement } from 'react';

import type { RouteShape } from '@core/models/route';
import { getRouteProfile } from '@core/route/profile';
import { useFormatters } from '@features/common/useFormatters';
import { useStores } from '@state/StoresContext';
import { ElevationChart } from '@ui/ElevationChart';
import { Notice } from '@ui/Notice';

import { useRouteMarks } from './useRouteMarks';

const CHART_HEIGHT = 64;

export const FLAT_GROUND_NOTE = 'No elevation data: times assume flat ground';

interface RouteProfileChartProps {
  shape: RouteShape;
  selectedM?: number;
}

/** The profile with the hiker and the sunset point. Choosing a point opens the Point sheet. */
export function RouteProfileChart({ shape, selectedM }: RouteProfileChartProps): ReactElement {
  const { map } = useStores();
  const formatters = useFormatters();
  const marks = useRouteMarks();
  const openPointSheet = useCallback(
    (alongM: number) => map.getState().openSheet({ kind: 'point', alongM }),
    [map],
  );

  const profile = getRouteProfile(shape);
  if (profile.elevation === null) {
    return <Notice icon="information-outline" text={FLAT_GROUND_NOTE} isNeutral />;
  }
  return (
    <ElevationChart
      profile={profile}
      height={CHART_HEIGHT}
      formatters={formatters}
      selectedM={selectedM}
      onSelect={openPointSheet}
      {...marks}
    />
  );
}
