import axios, { isAxiosError, type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import axiosRetry from 'axios-retry';
import type { z } from 'zod';

import { manifestSchema } from '@core/api/manifest';
import {
  areaFeaturesSchema,
  errorReplySchema,
  IMAGERY_RADIUS_M,
  imageryReplySchema,
  poiReplySchema,
  routeReplySchema,
  searchReplySchema,
} from '@core/api/schemas';
import { mapStyleSchema } from '@core/tiles/styleResources';
import { RequestRejectedError, ServerUnavailableError, type RemoteApi } from '@services/remoteApi';

const TIMEOUT_MS = 10_000;
/** The timeout includes the transfer, and the GeoJSON of a large area is several megabytes. */
const AREA_FEATURES_TIMEOUT_FACTOR = 6;
const RETRY_DELAY_MS = 500;

export interface RemoteApiOptions {
  /** Transport; defaults to the platform's HTTP client. */
  adapter?: AxiosAdapter;
  /** Timeout of each attempt. */
  timeoutMs?: number;
  retryDelayMs?: number;
}

/**
 * Returns the server's message of a 4xx reply other than 429. Returns `null` for an outage, which
 * includes a 4xx reply without our error body, as a proxy or a captive portal sends.
 */
function getRejectionMessage(error: unknown): string | null {
  if (!isAxiosError(error) || error.response === undefined) return null;
  const { status, data } = error.response;
  if (status < 400 || status >= 500 || status === 429) return null;
  return errorReplySchema.safeParse(data).data?.message ?? null;
}

/** `serverUrl` has no trailing slash. An outage is retried once; a rejection is not. */
export function createRemoteApi(serverUrl: string, options: RemoteApiOptions = {}): RemoteApi {
  const { adapter, timeoutMs = TIMEOUT_MS, retryDelayMs = RETRY_DELAY_MS } = options;
  const client = axios.create({ baseURL: serverUrl, timeout: timeoutMs, adapter });
  axiosRetry(client, {
    retries: 1,
    shouldResetTimeout: true,
    retryDelay: () => retryDelayMs,
    retryCondition: (error) =>
      !error.config?.signal?.aborted && getRejectionMessage(error) === null,
  });

  async function sendRequest<Reply>(
    replySchema: z.ZodType<Reply>,
    config: AxiosRequestConfig,
  ): Promise<Reply> {
    try {
      const response = await client.request<unknown>(config);
      return replySchema.parse(response.data);
    } catch (cause) {
      const message = getRejectionMessage(cause);
      if (message !== null) throw new RequestRejectedError(message, { cause });
      throw new ServerUnavailableError(`no valid reply from ${config.url}`, { cause });
    }
  }

  // Concatenation keeps a path prefix of serverUrl, and cannot name another host.
  function resolveImagePath(path: string): string {
    return `${serverUrl}/${path.replace(/^\/+/, '')}`;
  }

  return {
    route: (request, signal) =>
      sendRequest(routeReplySchema, { method: 'POST', url: '/route', data: request, signal }),

    search: (query, near, signal) =>
      sendRequest(searchReplySchema, {
        url: '/search',
        params: { q: query, lat: near?.lat, lon: near?.lon },
        signal,
      }),

    async imagery({ lat, lon }, signal) {
      const params = { lat, lon, radius: IMAGERY_RADIUS_M };
      const images = await sendRequest(imageryReplySchema, { url: '/imagery', params, signal });
      return images.map((image) => ({ ...image, url: resolveImagePath(image.url) }));
    },

    async poi(bbox, signal) {
      const params = { bbox: bbox.join(',') };
      const pois = await sendRequest(poiReplySchema, { url: '/poi', params, signal });
      return pois.map((poi) => ({
        ...poi,
        imageUrl: poi.imageUrl === null ? null : resolveImagePath(poi.imageUrl),
      }));
    },

    getAreaFeatures: (bbox, signal) =>
      sendRequest(areaFeaturesSchema, {
        url: '/features',
        timeout: timeoutMs * AREA_FEATURES_TIMEOUT_FACTOR,
        params: { bbox: bbox.join(',') },
        signal,
      }),

    getMapStyle: (name, signal) =>
      sendRequest(mapStyleSchema, { url: `/styles/${name}.json`, signal }),

    getManifest: (signal) => sendRequest(manifestSchema, { url: '/manifest.json', signal }),
  };
}
