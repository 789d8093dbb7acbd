import type { GeometryPoint } from '../models/geo';

/**
 * Returns an elevation for every point, or `null` when no point has one. A missing value is
 * interpolated over `alongM`; before the first and after the last known value, that value repeats.
 */
export function interpolateElevations(
  geometry: readonly GeometryPoint[],
  alongM: Float64Array,
): Float64Array | null {
  const elevationsM = new Float64Array(geometry.length);
  let knownIndex = -1;
  let knownM = 0;

  geometry.forEach((point, index) => {
    const elevationM = point[2];
    if (elevationM === undefined) return;
    if (knownIndex < 0) {
      elevationsM.fill(elevationM, 0, index);
    } else if (knownIndex < index - 1) {
      const startM = alongM[knownIndex] ?? 0;
      const spanM = (alongM[index] ?? 0) - startM;
      for (let missingIndex = knownIndex + 1; missingIndex < index; missingIndex++) {
        const fraction = spanM > 0 ? ((alongM[missingIndex] ?? 0) - startM) / spanM : 0;
        elevationsM[missingIndex] = knownM + (elevationM - knownM) * fraction;
      }
    }
    elevationsM[index] = elevationM;
    knownIndex = index;
    knownM = elevationM;
  });

  return knownIndex < 0 ? null : elevationsM.fill(knownM, knownIndex);
}
