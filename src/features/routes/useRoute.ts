import { useEffect, useState } from 'react';

import type { Route, RouteSummary } from '@core/models/route';
import { useStores } from '@state/StoresContext';

/** Loads the geometry of `summary`, and again when it changes. */
export function useRoute(summary: RouteSummary): Route | 'loading' | 'unreadable' {
  const { routes } = useStores();
  const [result, setResult] = useState<Route | 'loading' | 'unreadable'>('loading');

  useEffect(() => {
    // The store answers in the order of the calls, so an earlier result cannot replace a later one.
    void routes
      .getState()
      .loadRoute(summary.id)
      .then((route) => setResult(route ?? 'unreadable'));
  }, [routes, summary]);

  return result;
}
