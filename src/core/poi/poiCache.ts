import { z } from 'zod';

import { poiSchema, type Poi } from '../api/schemas';
import { clampBbox } from '../geo/bbox';
import { computeDistanceM } from '../geo/distance';
import type { Bbox } from '../models/geo';
import type { Place } from '../models/place';
import { matchesQuery } from '../search/textMatch';

export const MAX_CACHED_POI_COUNT = 1000;

const REQUEST_GRID_CELLS_PER_DEG = 50;
const SAME_PLACE_RADIUS_M = 200;

export const cachedPoiSchema = poiSchema.extend({ fetchedAt: z.iso.datetime() });
export type CachedPoi = z.infer<typeof cachedPoiSchema>;

/** The cache is ordered from the most recently fetched, and the entries at its end are evicted. */
export function mergeIntoCache(cache: CachedPoi[], pois: Poi[], fetchedAt: string): CachedPoi[] {
  const fetchedIds = new Set(pois.map(({ id }) => id));
  return [
    ...pois.map((poi) => ({ ...poi, fetchedAt })),
    ...cache.filter(({ id }) => !fetchedIds.has(id)),
  ].slice(0, MAX_CACHED_POI_COUNT);
}

/** Expands `bbox` to a grid of about 2 km, so that a short pan repeats the previous request. */
export function snapRequestBbox([west, south, east, north]: Bbox): Bbox {
  const snap = (angleDeg: number, round: (value: number) => number): number =>
    round(angleDeg * REQUEST_GRID_CELLS_PER_DEG) / REQUEST_GRID_CELLS_PER_DEG;
  return clampBbox([
    snap(west, Math.floor),
    snap(south, Math.floor),
    snap(east, Math.ceil),
    snap(north, Math.ceil),
  ]);
}

/** Returns the encyclopedia entry of `place`. On the map, the place's own pin hides that entry's. */
export function findPoiOfPlace(pois: Poi[], place: Place): Poi | null {
  const isSamePlace = (poi: Poi): boolean =>
    computeDistanceM(poi, place) <= SAME_PLACE_RADIUS_M &&
    (matchesQuery(place.label, poi.title) || matchesQuery(poi.title, place.label));
  return pois.find(isSamePlace) ?? null;
}

/** Returns `null` for a link that is not HTTPS: another scheme could start any app. */
export function getArticleUrl({ articleUrl }: Poi): string | null {
  return articleUrl !== null && /^https:\/\/\S+$/i.test(articleUrl) ? articleUrl : null;
}
