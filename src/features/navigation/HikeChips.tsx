import type { ReactElement } from 'react';

import { useFormatters } from '@features/common/useFormatters';
import { useAppStore, useStores } from '@state/StoresContext';
import { ActionChip } from '@ui/ActionChip';
import { Chip } from '@ui/Chip';

import { describeGps } from './panelText';
import { useNavigationStatus } from './useNavigationStatus';

/** The states of the running hike that need a glance, most urgent first. */
export function HikeChips(): ReactElement {
  const { followWalkingDirection } = useStores().session.getState();
  const formatters = useFormatters();
  const gps = useNavigationStatus((status) => describeGps(status.gps, formatters));
  const offRouteDistance = useNavigationStatus(({ route }) =>
    route?.isOffRoute ? formatters.formatDistanceText(route.offsetM) : null,
  );
  const isWalkingBackwards = useNavigationStatus(({ route }) => route?.isWalkingBackwards);
  const hasWarning = useNavigationStatus(({ sunsetWarning }) => sunsetWarning !== null);
  const isStorageFailing = useAppStore('session', (state) => state.isStorageFailing);
  const isSheetOpen = useAppStore('map', (state) => state.sheet !== null);
  // A good signal is hidden when the sunset banner or a sheet leaves little room for the map.
  const isGpsShown = gps !== null && (gps.isAccent || !(hasWarning || isSheetOpen));

  return (
    <>
      {offRouteDistance !== null && (
        <Chip icon="alert-outline" label={`off route · ${offRouteDistance}`} isAccent />
      )}
      {isWalkingBackwards && offRouteDistance === null && (
        <ActionChip
          icon="swap-horizontal"
          label="Wrong way?"
          actionLabel="Reverse the route"
          onPress={() => void followWalkingDirection()}
        />
      )}
      {isStorageFailing && (
        <Chip icon="content-save-off-outline" label="Storage full, not saving" isAccent />
      )}
      {isGpsShown && <Chip {...gps} />}
    </>
  );
}
