import type { RouteShape } from '../models/route';

/** Point `index` becomes point `length - 1 - index`, and the gaps stay between the same points. */
export function reverseShape({ geometry, segmentStartIndices }: RouteShape): RouteShape {
  const laterStartIndices = segmentStartIndices.slice(1).map((index) => geometry.length - index);
  return {
    geometry: [...geometry].reverse(),
    segmentStartIndices: [0, ...laterStartIndices.reverse()],
  };
}
