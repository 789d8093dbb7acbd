/** A larger change is a turn, not sensor noise, and is not smoothed. */
const MAX_NOISE_DEG = 15;
const SMOOTHING_WEIGHT = 0.3;
/** Each reported heading redraws the map. */
const MIN_REPORTED_CHANGE_DEG = 3;

function normalizeDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the shortest rotation from `fromDeg` to `toDeg`, from -180 to 180. */
function computeRotationDeg(fromDeg: number, toDeg: number): number {
  return normalizeDeg(toDeg - fromDeg + 180) - 180;
}

function smoothHeadingDeg(previousDeg: number, readingDeg: number): number {
  const rotationDeg = computeRotationDeg(previousDeg, readingDeg);
  const weight = Math.abs(rotationDeg) > MAX_NOISE_DEG ? 1 : SMOOTHING_WEIGHT;
  return normalizeDeg(previousDeg + rotationDeg * weight);
}

/** Returns a function that takes compass readings and passes noticeable changes to `listener`. */
export function createHeadingFilter(
  listener: (headingDeg: number) => void,
): (readingDeg: number) => void {
  let smoothedDeg: number | null = null;
  let reportedDeg: number | null = null;

  return (readingDeg) => {
    smoothedDeg = smoothHeadingDeg(smoothedDeg ?? readingDeg, readingDeg);
    const changeDeg =
      reportedDeg === null ? Infinity : Math.abs(computeRotationDeg(reportedDeg, smoothedDeg));
    if (changeDeg < MIN_REPORTED_CHANGE_DEG) return;
    reportedDeg = smoothedDeg;
    listener(smoothedDeg);
  };
}
