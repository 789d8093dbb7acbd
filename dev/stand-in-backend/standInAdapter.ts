import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { StandInRequest } from './replies';
import type { StandInBackend } from './standInBackend';

function toStandInRequest(config: InternalAxiosRequestConfig): StandInRequest {
  const parameters = Object.entries(config.params ?? {}).filter(([, value]) => value !== undefined);
  return {
    path: config.url ?? '/',
    baseUrl: config.baseURL,
    query: Object.fromEntries(parameters.map(([name, value]) => [name, String(value)])),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
  };
}

/** Resolves after `delayMs`, or at once when the request is aborted; axios then discards the reply. */
function waitForDelay(delayMs: number, { signal }: InternalAxiosRequestConfig): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, delayMs);
    signal?.addEventListener?.('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/**
 * An axios transport that calls `backend` in the same process, for `createRemoteApi`. Only the
 * mode `slow` uses timers.
 */
export function createStandInAdapter(
  backend: StandInBackend,
  isOnline: () => boolean,
): AxiosAdapter {
  return async (config) => {
    if (!isOnline()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const { status, body, delayMs } = backend.handleRequest(toStandInRequest(config));
    const timeoutMs = config.timeout ?? Infinity;
    if (delayMs > 0) await waitForDelay(Math.min(delayMs, timeoutMs), config);
    if (delayMs > timeoutMs) {
      throw new AxiosError(`timeout of ${timeoutMs} ms exceeded`, AxiosError.ECONNABORTED, config);
    }

    const response = { status, statusText: '', headers: {}, config, data: JSON.stringify(body) };
    if (status >= 400) {
      throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, {}, response);
    }
    return response;
  };
}
