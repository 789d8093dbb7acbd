import { least } from 'd3-array';

import { formatDuration } from '../format/time';
import { computeBearingDeg, computeDistanceM } from '../geo/distance';
import type { LatLon } from '../models/geo';
import type { Place } from '../models/place';
import { computeMovingTimeS, type PaceModel } from '../pace/pace';
import { cacheByIdentity } from '../route/cacheByIdentity';
import { findPasses } from '../route/passes';
import { extendSection, measureSection, type RouteProfile } from '../route/profile';

/** A hut stands beside its trail, and the map gives its centre. */
const ON_ROUTE_DISTANCE_M = 75;
/** Within this distance along the route, the hiker is at the hut. */
const AT_HUT_DISTANCE_M = 50;
const MAX_OFF_ROUTE_DISTANCE_M = 10_000;

const COMPASS_DIRECTIONS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
] as const;

export interface RouteHut {
  place: Place;
  direction: 'ahead' | 'back' | 'here';
  /** Moving time back to the route and along it. */
  durationS: number;
}

/** It has no time on purpose: the straight line to it may not be walkable. */
export interface OffRouteHut {
  place: Place;
  straightLineM: number;
  compassDirection: (typeof COMPASS_DIRECTIONS)[number];
}

interface RoutePosition {
  profile: RouteProfile;
  progressM: number;
  /** Distance from the hiker to the route. */
  offsetM: number;
}

interface HutPass {
  place: Place;
  alongM: number;
}

const getHutPasses = cacheByIdentity((profile: RouteProfile) =>
  cacheByIdentity((huts: readonly Place[]): HutPass[] =>
    huts.flatMap((place) =>
      findPasses(profile, place, ON_ROUTE_DISTANCE_M)
        .filter(({ offsetM }) => offsetM <= ON_ROUTE_DISTANCE_M)
        .map(({ alongM }) => ({ place, alongM })),
    ),
  ),
);

/** Returns the hut on the route that is quickest to reach from `progressM`, ahead or behind. */
export function findQuickestRouteHut(
  { profile, progressM, offsetM }: RoutePosition,
  huts: readonly Place[],
  model: PaceModel,
): RouteHut | null {
  const routeHuts = getHutPasses(profile)(huts).map(({ place, alongM }): RouteHut => {
    const way = extendSection(measureSection(profile, progressM, alongM), { gapM: offsetM });
    const durationS = computeMovingTimeS(way, model);
    const isBesideRoute = offsetM <= ON_ROUTE_DISTANCE_M + AT_HUT_DISTANCE_M;
    if (isBesideRoute && Math.abs(alongM - progressM) <= AT_HUT_DISTANCE_M) {
      return { place, durationS, direction: 'here' };
    }
    return { place, durationS, direction: alongM >= progressM ? 'ahead' : 'back' };
  });
  return least(routeHuts, ({ durationS }) => durationS) ?? null;
}

/** Returns the nearest hut that is off the route, if it is nearer than `routeHut`. */
export function findNearerOffRouteHut(
  position: LatLon,
  profile: RouteProfile | null,
  huts: readonly Place[],
  routeHut: RouteHut | null,
): OffRouteHut | null {
  const routeHutPasses = profile ? getHutPasses(profile)(huts) : [];
  const offRouteHuts = huts.filter((hut) => !routeHutPasses.some(({ place }) => place === hut));
  const place = least(offRouteHuts, (hut) => computeDistanceM(position, hut));
  if (!place) return null;

  const straightLineM = computeDistanceM(position, place);
  const routeHutM = routeHut ? computeDistanceM(position, routeHut.place) : Infinity;
  if (straightLineM >= Math.min(routeHutM, MAX_OFF_ROUTE_DISTANCE_M)) return null;
  const directionIndex = Math.round(computeBearingDeg(position, place) / 45);
  return { place, straightLineM, compassDirection: COMPASS_DIRECTIONS[directionIndex] ?? 'north' };
}

/** Returns text such as `20 min back on the route`. */
export function describeRouteHut({ direction, durationS }: RouteHut): string {
  if (direction === 'here') return 'right here on the route';
  return `${formatDuration(Math.max(durationS, 60))} ${direction} on the route`;
}
