import { useState, type ReactElement } from 'react';

import { formatDuration } from '@core/format/time';
import type { Route } from '@core/models/route';
import { computeEstimateS } from '@core/pace/estimate';
import { computeGeometryStats, getRouteProfile } from '@core/route/profile';
import { LatestStartText } from '@features/common/LatestStartText';
import { useFormatters } from '@features/common/useFormatters';
import { FLAT_GROUND_NOTE } from '@features/navigation/RouteProfileChart';
import { RouteOfflineStatus } from '@features/offline/RouteOfflineStatus';
import { DifficultyWarning } from '@features/planner/DifficultyWarning';
import { useAppStore, useStores } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { IconButton } from '@ui/IconButton';
import { Notice } from '@ui/Notice';
import { Sheet } from '@ui/Sheet';

import { StartButtons } from './StartButtons';

function RouteFigures({ route }: { route: Route }): ReactElement {
  const { formatDistanceText, formatLengthText } = useFormatters();
  const baseSpeedKmh = useAppStore('settings', (state) => state.settings.baseSpeedKmh);
  const stats = computeGeometryStats(route);
  const figures = [
    formatDistanceText(stats.distanceM),
    `↑${stats.ascentM === null ? '\u00A0unknown' : formatLengthText(stats.ascentM)}`,
    formatDuration(computeEstimateS(stats, baseSpeedKmh)),
  ];
  return (
    <AppText variant="label" isAccent>
      {figures.join('\u00A0· ')}
      <AppText>{'\u00A0estimate'}</AppText>
    </AppText>
  );
}

/** Facts about the geometry that make the figures or the line less reliable. */
function RouteNotes({ route }: { route: Route }): ReactElement {
  const { formatDistanceText } = useFormatters();
  const { gapM, ascentM } = computeGeometryStats(route);
  const gapCount = route.segmentStartIndices.length - 1;
  const gapText = gapCount === 1 ? 'a gap of' : `${gapCount} gaps, together`;
  return (
    <>
      {route.isJoinedWaypoints && (
        <Notice text="Waypoints joined by straight lines, not by trails" />
      )}
      {gapCount > 0 && (
        <Notice text={`Has ${gapText} ${formatDistanceText(gapM)}, counted in the times`} />
      )}
      {ascentM === null && <Notice text={FLAT_GROUND_NOTE} />}
    </>
  );
}

/** The selected route before Start. A swipe down hides all but its figures and warnings. */
export function RouteSheet({ route }: { route: Route }): ReactElement {
  const { clearRoute, openSheet } = useStores().map.getState();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const isLine = route.geometry.length > 1;

  return (
    <Sheet
      title={route.name}
      titleAction={
        isLine && (
          <IconButton
            icon="chart-line"
            label="Show profile and times"
            isPlain
            onPress={() => openSheet({ kind: 'point', alongM: getRouteProfile(route).lengthM })}
          />
        )
      }
      onClose={clearRoute}
      onSwipe={(direction) => setIsCollapsed(direction === 'down')}
      footer={<StartButtons route={route} />}
    >
      {isLine ? (
        <RouteFigures route={route} />
      ) : (
        <AppText>A single point, with no line to follow.</AppText>
      )}
      <DifficultyWarning difficulty={route.difficulty} />
      {!isCollapsed && <RouteOfflineStatus route={route} />}
      {isLine && !isCollapsed && <LatestStartText shape={route} />}
      {isLine && <RouteNotes route={route} />}
    </Sheet>
  );
}
