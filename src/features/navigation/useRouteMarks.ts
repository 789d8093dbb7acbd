import { findSunsetAlongM } from '@core/daylight/reach';

import { useNavigationStatus } from './useNavigationStatus';

const PROGRESS_RESOLUTION_M = 5;

interface RouteMarks {
  progressM: number | null;
  sunsetM: number | null;
}

const NO_MARKS: RouteMarks = { progressM: null, sunsetM: null };

/** Returns the hiker's progress and the point reached at sunset, for the map and the profile. */
export function useRouteMarks(): RouteMarks {
  const marks = useNavigationStatus(
    (status) =>
      status.route && {
        progressM:
          Math.floor(status.route.progressM / PROGRESS_RESOLUTION_M) * PROGRESS_RESOLUTION_M,
        sunsetM: findSunsetAlongM(status),
      },
  );
  return marks ?? NO_MARKS;
}
