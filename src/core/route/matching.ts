import { least, min } from 'd3-array';

import { computeDistanceM } from '../geo/distance';
import type { LatLon } from '../models/geo';
import { findPasses, type Pass } from './passes';
import type { RouteProfile } from './profile';

export const OFF_ROUTE_DISTANCE_M = 50;

/** Hypotheses advance only after this displacement, so their costs ignore the fix rate. */
const ANCHOR_SPACING_M = 10;
const MAX_HYPOTHESIS_COUNT = 8;
/** Progress may exceed the displacement by this factor at no cost, because trails bend. */
const BEND_FACTOR = 1.5;
/** The evidence, in metres, that moves the match to a distant pass. */
const JUMP_COST_M = 200;
/** Offsets that differ by less than this are within the error of GPS and of the route's line. */
const OFFSET_NOISE_M = 15;
/** Breaks ties in favour of the nearer pass. It is not accumulated. */
const OFFSET_TIE_WEIGHT = 0.5;

/** A possible position along the route, and how poorly it explains the fixes so far. */
export interface Hypothesis {
  alongM: number;
  costM: number;
}

/** The memory of the matcher: the hypotheses that held at `anchor`. */
export interface MatchMemory {
  /** `null` when the hypotheses were not derived from a position. */
  anchor: LatLon | null;
  hypotheses: Hypothesis[];
}

export interface RouteMatch {
  alongM: number;
  /** Distance to the nearest point of the route. */
  offsetM: number;
  memory: MatchMemory;
}

export function createMatchMemory(alongM: number): MatchMemory {
  return { anchor: null, hypotheses: [{ alongM, costM: 0 }] };
}

/** Walking backwards and skipping ahead both cost their length, up to the cost of a jump. */
function computeTransitionCostM(advanceM: number, displacementM: number, lengthM: number): number {
  const skippedM = Math.max(0, Math.abs(advanceM) - displacementM * BEND_FACTOR);
  const backwardM = Math.min(Math.max(0, -advanceM), displacementM);
  // A longer jump costs slightly more, so a hiker who joins an out-and-back is on the way out.
  const jumpCostM = JUMP_COST_M * (1 + Math.abs(advanceM) / Math.max(lengthM, 1) / 4);
  return Math.min(skippedM, jumpCostM) + backwardM;
}

/**
 * Matches a position to the route with an online Viterbi search. Each pass near the position is a
 * hypothesis, and the one that is cheapest to reach from the earlier hypotheses is the match.
 */
export function matchRoutePosition(
  profile: RouteProfile,
  memory: MatchMemory,
  position: LatLon,
): RouteMatch {
  const passes = findPasses(profile, position, OFF_ROUTE_DISTANCE_M);
  const nearestM = min(passes, ({ offsetM }) => offsetM) ?? 0;
  const displacementM = memory.anchor ? computeDistanceM(memory.anchor, position) : 0;

  function computeCostM({ alongM, offsetM }: Pass): number {
    const transitionCostM = min(
      memory.hypotheses,
      (from) =>
        from.costM + computeTransitionCostM(alongM - from.alongM, displacementM, profile.lengthM),
    );
    const excessOffsetM = Math.max(0, offsetM - nearestM - OFFSET_NOISE_M);
    return (transitionCostM ?? 0) + excessOffsetM;
  }

  const candidates = passes
    .map((pass) => ({ ...pass, costM: computeCostM(pass) }))
    .sort((first, second) => first.costM - second.costM)
    .slice(0, MAX_HYPOTHESIS_COUNT);
  const best = least(candidates, ({ costM, offsetM }) => costM + offsetM * OFFSET_TIE_WEIGHT);
  const match = { alongM: best?.alongM ?? 0, offsetM: nearestM };
  if (memory.anchor && displacementM < ANCHOR_SPACING_M) return { ...match, memory };

  const lowestCostM = candidates[0]?.costM ?? 0;
  const hypotheses = candidates.map(({ alongM, costM }) => ({
    alongM,
    costM: costM - lowestCostM,
  }));
  return { ...match, memory: { anchor: { lat: position.lat, lon: position.lon }, hypotheses } };
}
