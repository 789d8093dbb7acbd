import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { Manifest } from '@core/api/manifest';
import type { AreaFeatures, Poi, RouteReply, RouteRequest, TrailImage } from '@core/api/schemas';
import type { Bbox, LatLon, MapStyleName } from '@core/models/geo';
import type { Place } from '@core/models/place';

/** A 4xx reply other than 429. `message` is the server's text for the hiker. */
export class RequestRejectedError extends Error {}

/** No network, a timeout, a 429 or 5xx reply, or a malformed reply. */
export class ServerUnavailableError extends Error {}

/** Each method rejects with `RequestRejectedError` or `ServerUnavailableError`. */
export interface RemoteApi {
  route(request: RouteRequest, signal?: AbortSignal): Promise<RouteReply>;
  search(query: string, near: LatLon | null, signal?: AbortSignal): Promise<Place[]>;
  imagery(position: LatLon, signal?: AbortSignal): Promise<TrailImage[]>;
  poi(bbox: Bbox, signal?: AbortSignal): Promise<Poi[]>;
  getAreaFeatures(bbox: Bbox, signal?: AbortSignal): Promise<AreaFeatures>;
  /** Returns the style that an offline pack downloads. */
  getMapStyle(name: MapStyleName, signal?: AbortSignal): Promise<StyleSpecification>;
  getManifest(signal?: AbortSignal): Promise<Manifest>;
}
