import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Bbox } from '@core/models/geo';
import type { RouteShape } from '@core/models/route';
import { AREA_ZOOM_RANGE, type AreaSelection } from '@core/offline/area';
import { findNearestRegion, suggestAreaName } from '@core/offline/selectionBbox';
import { spacing } from '@core/tokens';
import { NameSheet } from '@features/common/NameSheet';
import { MapLayout } from '@features/map/MapLayout';
import { RouteOverlay } from '@features/map/RouteOverlay';
import { useStores } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import { IconButton } from '@ui/IconButton';
import { Sheet } from '@ui/Sheet';
import { useMeasuredHeight } from '@ui/useMeasuredHeight';

import { AdjustAreaSheet } from './AdjustAreaSheet';
import { AreaSelector } from './AreaSelector';
import { DownloadFooter } from './DownloadFooter';
import { SelectionFields } from './SelectionFields';
import type { ManifestStatus } from './useManifest';

const COMPACT_SCREEN_HEIGHT = 740;

interface NewAreaEditorProps {
  initialBbox: Bbox;
  /** `null` names the area after its region. */
  initialName: string | null;
  route: RouteShape | null;
  manifestStatus: ManifestStatus;
  onBack: () => void;
}

export function NewAreaEditor({
  initialBbox,
  initialName,
  route,
  manifestStatus,
  onBack,
}: NewAreaEditorProps): ReactElement {
  const { offline } = useStores();
  const [screenHeight, onScreenLayout] = useMeasuredHeight();
  const [takenNames] = useState(() => offline.getState().areas.map((area) => area.name));
  const [typedName, setTypedName] = useState<string | null>(null);
  const [mode, setMode] = useState<'download' | 'adjust' | 'rename'>('download');
  const [selection, setSelection] = useState<AreaSelection>({
    bbox: initialBbox,
    style: 'topo',
    minZoom: AREA_ZOOM_RANGE.min,
    maxZoom: AREA_ZOOM_RANGE.max,
  });

  const changeSelection = (changes: Partial<AreaSelection>): void =>
    setSelection((current) => ({ ...current, ...changes }));
  const changeBbox = (bbox: Bbox): void => changeSelection({ bbox });
  const showDownloadSheet = (): void => setMode('download');

  const region = findNearestRegion(selection.bbox, manifestStatus.manifest?.regions ?? []);
  const name = typedName ?? suggestAreaName(initialName ?? region?.name ?? 'New area', takenNames);

  const downloadSheet = (
    <Sheet
      header={
        <View style={styles.titleRow}>
          <AppText variant="sheetTitle" role="heading" numberOfLines={1} style={commonStyles.fill}>
            {name}
          </AppText>
          <IconButton
            icon="pencil-outline"
            label="Rename area"
            isPlain
            onPress={() => setMode('rename')}
          />
        </View>
      }
      footer={
        <DownloadFooter
          name={name}
          selection={selection}
          manifestStatus={manifestStatus}
          onBboxChange={changeBbox}
        />
      }
    >
      <SelectionFields
        selection={selection}
        isCompact={(screenHeight ?? Infinity) < COMPACT_SCREEN_HEIGHT}
        onChange={changeSelection}
      />
    </Sheet>
  );

  return (
    <View style={commonStyles.fill} onLayout={onScreenLayout}>
      <MapLayout
        topLeft={
          <View style={[commonStyles.spreadRow, commonStyles.passThrough]}>
            <IconButton icon="arrow-left" label="Back" onPress={onBack} />
            <IconButton
              icon="arrow-all"
              label="Adjust area with buttons"
              isActive={mode === 'adjust'}
              onPress={() => setMode(mode === 'adjust' ? 'download' : 'adjust')}
            />
          </View>
        }
        sheet={
          mode === 'adjust' ? (
            <AdjustAreaSheet
              bbox={selection.bbox}
              onChange={changeBbox}
              onClose={showDownloadSheet}
            />
          ) : (
            downloadSheet
          )
        }
      >
        <AreaSelector bbox={selection.bbox} styleName={selection.style} onChange={changeBbox}>
          {route && <RouteOverlay shape={route} />}
        </AreaSelector>
      </MapLayout>
      {mode === 'rename' && (
        <NameSheet
          title="Name this area"
          initialName={name}
          onCancel={showDownloadSheet}
          onSave={(newName) => {
            setTypedName(newName);
            showDownloadSheet();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
});
