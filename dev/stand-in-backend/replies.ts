import {
  poiReplySchema,
  routeReplySchema,
  routeRequestSchema,
  searchReplySchema,
  type RouteReply,
} from '@core/api/schemas';
import { containsPosition } from '@core/geo/bbox';
import { buildMapStyle } from '@core/map/style/buildMapStyle';
import { bboxSchema } from '@core/models/geo';

import features from './replies/features.json';
import imagery from './replies/imagery.json';
import manifest from './replies/manifest.json';
import poi from './replies/poi.json';
import route from './replies/route.json';
import search from './replies/search.json';

export const API_PATHS = ['/route', '/search', '/imagery', '/poi', '/features', '/manifest.json'];

export const NO_ROUTE_MESSAGE = 'No trail connects these waypoints.';

export const CANNED_PLACES = searchReplySchema.parse(search);
export const CANNED_POIS = poiReplySchema.parse(poi);
export const CANNED_ROUTE = routeReplySchema.parse(route);

export interface StandInRequest {
  path: string;
  query: Record<string, string>;
  body?: unknown;
  /** The address that the request was sent to, which a style's URLs start with. */
  baseUrl?: string;
}

export interface StandInReply {
  status: number;
  body: unknown;
}

function buildOutAndBackRoute(oneWay: RouteReply): RouteReply {
  const climbM = oneWay.ascentM + oneWay.descentM;
  const { alpineM, viaFerrataM } = oneWay.difficulty;
  return {
    geometry: [...oneWay.geometry, ...oneWay.geometry.slice(0, -1).reverse()],
    distanceM: oneWay.distanceM * 2,
    ascentM: climbM,
    descentM: climbM,
    surface: oneWay.surface,
    difficulty: { alpineM: alpineM * 2, viaFerrataM: viaFerrataM * 2 },
  };
}

/** Every valid request gets the same route, whatever its waypoints. */
function getRouteReply(body: unknown): StandInReply {
  const request = routeRequestSchema.safeParse(body);
  if (!request.success) return { status: 400, body: { message: request.error.issues[0]?.message } };
  const reply = request.data.roundTrip ? buildOutAndBackRoute(CANNED_ROUTE) : CANNED_ROUTE;
  return { status: 200, body: reply };
}

function getSearchReply(query = ''): StandInReply {
  const places = CANNED_PLACES.filter(({ label }) =>
    label.toLowerCase().includes(query.toLowerCase()),
  );
  return { status: 200, body: places };
}

function getPoiReply(bboxText = ''): StandInReply {
  const bbox = bboxSchema.safeParse(bboxText.split(',').map(Number));
  if (!bbox.success) return { status: 400, body: { message: 'This map area is not valid.' } };
  return { status: 200, body: CANNED_POIS.filter((item) => containsPosition(bbox.data, item)) };
}

export function getSuccessReply({ path, query, body, baseUrl = '' }: StandInRequest): StandInReply {
  switch (path) {
    case '/route':
      return getRouteReply(body);
    case '/search':
      return getSearchReply(query.q);
    case '/poi':
      return getPoiReply(query.bbox);
    case '/imagery':
      return { status: 200, body: imagery };
    case '/features':
      return { status: 200, body: features };
    case '/styles/topo.json':
      return { status: 200, body: buildMapStyle('topo', baseUrl) };
    case '/styles/satellite.json':
      return { status: 200, body: buildMapStyle('satellite', baseUrl) };
    case '/manifest.json':
      return { status: 200, body: manifest };
    default:
      return { status: 404, body: { message: 'Not found.' } };
  }
}

export function getEmptyReply(request: StandInRequest): StandInReply {
  switch (request.path) {
    case '/route':
      return { status: 422, body: { message: NO_ROUTE_MESSAGE } };
    case '/search':
    case '/poi':
    case '/imagery':
      return { status: 200, body: [] };
    case '/features':
      return { status: 200, body: { type: 'FeatureCollection', features: [] } };
    default:
      return getSuccessReply(request);
  }
}
