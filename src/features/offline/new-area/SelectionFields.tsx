import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TILE_ZOOM_RANGES } from '@core/map/style/tileSchema';
import { mapStyleNameSchema } from '@core/models/geo';
import { AREA_ZOOM_RANGE, type AreaSelection } from '@core/offline/area';
import { spacing } from '@core/tokens';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';

import { STYLE_LABELS } from '../offlineText';
import { OptionPicker } from './OptionPicker';
import { PickerField } from './PickerField';

const STYLE_OPTIONS = mapStyleNameSchema.options.map((value) => ({
  value,
  label: STYLE_LABELS[value],
}));

const ZOOM_OPTIONS = range(AREA_ZOOM_RANGE.min, AREA_ZOOM_RANGE.max + 1).map((value) => ({
  value,
  label: String(value),
}));

interface SelectionFieldsProps {
  selection: AreaSelection;
  /** Puts the fields side by side, to leave more of a short screen to the map. */
  isCompact: boolean;
  onChange: (changes: Partial<AreaSelection>) => void;
}

/** The style and the zoom range. One end of the range pushes the other, so it is never inverted. */
export function SelectionFields({
  selection,
  isCompact,
  onChange,
}: SelectionFieldsProps): ReactElement {
  const { style, minZoom, maxZoom } = selection;
  return (
    <View style={[styles.fields, isCompact && styles.compactFields]}>
      <PickerField
        label="Map"
        valueText={STYLE_LABELS[style]}
        compactText={isCompact ? STYLE_LABELS[style] : undefined}
      >
        <OptionPicker
          label="Map style"
          options={STYLE_OPTIONS}
          value={style}
          onChange={(value) => onChange({ style: value })}
        />
        <AppText>Satellite includes the topo map too.</AppText>
      </PickerField>
      <PickerField
        label="Zoom"
        valueText={`${minZoom} to ${maxZoom}`}
        compactText={isCompact ? `Zoom ${minZoom}–${maxZoom}` : undefined}
      >
        <View style={commonStyles.row}>
          <View style={styles.zoomPicker}>
            <AppText variant="label">Widest</AppText>
            <OptionPicker
              label="Widest zoom"
              options={ZOOM_OPTIONS}
              value={minZoom}
              onChange={(value) => onChange({ minZoom: value, maxZoom: Math.max(maxZoom, value) })}
            />
          </View>
          <View style={styles.zoomPicker}>
            <AppText variant="label">Closest</AppText>
            <OptionPicker
              label="Closest zoom"
              options={ZOOM_OPTIONS}
              value={maxZoom}
              onChange={(value) => onChange({ minZoom: Math.min(minZoom, value), maxZoom: value })}
            />
          </View>
        </View>
        <AppText>
          {`Zoom ${AREA_ZOOM_RANGE.min} shows whole valleys. Zoom ${TILE_ZOOM_RANGES[style].max} has every detail, so closer zooms take no more space.`}
        </AppText>
      </PickerField>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  compactFields: { flexDirection: 'row', flexWrap: 'wrap' },
  zoomPicker: { flex: 1, gap: spacing.xs },
});
