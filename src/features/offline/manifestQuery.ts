import type { FetchQueryOptions } from '@tanstack/react-query';

import type { Manifest } from '@core/api/manifest';
import type { RemoteApi } from '@services/remoteApi';

const MANIFEST_STALE_MS = 5 * 60_000;

type ManifestQuery = Pick<FetchQueryOptions<Manifest>, 'queryKey' | 'queryFn'> & {
  staleTime: number;
};

export function createManifestQuery(remoteApi: RemoteApi): ManifestQuery {
  return {
    queryKey: ['manifest'],
    queryFn: ({ signal }) => remoteApi.getManifest(signal),
    staleTime: MANIFEST_STALE_MS,
  };
}
