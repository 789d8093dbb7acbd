import type { Manifest } from '@core/api/manifest';
import { useRemoteQuery } from '@features/common/useRemoteQuery';
import { createManifestQuery } from '@features/offline/manifestQuery';
import { useServices } from '@services/ServicesContext';

/** Returns the regions that the server has maps of, and none until it has answered. */
export function useMapRegions(): Manifest['regions'] {
  const { remoteApi } = useServices();
  return useRemoteQuery(createManifestQuery(remoteApi)).data?.regions ?? [];
}
