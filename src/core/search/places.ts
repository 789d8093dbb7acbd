import type { Feature, Point } from 'geojson';

import type { Formatters } from '../format/formatters';
import { computeDistanceM } from '../geo/distance';
import type { LatLon } from '../models/geo';
import { placePropertiesSchema, type Place, type PlaceKind } from '../models/place';
import { formatDegrees } from '../share/positionMessage';

const KIND_LABELS: Record<PlaceKind, string> = {
  settlement: 'Town or village',
  peak: 'Peak',
  pass: 'Pass',
  hut: 'Hut',
  lake: 'Lake',
  trail: 'Trail',
  via_ferrata: 'Via ferrata',
  other: 'Place',
};

const COORDINATES_ID = 'coordinates';

export function formatCoordinates({ lat, lon }: LatLon): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lon)}`;
}

/** A position without a name: typed coordinates, or a tapped point. */
export function createCoordinatesPlace({ lat, lon }: LatLon): Place {
  const label = formatCoordinates({ lat, lon });
  return { id: COORDINATES_ID, label, kind: 'other', elevationM: null, lat, lon };
}

/** Returns `undefined` when the label is only coordinates. */
export function getPlaceName(place: Place): string | undefined {
  return place.id === COORDINATES_ID ? undefined : place.label;
}

/** Returns the topmost place among the pressed features of the base map. */
export function findPressedPlace(features: Feature[]): Place | null {
  for (const { geometry, properties } of features) {
    const parsed = placePropertiesSchema.safeParse(properties).data;
    if (parsed === undefined || geometry.type !== 'Point') continue;
    const [lon = 0, lat = 0] = geometry.coordinates;
    const { id, kind, name = KIND_LABELS[kind], elevationM = null } = parsed;
    return { id, kind, label: name, elevationM, lat, lon };
  }
  return null;
}

/** Returns the topmost via ferrata or trail name among the pressed lines, placed at the press. */
export function findPressedLinePlace(features: Feature[], { lat, lon }: LatLon): Place | null {
  const pressedPoint: Point = { type: 'Point', coordinates: [lon, lat] };
  return findPressedPlace(features.map((feature) => ({ ...feature, geometry: pressedPoint })));
}

/** Returns `Hut · 2,250 m · 2.4 km away`. The distance is a straight line from `origin`. */
export function describePlace(place: Place, origin: LatLon | null, formatters: Formatters): string {
  const parts = [place.id === COORDINATES_ID ? 'Coordinates' : KIND_LABELS[place.kind]];
  if (place.elevationM !== null) parts.push(formatters.formatLengthText(place.elevationM));
  if (origin !== null) {
    parts.push(`${formatters.formatDistanceText(computeDistanceM(origin, place))}\u00A0away`);
  }
  return parts.join(' · ');
}
