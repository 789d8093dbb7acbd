import type { ReactElement } from 'react';

import { getWaypointLabel, type DraftWaypoint } from '@core/planner/draft';
import { useAppStore } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { ButtonRow } from '@ui/ButtonRow';
import { SecondaryButton } from '@ui/SecondaryButton';
import { Sheet } from '@ui/Sheet';

interface WaypointSheetProps {
  waypoint: DraftWaypoint;
  onClose: () => void;
}

/** Moves or removes one waypoint with buttons, as the alternative to dragging. */
export function WaypointSheet({ waypoint, onClose }: WaypointSheetProps): ReactElement {
  const { draft, moveWaypoint, removeWaypoint } = useAppStore('planner', (state) => state);
  const index = draft.waypoints.indexOf(waypoint);
  const waypointCount = draft.waypoints.length;

  return (
    <Sheet title={getWaypointLabel(waypoint)} onClose={onClose}>
      <AppText
        variant="label"
        aria-live="polite"
      >{`Waypoint ${index + 1} of ${waypointCount}`}</AppText>
      <AppText>Long-press the map to move it.</AppText>
      <ButtonRow>
        <SecondaryButton
          label="Up"
          accessibilityLabel="Move up"
          icon="arrow-up"
          isDisabled={index === 0}
          onPress={() => moveWaypoint(index, index - 1)}
        />
        <SecondaryButton
          label="Down"
          accessibilityLabel="Move down"
          icon="arrow-down"
          isDisabled={index === waypointCount - 1}
          onPress={() => moveWaypoint(index, index + 1)}
        />
      </ButtonRow>
      <SecondaryButton
        label="Remove"
        icon="trash-can-outline"
        onPress={() => removeWaypoint(waypoint.id)}
      />
    </Sheet>
  );
}
