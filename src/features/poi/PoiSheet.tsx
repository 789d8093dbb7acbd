import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Poi } from '@core/api/schemas';
import { AddToPlanButtons } from '@features/planner/AddToPlanButtons';
import { Sheet } from '@ui/Sheet';

import { PoiDetails } from './PoiDetails';

interface PoiSheetProps {
  poi: Poi;
  onClose: () => void;
}

export function PoiSheet({ poi, onClose }: PoiSheetProps): ReactElement {
  return (
    <Sheet
      title={poi.title}
      onClose={onClose}
      footer={
        <AddToPlanButtons
          waypoint={{ lat: poi.lat, lon: poi.lon, label: poi.title }}
          onAdded={() => {
            onClose();
            router.push('/planner');
          }}
        />
      }
    >
      <PoiDetails key={poi.id} poi={poi} />
    </Sheet>
  );
}
