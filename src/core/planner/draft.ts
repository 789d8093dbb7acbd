import { z } from 'zod';

import { WAYPOINT_COUNT_RANGE } from '../api/schemas';
import type { LatLon } from '../models/geo';
import { waypointSchema, type Route } from '../models/route';
import { formatCoordinates } from '../search/places';

export const MY_POSITION_LABEL = 'My position';

/** A draft's waypoints are ordered by their index. */
const draftWaypointSchema = waypointSchema.omit({ order: true });
export type DraftWaypoint = z.infer<typeof draftWaypointSchema>;

export const draftSchema = z.object({
  waypoints: z.array(draftWaypointSchema).max(WAYPOINT_COUNT_RANGE.max),
  roundTrip: z.boolean(),
  /** `true` when the last waypoint is the destination, so that a via belongs before it. */
  hasEnd: z.boolean(),
  /** The saved route that saving this draft replaces. */
  routeId: z.string().nullable(),
});
export type Draft = z.infer<typeof draftSchema>;

export type WaypointRole = 'start' | 'via' | 'end';

export const EMPTY_DRAFT: Draft = { waypoints: [], roundTrip: false, hasEnd: false, routeId: null };

export function createDraftFromRoute(route: Route): Draft {
  return {
    waypoints: route.waypoints.map(({ id, lat, lon, label }) => ({ id, lat, lon, label })),
    roundTrip: route.roundTrip,
    hasEnd: true,
    routeId: route.id,
  };
}

function getInsertionIndex({ waypoints, hasEnd }: Draft, role: WaypointRole): number {
  if (role === 'start') return 0;
  return role === 'via' && hasEnd ? waypoints.length - 1 : waypoints.length;
}

/** Without `role`, the first waypoint is the start and each later one is the new end. */
export function insertWaypoint(
  draft: Draft,
  waypoint: DraftWaypoint,
  role: WaypointRole = draft.waypoints.length === 0 ? 'start' : 'end',
): Draft {
  const waypoints = [...draft.waypoints];
  waypoints.splice(getInsertionIndex(draft, role), 0, waypoint);
  return { ...draft, waypoints, hasEnd: draft.hasEnd || role === 'end' };
}

export function removeWaypoint(draft: Draft, id: string): Draft {
  const waypoints = draft.waypoints.filter((waypoint) => waypoint.id !== id);
  const isEndRemoved = draft.waypoints.at(-1)?.id === id;
  return { ...draft, waypoints, hasEnd: draft.hasEnd && (!isEndRemoved || waypoints.length > 1) };
}

/** Returns `draft` itself when an index is out of range. */
export function moveWaypoint(draft: Draft, fromIndex: number, toIndex: number): Draft {
  const waypoint = draft.waypoints[fromIndex];
  if (waypoint === undefined || draft.waypoints[toIndex] === undefined) return draft;
  const waypoints = draft.waypoints.filter((_, index) => index !== fromIndex);
  waypoints.splice(toIndex, 0, waypoint);
  return { ...draft, waypoints, hasEnd: true };
}

/** The waypoint loses its label, which named its previous position. */
export function relocateWaypoint(draft: Draft, id: string, { lat, lon }: LatLon): Draft {
  const waypoints = draft.waypoints.map((item) => (item.id === id ? { id, lat, lon } : item));
  return { ...draft, waypoints };
}

export function isDraftFull(draft: Draft): boolean {
  return draft.waypoints.length >= WAYPOINT_COUNT_RANGE.max;
}

export function canComputeDraft(draft: Draft): boolean {
  return draft.waypoints.length >= WAYPOINT_COUNT_RANGE.min;
}

export function getWaypointLabel(waypoint: DraftWaypoint): string {
  return waypoint.label ?? formatCoordinates(waypoint);
}
