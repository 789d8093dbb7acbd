import { useMemo, type ReactElement } from 'react';

import { getBboxCenter } from '@core/geo/bbox';
import { buildMapStyle } from '@core/map/style/buildMapStyle';
import type { MapStyleName } from '@core/models/geo';
import { findStoredMapGap, type StoredMapGap } from '@core/offline/storedMap';
import type { MapViewport } from '@services/map';
import { useServices } from '@services/ServicesContext';
import { useAppStore, useStores } from '@state/StoresContext';
import { ActionChip } from '@ui/ActionChip';
import { Chip } from '@ui/Chip';

import { useIsServerUnreachable } from './useIsServerUnreachable';

interface OfflineMapNoticeProps {
  viewport: MapViewport | null;
  /** The style that the hiker chose, which may not be the one that is drawn. */
  styleName: MapStyleName;
}

function GapChip({ gap }: { gap: StoredMapGap }): ReactElement {
  const { setCameraFocus } = useStores().map.getState();
  switch (gap.kind) {
    case 'no-areas':
      return <Chip icon="cloud-off-outline" label="No offline map" isAccent />;
    case 'other-style':
      return <Chip icon="layers-off-outline" label="Only topo is saved here" />;
    case 'low-detail':
      return <Chip icon="magnify-minus-outline" label="No closer detail saved" />;
    case 'outside':
      return (
        <ActionChip
          icon="map-marker-off-outline"
          label="No offline map here"
          actionLabel="Show the nearest"
          onPress={() => setCameraFocus({ kind: 'point', ...gap.storedView })}
        />
      );
    case 'zoomed-out':
      return (
        <ActionChip
          icon="magnify-plus-outline"
          label="Zoomed out too far"
          actionLabel="Show offline map"
          onPress={() => setCameraFocus({ kind: 'point', ...gap.storedView })}
        />
      );
  }
}

/** Without the server, says when the Map tab shows a position, zoom or style that is not stored. */
export function OfflineMapNotice({
  viewport,
  styleName,
}: OfflineMapNoticeProps): ReactElement | null {
  const { serverUrl } = useServices();
  const areas = useAppStore('offline', (state) => state.areas);
  const style = useMemo(() => buildMapStyle(styleName, serverUrl), [styleName, serverUrl]);
  const view = viewport && { center: getBboxCenter(viewport.bbox), zoom: viewport.zoom, styleName };
  const gap = view && findStoredMapGap(view, style, areas);
  const isServerUnreachable = useIsServerUnreachable(gap !== null);

  return gap && isServerUnreachable ? <GapChip gap={gap} /> : null;
}
