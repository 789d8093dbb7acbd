import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { WAYPOINT_COUNT_RANGE } from '@core/api/schemas';
import type { RouteSummary } from '@core/models/route';
import { NameSheet } from '@features/common/NameSheet';
import { useStores } from '@state/StoresContext';
import { ModalSheet } from '@ui/ModalSheet';

import { DeleteRouteSheet } from './DeleteRouteSheet';
import { MenuItem } from './MenuItem';
import { useExportRoute } from './useExportRoute';
import { useShowRouteOnMap } from './useShowRouteOnMap';

interface RouteMenuProps {
  summary: RouteSummary;
  onClose: () => void;
  onDeleted?: () => void;
}

/** The actions on one route, with the sheets that they lead to. */
export function RouteMenu({ summary, onClose, onDeleted }: RouteMenuProps): ReactElement {
  const { id, kind, name } = summary;
  const { messages, routes } = useStores();
  const showRouteOnMap = useShowRouteOnMap();
  const { isExporting, exportRoute } = useExportRoute(id);
  const [sheet, setSheet] = useState<'menu' | 'rename' | 'delete'>('menu');

  function closeAndRun(action: () => unknown): void {
    onClose();
    action();
  }

  async function saveReversedCopy(): Promise<void> {
    const { showMessage } = messages.getState();
    try {
      const copy = await routes.getState().saveReversedCopy(id);
      showMessage(`Saved “${copy.name}”.`);
    } catch {
      showMessage('The reversed route could not be saved.');
    }
  }

  if (sheet === 'delete') {
    return <DeleteRouteSheet summary={summary} onClose={onClose} onDeleted={onDeleted} />;
  }
  if (sheet === 'rename') {
    return (
      <NameSheet
        title="Rename"
        initialName={name}
        onSave={(newName) => routes.getState().renameRoute(id, newName).then(onClose)}
        onCancel={onClose}
      />
    );
  }
  return (
    <ModalSheet title={name} onClose={onClose}>
      <View>
        <MenuItem
          label={kind === 'recorded' ? 'Follow this track' : 'Show on map'}
          icon="map-outline"
          onPress={() => closeAndRun(() => showRouteOnMap(id))}
        />
        {kind === 'planned' && summary.waypointCount >= WAYPOINT_COUNT_RANGE.min && (
          <MenuItem
            label="Edit plan"
            icon="map-marker-path"
            onPress={() =>
              closeAndRun(() => router.navigate({ pathname: '/planner', params: { routeId: id } }))
            }
          />
        )}
        <MenuItem label="Rename" icon="pencil-outline" onPress={() => setSheet('rename')} />
        {summary.distanceM > 0 && (
          <MenuItem
            label="Reverse"
            icon="swap-horizontal"
            onPress={() => closeAndRun(saveReversedCopy)}
          />
        )}
        <MenuItem
          label="Export GPX"
          icon="export-variant"
          isBusy={isExporting}
          onPress={() => void exportRoute().then(onClose)}
        />
        <MenuItem label="Delete" icon="trash-can-outline" onPress={() => setSheet('delete')} />
      </View>
    </ModalSheet>
  );
}
