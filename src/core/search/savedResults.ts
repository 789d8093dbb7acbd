import type { Place } from '../models/place';
import type { RouteSummary, Waypoint } from '../models/route';
import { cacheByIdentity } from '../route/cacheByIdentity';
import { createQueryMatcher, foldLabel } from './textMatch';

const MAX_SAVED_RESULT_COUNT = 20;

export type SearchResult =
  | { type: 'place'; place: Place }
  | { type: 'waypoint'; place: Place; routeName: string }
  | { type: 'route'; route: RouteSummary };

interface SavedData {
  routes: RouteSummary[];
  waypoints: (Waypoint & { routeName: string })[];
}

// Each keystroke compares every label, and folding takes most of the time of a comparison.
const getFoldedName = cacheByIdentity(({ name }: RouteSummary) => foldLabel(name));
const getFoldedLabel = cacheByIdentity(({ label = '' }: Waypoint) => foldLabel(label));

function getPlaceKey({ label, lat, lon }: Place): string {
  return `${label} ${lat.toFixed(4)} ${lon.toFixed(4)}`;
}

/** Searches routes and waypoints. It omits a waypoint that repeats another or a `listedPlaces` item. */
export function searchSavedData(
  query: string,
  { routes, waypoints }: SavedData,
  listedPlaces: Place[],
): SearchResult[] {
  const isMatch = createQueryMatcher(query);
  const routeResults = routes
    .filter((route) => isMatch(getFoldedName(route)))
    .slice(0, MAX_SAVED_RESULT_COUNT)
    .map((route): SearchResult => ({ type: 'route', route }));

  const listedKeys = new Set(listedPlaces.map(getPlaceKey));
  const waypointResults: SearchResult[] = [];
  for (const waypoint of waypoints) {
    if (waypointResults.length === MAX_SAVED_RESULT_COUNT) break;
    if (!isMatch(getFoldedLabel(waypoint))) continue;
    const { id, label = '', lat, lon, routeName } = waypoint;
    const place: Place = { id, label, lat, lon, kind: 'other', elevationM: null };
    if (listedKeys.has(getPlaceKey(place))) continue;
    listedKeys.add(getPlaceKey(place));
    waypointResults.push({ type: 'waypoint', place, routeName });
  }
  return [...routeResults, ...waypointResults];
}
