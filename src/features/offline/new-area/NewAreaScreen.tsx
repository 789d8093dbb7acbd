import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { getBboxCenter } from '@core/geo/bbox';
import type { Bbox } from '@core/models/geo';
import { selectRouteArea } from '@core/offline/routeCoverage';
import { parseBboxParameter, selectBboxAround } from '@core/offline/selectionBbox';
import type { Stores } from '@state/createStores';
import { useStores } from '@state/StoresContext';
import { EmptyState } from '@ui/EmptyState';
import { PrimaryButton } from '@ui/PrimaryButton';
import { Screen } from '@ui/Screen';
import { ScreenHeader } from '@ui/ScreenHeader';

import { NewAreaEditor } from './NewAreaEditor';
import { useManifest, type ManifestStatus } from './useManifest';

/** The centre of a wider view says nothing about where the hiker is looking. */
const MIN_CAMERA_ZOOM = 7;

/** `bbox` is `west,south,east,north` of a route, without a margin. */
type NewAreaParameters = Partial<Record<'bbox' | 'name' | 'routeId', string>>;

interface StartingPoint {
  bbox: Bbox | null;
  name: string | null;
  routeId: string | null;
}

/** Takes the first of: the parameters, the selected route, the Map tab's view, the position. */
function getStartingPoint(parameters: NewAreaParameters, stores: Stores): StartingPoint {
  const routeBbox = parseBboxParameter(parameters.bbox);
  if (routeBbox) {
    const name = parameters.name?.trim() || null;
    return { bbox: selectRouteArea(routeBbox).bbox, name, routeId: parameters.routeId ?? null };
  }
  const { selectedRoute: route, lastCamera } = stores.map.getState();
  if (route) return { bbox: selectRouteArea(route.bbox).bbox, name: route.name, routeId: route.id };
  const center =
    lastCamera && lastCamera.zoom >= MIN_CAMERA_ZOOM
      ? lastCamera.center
      : stores.position.getState().fix;
  return { bbox: center && selectBboxAround(center), name: null, routeId: null };
}

function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/offline');
}

function RegionPlaceholder({ manifest, errorText, retry }: ManifestStatus): ReactElement {
  const isLoading = errorText === null && manifest === undefined;
  return (
    <Screen footer={retry && <PrimaryButton label="Try again" icon="refresh" onPress={retry} />}>
      <ScreenHeader title="New area" onBack={leaveScreen} />
      {isLoading ? (
        <EmptyState icon="spinner" title="Finding the maps…" />
      ) : (
        <EmptyState
          icon="cloud-off-outline"
          title={errorText ?? 'There are no maps to download yet.'}
        />
      )}
    </Screen>
  );
}

export function NewAreaScreen(): ReactElement {
  const stores = useStores();
  const parameters = useLocalSearchParams<NewAreaParameters>();
  const [{ bbox, name, routeId }] = useState(() => getStartingPoint(parameters, stores));
  const manifestStatus = useManifest();
  const { data: route = null } = useQuery({
    queryKey: ['new-area-route', routeId],
    queryFn: () => (routeId === null ? null : stores.routes.getState().loadRoute(routeId)),
    gcTime: 0,
  });

  const firstRegion = manifestStatus.manifest?.regions[0];
  const initialBbox = bbox ?? (firstRegion && selectBboxAround(getBboxCenter(firstRegion.bbox)));
  if (!initialBbox) return <RegionPlaceholder {...manifestStatus} />;
  return (
    <NewAreaEditor
      initialBbox={initialBbox}
      initialName={name}
      route={route}
      manifestStatus={manifestStatus}
      onBack={leaveScreen}
    />
  );
}
