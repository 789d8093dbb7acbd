import type { RouteReply } from '@core/api/schemas';
import type { Waypoint } from '@core/models/route';

import { CANNED_ROUTE } from '../stand-in-backend/replies';
import { SAMPLE_ROUTE_NAME, SAMPLE_ROUTE_PLACES } from './places';

interface SamplePlan {
  name: string;
  waypoints: Waypoint[];
  roundTrip: boolean;
  reply: RouteReply;
}

/** The canned route is the real server's reply for these waypoints on the sample region. */
export function buildSamplePlan(createId: () => string, name = SAMPLE_ROUTE_NAME): SamplePlan {
  const waypoints = SAMPLE_ROUTE_PLACES.map(({ name: label, lat, lon }, order) => ({
    id: createId(),
    lat,
    lon,
    label,
    order,
  }));
  return { name, waypoints, roundTrip: false, reply: CANNED_ROUTE };
}
