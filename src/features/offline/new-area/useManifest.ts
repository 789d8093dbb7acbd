import { useQuery } from '@tanstack/react-query';

import type { Manifest } from '@core/api/manifest';
import { useIsOnline } from '@features/common/useSystemFlags';
import { RequestRejectedError } from '@services/remoteApi';
import { useServices } from '@services/ServicesContext';

import { createManifestQuery } from '../manifestQuery';

export interface ManifestStatus {
  /** `undefined` until it has loaded. */
  manifest: Manifest | undefined;
  /** Why nothing can be downloaded now; `null` while loading and after success. */
  errorText: string | null;
  /** `null` when a retry cannot help. Loading starts again by itself when the network returns. */
  retry: (() => void) | null;
}

export function useManifest(): ManifestStatus {
  const isOnline = useIsOnline();
  const {
    data: manifest,
    error,
    isFetching,
    refetch,
  } = useQuery({
    ...createManifestQuery(useServices().remoteApi),
    enabled: isOnline,
  });
  if (!isOnline) {
    return { manifest, errorText: 'Needs connection. Go online to download.', retry: null };
  }
  if (error === null || isFetching) return { manifest, errorText: null, retry: null };
  return {
    manifest,
    errorText:
      error instanceof RequestRejectedError
        ? error.message
        : 'Needs connection. The map server is not answering.',
    retry: () => void refetch(),
  };
}
