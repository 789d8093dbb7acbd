import { useEffect, useMemo, useState } from 'react';

import type { RouteReply } from '@core/api/schemas';
import { isResultCurrent, type PlanResult } from '@core/planner/planResult';
import { getRouteProfile, type RouteProfile } from '@core/route/profile';
import { useAppStore } from '@state/StoresContext';

interface PlanResultView {
  /** The last computed route, current or not. */
  route: { reply: RouteReply; profile: RouteProfile } | null;
  isCurrent: boolean;
  /** `true` from a computation until the hiker goes back to the waypoints. */
  isShown: boolean;
  /** Computes the route, unless the last result still applies. */
  showResult(): void;
  hideResult(): void;
}

/** Decides whether the planner shows the result or the waypoints. */
export function usePlanResult(): PlanResultView {
  const { draft, result, computeRoute, loadResult } = useAppStore('planner', (state) => state);
  const [hiddenResult, setHiddenResult] = useState<PlanResult | null>(null);
  const isCurrent = result !== null && isResultCurrent(result, draft);
  // Undoing an edit makes the result current again, which must not interrupt the editing.
  if (!isCurrent && hiddenResult !== result) setHiddenResult(result);

  useEffect(() => void loadResult(), [loadResult]);

  const route = useMemo(() => {
    if (result === null) return null;
    const shape = { geometry: result.reply.geometry, segmentStartIndices: [0] };
    return { reply: result.reply, profile: getRouteProfile(shape) };
  }, [result]);

  return {
    route,
    isCurrent,
    isShown: isCurrent && hiddenResult !== result,
    showResult: () => (isCurrent ? setHiddenResult(null) : void computeRoute()),
    hideResult: () => setHiddenResult(result),
  };
}
