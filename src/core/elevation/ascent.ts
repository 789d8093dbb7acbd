/** A change of direction counts only when the elevation then moves by at least this much. */
const HYSTERESIS_M = 8;

export interface CumulativeClimb {
  ascentsM: Float64Array;
  descentsM: Float64Array;
}

/** Returns the first index, the index of each peak and valley, and the last index. */
function findTurningIndices(elevationsM: Float64Array): number[] {
  const turningIndices = [0];
  let direction: 'unknown' | 'up' | 'down' = 'unknown';
  let lowIndex = 0;
  let highIndex = 0;
  let lowM = Infinity;
  let highM = -Infinity;

  elevationsM.forEach((elevationM, index) => {
    if (elevationM < lowM) {
      lowIndex = index;
      lowM = elevationM;
    }
    if (elevationM > highM) {
      highIndex = index;
      highM = elevationM;
    }

    if (direction !== 'up' && elevationM - lowM >= HYSTERESIS_M) {
      if (direction === 'down') turningIndices.push(lowIndex);
      direction = 'up';
      highIndex = index;
      highM = elevationM;
    } else if (direction !== 'down' && highM - elevationM >= HYSTERESIS_M) {
      if (direction === 'up') turningIndices.push(highIndex);
      direction = 'down';
      lowIndex = index;
      lowM = elevationM;
    }
  });
  return [...turningIndices, elevationsM.length - 1];
}

/**
 * Returns the ascent and descent from the first point to each point. Between two turning points
 * only the net change counts, so ascent minus descent equals the net change of the whole series.
 */
export function computeCumulativeClimb(elevationsM: Float64Array): CumulativeClimb {
  const ascentsM = new Float64Array(elevationsM.length);
  const descentsM = new Float64Array(elevationsM.length);
  let levelM = elevationsM[0] ?? 0;
  let ascentM = 0;
  let descentM = 0;
  let index = 0;

  for (const turningIndex of findTurningIndices(elevationsM)) {
    const targetM = elevationsM[turningIndex] ?? levelM;
    for (; index <= turningIndex; index++) {
      const elevationM = elevationsM[index] ?? levelM;
      if (targetM > levelM && elevationM > levelM) {
        const nextLevelM = Math.min(elevationM, targetM);
        ascentM += nextLevelM - levelM;
        levelM = nextLevelM;
      } else if (targetM < levelM && elevationM < levelM) {
        const nextLevelM = Math.max(elevationM, targetM);
        descentM += levelM - nextLevelM;
        levelM = nextLevelM;
      }
      ascentsM[index] = ascentM;
      descentsM[index] = descentM;
    }
  }
  return { ascentsM, descentsM };
}

/** The same hysteresis for a live stream: moves `levelM` only as far as `elevationM` pushes it. */
export function advanceElevationLevel(levelM: number, elevationM: number): number {
  return Math.min(Math.max(levelM, elevationM - HYSTERESIS_M / 2), elevationM + HYSTERESIS_M / 2);
}
