import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBboxCenter } from '@core/geo/bbox';
import { chooseScale, computeMetersPerPoint } from '@core/map/scale';
import { colors, sizes, spacing } from '@core/tokens';
import { useFormatters } from '@features/common/useFormatters';
import type { MapViewport } from '@services/map';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';

const MAX_BAR_WIDTH = 110;

export function ScaleBar({ viewport }: { viewport: MapViewport | null }): ReactElement | null {
  const { units } = useFormatters();
  if (viewport === null) return null;

  const metersPerPoint = computeMetersPerPoint(getBboxCenter(viewport.bbox).lat, viewport.zoom);
  const { label, width } = chooseScale(metersPerPoint, MAX_BAR_WIDTH, units);
  return (
    <View accessible role="img" aria-label={`Map scale: ${label}`} style={styles.frame}>
      <AppText variant="label">{label}</AppText>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...commonStyles.ignoreTouches,
    alignSelf: 'flex-start',
    padding: spacing.xs,
    paddingTop: 0,
    borderRadius: spacing.sm,
    backgroundColor: colors.background,
  },
  bar: { height: 8, borderColor: colors.text, borderWidth: sizes.outlineWidth, borderTopWidth: 0 },
});
