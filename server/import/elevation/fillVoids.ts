/** Row-major elevations in meters. `NaN` marks a void. */
export interface ElevationGrid {
  width: number;
  height: number;
  values: Float32Array;
}

/** Calls `visit` for each void of a row or column that has a value on both sides. */
function interpolateLine(
  values: Float32Array,
  line: { start: number; stride: number; length: number },
  visit: (index: number, elevationM: number, gapLength: number) => void,
): void {
  let previousOffset = 0;
  let previousM = NaN;
  for (let offset = 0; offset < line.length; offset += 1) {
    const elevationM = values[line.start + offset * line.stride] ?? NaN;
    if (Number.isNaN(elevationM)) {
      continue;
    }
    const gapLength = offset - previousOffset;
    for (let step = 1; step < gapLength && !Number.isNaN(previousM); step += 1) {
      const index = line.start + (previousOffset + step) * line.stride;
      visit(index, previousM + ((elevationM - previousM) * step) / gapLength, gapLength);
    }
    previousOffset = offset;
    previousM = elevationM;
  }
}

/**
 * Fills voids in place by linear interpolation along their row and column, favoring the shorter
 * gap. A void that neither encloses, such as the margin of a clipped raster, stays `NaN`.
 */
export function fillVoids({ width, height, values }: ElevationGrid): void {
  if (!values.includes(NaN)) {
    return;
  }
  const weightedSums = new Float32Array(values.length);
  const weights = new Float32Array(values.length);
  const addEstimate = (index: number, elevationM: number, gapLength: number): void => {
    const weight = 1 / gapLength ** 2;
    weightedSums[index] = (weightedSums[index] ?? 0) + elevationM * weight;
    weights[index] = (weights[index] ?? 0) + weight;
  };
  for (let row = 0; row < height; row += 1) {
    interpolateLine(values, { start: row * width, stride: 1, length: width }, addEstimate);
  }
  for (let column = 0; column < width; column += 1) {
    interpolateLine(values, { start: column, stride: width, length: height }, addEstimate);
  }
  weights.forEach((weight, index) => {
    if (weight > 0) {
      values[index] = (weightedSums[index] ?? 0) / weight;
    }
  });
}
