import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import type { RouteSummary } from '@core/models/route';
import { canImproveCoverage, selectRouteArea } from '@core/offline/routeCoverage';
import { RequestRejectedError, ServerUnavailableError } from '@services/remoteApi';
import { useServices } from '@services/ServicesContext';
import { useStores } from '@state/StoresContext';

import { createManifestQuery } from './manifestQuery';

interface RouteDownload {
  downloadRouteMap: () => void;
  isPreparing: boolean;
}

function formatError(error: Error): string {
  if (error instanceof RequestRejectedError) return error.message;
  return error instanceof ServerUnavailableError
    ? 'Needs connection'
    : 'Could not start the download. Free some space and try again.';
}

/** Downloads the topo map around the route. A blocked download opens New area, which says why. */
export function useRouteDownload({ id, name, bbox }: RouteSummary): RouteDownload {
  const { remoteApi } = useServices();
  const { messages, offline } = useStores();
  const { showMessage } = messages.getState();
  const queryClient = useQueryClient();

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const manifest = await queryClient.fetchQuery(createManifestQuery(remoteApi));
      const { areas, createArea } = offline.getState();
      if (!canImproveCoverage(bbox, manifest.tileSets.topo.coverage, areas)) {
        showMessage('The missing map of this route is not available yet.');
      } else if (await createArea(name, selectRouteArea(bbox), manifest)) {
        router.push({ pathname: '/new-area', params: { bbox: bbox.join(), name, routeId: id } });
      }
    },
    onError: (error) => showMessage(formatError(error)),
  });

  return { downloadRouteMap: () => mutate(), isPreparing: isPending };
}
