import { createRuler } from '@core/geo/distance';
import type { LatLon } from '@core/models/geo';

import { getEdgeProfile, getForwardArc, type RoutingGraph } from './graph';
import { getArcSpan, type EdgeLocation } from './span';

export interface SnapCandidate extends EdgeLocation {
  distanceM: number;
}

/** Returns the nearest location in each component within `radiusM`, nearest first. */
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
  for (const edge of graph.edgeIndex.search(...ruler.bufferPoint([lon, lat], radiusM))) {
    // A waypoint above a tunnel is meant for the surface.
    if (getEdgeProfile(graph, edge).structure === 'tunnel') continue;
    const component = graph.edgeComponents[edge]!;
    let nearestM = nearestByComponent.get(component)?.distanceM ?? radiusM;
    const { from, to } = getArcSpan(graph, getForwardArc(edge));
    for (let point = from; point < to; point++) {
      const x = getX(point);
      const y = getY(point);
      const deltaX = getX(point + 1) - x;
      const deltaY = getY(point + 1) - y;
      const projection = -(x * deltaX + y * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
      const fraction = Math.min(1, Math.max(0, projection));
      const distanceM = Math.sqrt((x + fraction * deltaX) ** 2 + (y + fraction * deltaY) ** 2);
      if (distanceM < nearestM) {
        nearestM = distanceM;
        nearestByComponent.set(component, { edge, position: point + fraction, distanceM });
      }
    }
  }
  return [...nearestByComponent.values()].sort((a, b) => a.distanceM - b.distanceM);
}

export function hasEdgeNearby(graph: RoutingGraph, { lat, lon }: LatLon, radiusM: number): boolean {
  return graph.edgeIndex.search(...createRuler(lat).bufferPoint([lon, lat], radiusM)).length > 0;
}
