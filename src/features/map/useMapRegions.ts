import type { Manifest } from '@core/api/manifest';
import { useRemoteQuery } from '@features/common/useRemoteQuery';
import { createManifestQuery } from '@features/offline/manifestQuery';
import { useServices } from '@services/ServicesContext';

/** Shows trails and fills the screen. A whole region would be a patch on the missing-tile grey. */
export const REGION_ZOOM = 12;

/** Returns the regions that the server has maps of, and none until it has answered. */
export function useMapRegions(): Manifest['regions'] {
  const { remoteApi } = useServices();
  return useRemoteQuery(createManifestQuery(remoteApi)).data?.regions ?? [];
}
