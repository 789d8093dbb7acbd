import type { Place } from '../models/place';
import type { RouteSummary, Waypoint } from '../models/route';
import { matchesQuery } from './textMatch';

const MAX_SAVED_RESULT_COUNT = 20;

export type SearchResult =
  | { type: 'place'; place: Place }
  | { type: 'waypoint'; place: Place; routeName: string }
  | { type: 'route'; route: RouteSummary };

interface SavedData {
  routes: RouteSummary[];
  waypoints: (Waypoint & { routeName: string })[];
}

function getPlaceKey({ label, lat, lon }: Place): string {
  return `${label} ${lat.toFixed(4)} ${lon.toFixed(4)}`;
}

/** Searches routes and waypoints. It omits a waypoint that repeats another or a `listedPlaces` item. */
export function searchSavedData(
  query: string,
  { routes, waypoints }: SavedData,
  listedPlaces: Place[],
): SearchResult[] {
  const routeResults = routes
    .filter((route) => matchesQuery(route.name, query))
    .slice(0, MAX_SAVED_RESULT_COUNT)
    .map((route): SearchResult => ({ type: 'route', route }));

  const listedKeys = new Set(listedPlaces.map(getPlaceKey));
  const waypointResults: SearchResult[] = [];
  for (const { id, label = '', lat, lon, routeName } of waypoints) {
    if (waypointResults.length === MAX_SAVED_RESULT_COUNT) break;
    if (!matchesQuery(label, query)) continue;
    const place: Place = { id, label, lat, lon, kind: 'other', elevationM: null };
    if (listedKeys.has(getPlaceKey(place))) continue;
    listedKeys.add(getPlaceKey(place));
    waypointResults.push({ type: 'waypoint', place, routeName });
  }
  return [...routeResults, ...waypointResults];
}
