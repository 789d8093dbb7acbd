import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { MAX_SEARCH_QUERY_LENGTH } from '@core/api/schemas';
import { truncateText } from '@core/library/routeName';
import type { LatLon } from '@core/models/geo';
import { parseCoordinates } from '@core/search/coordinates';
import { createCoordinatesPlace } from '@core/search/places';
import { searchSavedData, type SearchResult } from '@core/search/savedResults';
import { OFFLINE_ERROR, useRemoteQuery } from '@features/common/useRemoteQuery';
import { useIsOnline } from '@features/common/useSystemFlags';
import { useServices } from '@services/ServicesContext';
import type { Stores } from '@state/createStores';
import { useAppStore, useStores } from '@state/StoresContext';

const DEBOUNCE_MS = 200;
const STALE_TIME_MS = 60_000;

interface SearchResults {
  results: SearchResult[];
  /** `results` can belong to an earlier query until the server has replied. */
  isLoading: boolean;
  /** Why the server's places are missing from `results`. */
  error: Error | null;
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

/** The server ranks by distance from here. It is rounded to about 1 km, which is all that needs. */
function getRankingOrigin({ map, position }: Stores): LatLon | null {
  const origin = map.getState().lastCamera?.center ?? position.getState().fix;
  return origin && { lat: Number(origin.lat.toFixed(2)), lon: Number(origin.lon.toFixed(2)) };
}

/** Lists the server's places, then saved routes and waypoints. Coordinates need no server. */
export function useSearchResults(query: string, includesRoutes: boolean): SearchResults {
  const { remoteApi } = useServices();
  const stores = useStores();
  const isOnline = useIsOnline();
  const [origin] = useState(() => getRankingOrigin(stores));
  const coordinates = useMemo(() => parseCoordinates(query), [query]);
  const remoteQuery = coordinates === null ? truncateText(query, MAX_SEARCH_QUERY_LENGTH) : '';
  const debouncedQuery = useDebouncedText(remoteQuery);

  // Each reply is stored under its own query, so a late one cannot replace a newer one.
  const reply = useRemoteQuery({
    queryKey: ['search', debouncedQuery, origin],
    queryFn: ({ signal }) =>
      debouncedQuery === '' ? [] : remoteApi.search(debouncedQuery, origin, signal),
    enabled: isOnline,
    staleTime: STALE_TIME_MS,
    placeholderData: keepPreviousData,
  });

  const routes = useAppStore('routes', (state) => state.summaries);
  const { data: waypoints = [] } = useQuery({
    queryKey: ['savedWaypoints'],
    queryFn: () => stores.routes.getState().loadSavedWaypoints(),
    gcTime: 0,
  });

  if (coordinates !== null) {
    const place = createCoordinatesPlace(coordinates);
    return { results: [{ type: 'place', place }], isLoading: false, error: null };
  }
  if (query === '') return { results: [], isLoading: false, error: null };

  const places = isOnline ? (reply.data ?? []) : [];
  const savedData = { routes: includesRoutes ? routes : [], waypoints };
  return {
    results: [
      ...places.map((place): SearchResult => ({ type: 'place', place })),
      ...searchSavedData(query, savedData, places),
    ],
    isLoading: isOnline && (reply.isFetching || debouncedQuery !== remoteQuery),
    error: isOnline ? reply.error : OFFLINE_ERROR,
  };
}
