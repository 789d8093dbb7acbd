import { useMemo, type ReactElement } from 'react';

import type { Place } from '@core/models/place';
import { buildPlaceOverlay } from '@core/search/placeOverlay';
import { useServices } from '@services/ServicesContext';

/** Marks the place whose sheet is open. */
export function PlaceOverlay({ place }: { place: Place }): ReactElement {
  const { MapOverlay } = useServices().map;
  const overlay = useMemo(() => buildPlaceOverlay(place), [place]);
  return <MapOverlay {...overlay} />;
}
