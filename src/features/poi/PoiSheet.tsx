import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Poi } from '@core/api/schemas';
import { AddToPlanButtons } from '@features/planner/AddToPlanButtons';
import { Sheet } from '@ui/Sheet';

import { PoiDetails } from './PoiDetails';

export function PoiSheet({ poi, onClose }: { poi: Poi; onClose: () => void }): ReactElement {
  function openPlanner(): void {
    onClose();
    router.push('/planner');
  }

  return (
    <Sheet title={poi.title} onClose={onClose}>
      <PoiDetails key={poi.id} poi={poi} />
      <AddToPlanButtons
        waypoint={{ lat: poi.lat, lon: poi.lon, label: poi.title }}
        onAdded={openPlanner}
      />
    </Sheet>
  );
}
