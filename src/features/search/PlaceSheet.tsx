import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import type { Place } from '@core/models/place';
import { findPoiOfPlace } from '@core/poi/poiCache';
import { describePlace, getPlaceName } from '@core/search/places';
import { useFormatters } from '@features/common/useFormatters';
import { AddToPlanButtons } from '@features/planner/AddToPlanButtons';
import { PoiDetails } from '@features/poi/PoiDetails';
import { useAppStore } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { Sheet } from '@ui/Sheet';

interface PlaceSheetProps {
  place: Place;
  onClose: () => void;
  /** Called after the place has been added and the sheet closed. It opens the planner by default. */
  onAdded?: () => void;
}

function openPlanner(): void {
  router.push('/planner');
}

/** A search result or a feature of the map, with the offer to add it to the plan. */
export function PlaceSheet({
  place,
  onClose,
  onAdded = openPlanner,
}: PlaceSheetProps): ReactElement {
  const formatters = useFormatters();
  const description = useAppStore('position', ({ fix }) => describePlace(place, fix, formatters));
  const showPoi = useAppStore('settings', (state) => state.settings.showPoi);
  const pois = useAppStore('poi', (state) => state.pois);
  const poi = useMemo(() => (showPoi ? findPoiOfPlace(pois, place) : null), [showPoi, pois, place]);

  return (
    <Sheet
      title={place.label}
      onClose={onClose}
      footer={
        <AddToPlanButtons
          waypoint={{ lat: place.lat, lon: place.lon, label: getPlaceName(place) }}
          onAdded={() => {
            onClose();
            onAdded();
          }}
        />
      }
    >
      <AppText>{description}</AppText>
      {poi && <PoiDetails key={poi.id} poi={poi} />}
    </Sheet>
  );
}
