import { z } from 'zod';

import { routeReplySchema, routeRequestSchema, type RouteRequest } from '../api/schemas';
import type { RoutePlan } from '../library/buildRoute';
import { normalizeName } from '../library/routeName';
import type { Route } from '../models/route';
import { createDraftFromRoute, MY_POSITION_LABEL, type Draft } from './draft';

/** A computed route, with the request that it answers. */
export const planResultSchema = z.object({ request: routeRequestSchema, reply: routeReplySchema });
export type PlanResult = z.infer<typeof planResultSchema>;

export function buildRouteRequest({ waypoints, roundTrip }: Draft): RouteRequest {
  return { waypoints: waypoints.map(({ lat, lon }) => ({ lat, lon })), roundTrip };
}

/** Returns `false` once an edit has changed what the server would be asked. */
export function isResultCurrent({ request }: PlanResult, draft: Draft): boolean {
  return (
    request.roundTrip === draft.roundTrip &&
    request.waypoints.length === draft.waypoints.length &&
    request.waypoints.every(({ lat, lon }, index) => {
      const waypoint = draft.waypoints[index];
      return waypoint?.lat === lat && waypoint.lon === lon;
    })
  );
}

/** Returns `null` for a route that the server did not compute. */
export function createResultFromRoute(route: Route): PlanResult | null {
  const request = buildRouteRequest(createDraftFromRoute(route));
  return planResultSchema.safeParse({ request, reply: route }).data ?? null;
}

export function buildRoutePlan(name: string, draft: Draft, { reply }: PlanResult): RoutePlan {
  const waypoints = draft.waypoints.map((waypoint, order) => ({ ...waypoint, order }));
  return { name, waypoints, roundTrip: draft.roundTrip, reply };
}

function describeDraft({ waypoints, roundTrip }: Draft): string {
  const labels = waypoints.map(({ label }) => (label === MY_POSITION_LABEL ? undefined : label));
  const [startLabel, endLabel] = [labels[0], labels.at(-1)];
  if (roundTrip) return `${endLabel ?? startLabel ?? 'Planned'} round trip`;
  if (endLabel) return startLabel ? `${startLabel} to ${endLabel}` : endLabel;
  return startLabel ? `Route from ${startLabel}` : '';
}

/** Returns a valid route name, from the labels of the first and the last waypoint. */
export function suggestRouteName(draft: Draft): string {
  return normalizeName(describeDraft(draft)) ?? 'Planned route';
}
