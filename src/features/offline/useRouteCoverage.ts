import { useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';

import type { RouteSummary } from '@core/models/route';
import { listDoneAreasIn } from '@core/offline/areaFeatures';
import {
  computeRouteCoverage,
  getCoverageFromBbox,
  type RouteCoverage,
} from '@core/offline/routeCoverage';
import type { OfflineState } from '@state/offline/offlineStore';
import { useAppStore, useStores } from '@state/StoresContext';

/**
 * Returns how much of the route's map is stored, or `null` until that is known. The geometry is
 * read only when the route's bbox crosses the edge of an area.
 */
export function useRouteCoverage(summary: RouteSummary): RouteCoverage | null {
  const { routes } = useStores();
  const verification = useAppStore('offline', (state) => state.verification);
  const areas = useAppStore(
    'offline',
    useShallow((state: OfflineState) => listDoneAreasIn(summary.bbox, state.areas)),
  );
  const coverageFromBbox = getCoverageFromBbox(summary.bbox, areas);

  const { data: coverageFromGeometry = null } = useQuery({
    queryKey: ['route-coverage', summary.id, summary.updatedAt, areas.map((area) => area.id)],
    queryFn: async () => {
      const route = await routes.getState().loadRoute(summary.id);
      return route && computeRouteCoverage(route, areas);
    },
    enabled: verification === 'passed' && coverageFromBbox === null,
    staleTime: Infinity,
  });

  return verification === 'passed' ? (coverageFromBbox ?? coverageFromGeometry) : null;
}
