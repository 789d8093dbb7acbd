import { createRuler } from '@core/geo/distance';
import type { LatLon } from '@core/models/geo';

import { findEdgesInBbox } from './edgeIndex';
import { getEdgeProfile, getForwardArc, type RoutingGraph } from './graph';
import { getArcSpan, type EdgeLocation } from './span';
import { ALPINE_SAC_GRADE } from './wayProfile';

/** An alpine trail must be this much nearer than an easier one, as both often meet on a summit. */
const ALPINE_MARGIN_M = 10;

export interface SnapCandidate extends EdgeLocation {
  distanceM: number;
  /** `distanceM`, plus the margin of an alpine trail. */
  scoreM: number;
}

/** Returns the location with the lowest `scoreM` in each component within `radiusM`, nearest first. */
export function findSnapCandidates(
  graph: RoutingGraph,
  { lat, lon }: LatLon,
  radiusM: number,
): SnapCandidate[] {
  const ruler = createRuler(lat);
  const metersPerLonDegree = ruler.distance([0, lat], [1, lat]);
  const metersPerLatDegree = ruler.distance([lon, 0], [lon, 1]);
  const getX = (point: number): number => (graph.lons[point]! - lon) * metersPerLonDegree;
  const getY = (point: number): number => (graph.lats[point]! - lat) * metersPerLatDegree;

  const nearestByComponent = new Map<number, SnapCandidate>();
  for (const edge of findEdgesInBbox(graph, ruler.bufferPoint([lon, lat], radiusM))) {
    const { structure, sacGrade } = getEdgeProfile(graph, edge);
    // A waypoint above a tunnel is meant for the surface.
    if (structure === 'tunnel') continue;
    const marginM = sacGrade >= ALPINE_SAC_GRADE ? ALPINE_MARGIN_M : 0;
    const component = graph.edgeComponents[edge]!;
    let bestScoreM = nearestByComponent.get(component)?.scoreM ?? Infinity;
    const { from, to } = getArcSpan(graph, getForwardArc(edge));
    for (let point = from; point < to; point++) {
      const x = getX(point);
      const y = getY(point);
      const deltaX = getX(point + 1) - x;
      const deltaY = getY(point + 1) - y;
      const projection = -(x * deltaX + y * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
      const fraction = Math.min(1, Math.max(0, projection));
      const distanceM = Math.sqrt((x + fraction * deltaX) ** 2 + (y + fraction * deltaY) ** 2);
      const scoreM = distanceM + marginM;
      if (distanceM < radiusM && scoreM < bestScoreM) {
        bestScoreM = scoreM;
        nearestByComponent.set(component, { edge, position: point + fraction, distanceM, scoreM });
      }
    }
  }
  return [...nearestByComponent.values()].sort((a, b) => a.distanceM - b.distanceM);
}

export function hasEdgeNearby(graph: RoutingGraph, { lat, lon }: LatLon, radiusM: number): boolean {
  return findEdgesInBbox(graph, createRuler(lat).bufferPoint([lon, lat], radiusM)).length > 0;
}
