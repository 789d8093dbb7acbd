import type { ReactElement } from 'react';

import type { DraftWaypoint, WaypointRole } from '@core/planner/draft';
import { useAppStore } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { ButtonRow } from '@ui/ButtonRow';
import { SecondaryButton } from '@ui/SecondaryButton';

const ROLE_LABELS: [WaypointRole, string][] = [
  ['start', 'Start'],
  ['via', 'Via'],
  ['end', 'End'],
];

interface AddToPlanButtonsProps {
  waypoint: Omit<DraftWaypoint, 'id'>;
  onAdded: () => void;
}

export function AddToPlanButtons({ waypoint, onAdded }: AddToPlanButtonsProps): ReactElement {
  const addWaypoint = useAppStore('planner', (state) => state.addWaypoint);
  return (
    <>
      <AppText variant="label">Add as</AppText>
      <ButtonRow>
        {ROLE_LABELS.map(([role, label]) => (
          <SecondaryButton
            key={role}
            label={label}
            accessibilityLabel={`Add as ${role}`}
            onPress={() => {
              if (addWaypoint(waypoint, role)) onAdded();
            }}
          />
        ))}
      </ButtonRow>
    </>
  );
}
