import type { AreaFeatures } from '../api/schemas';
import { containsPosition, intersectBboxes } from '../geo/bbox';
import type { Bbox } from '../models/geo';
import type { Place } from '../models/place';
import type { OfflineArea } from './area';

type AreaFeature = AreaFeatures['features'][number];

/** A trail can consist of several lines with one `id`, so the key includes both of its ends. */
function getFeatureKey({ properties, geometry }: AreaFeature): string {
  if (geometry.type === 'Point') return properties.id;
  return [properties.id, geometry.coordinates[0], geometry.coordinates.at(-1)].join(' ');
}

export function listDoneAreasIn(bbox: Bbox, areas: readonly OfflineArea[]): OfflineArea[] {
  return areas.filter((area) => area.state === 'done' && intersectBboxes(area.bbox, bbox) !== null);
}

/** Joins the features of overlapping areas, without duplicates. */
export function mergeAreaFeatures(collections: readonly AreaFeatures[]): AreaFeatures {
  const features = collections.flatMap((collection) => collection.features);
  const featuresByKey = new Map(features.map((feature) => [getFeatureKey(feature), feature]));
  return { type: 'FeatureCollection', features: [...featuresByKey.values()] };
}

export function listHuts({ features }: AreaFeatures, bbox: Bbox): Place[] {
  return features.flatMap(({ properties, geometry }) => {
    if (properties.kind !== 'hut' || geometry.type !== 'Point') return [];
    const [lon, lat] = geometry.coordinates;
    if (!containsPosition(bbox, { lat, lon })) return [];
    const { id, name = 'Mountain hut', elevationM = null } = properties;
    return { id, kind: 'hut', label: name, lat, lon, elevationM };
  });
}
