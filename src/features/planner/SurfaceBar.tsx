import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import type { Surface } from '@core/models/route';
import { colors, sizes, spacing } from '@core/tokens';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';

const SWATCH_SIZE = 18;

type SurfaceName = keyof Surface;

const SURFACE_LABELS: [SurfaceName, string][] = [
  ['paved', 'Paved'],
  ['gravel', 'Gravel'],
  ['path', 'Path'],
  ['unknown', 'Unknown'],
];

/** Gravel is hatched and unknown is hollow, so that no surface is told by its color alone. */
function SurfaceFill({
  name,
  style,
}: {
  name: SurfaceName;
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const patternId = useId();
  const fills = {
    paved: colors.text,
    gravel: `url(#${patternId})`,
    path: colors.accent,
    unknown: 'none',
  };
  return (
    <View style={[styles.fill, name === 'unknown' && styles.hollow, style]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={10} height={10} patternUnits="userSpaceOnUse">
            <Path d="M-2 2 2-2M0 10 10 0M8 12 12 8" stroke={colors.text} strokeWidth={3} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={fills[name]} />
      </Svg>
    </View>
  );
}

export function SurfaceBar({ surface }: { surface: Surface }): ReactElement {
  return (
    <>
      <View aria-hidden style={styles.bar}>
        {SURFACE_LABELS.filter(([name]) => surface[name] > 0).map(([name]) => (
          <SurfaceFill key={name} name={name} style={{ flex: surface[name] }} />
        ))}
      </View>
      <View style={styles.legend}>
        {SURFACE_LABELS.map(([name, label]) => (
          <View key={name} style={[commonStyles.row, styles.legendItem]}>
            <SurfaceFill name={name} style={styles.swatch} />
            <AppText>{`${label} ${Math.round(surface[name])}%`}</AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  fill: { minWidth: spacing.sm, height: SWATCH_SIZE, borderRadius: spacing.xs, overflow: 'hidden' },
  hollow: { borderWidth: sizes.outlineWidth, borderColor: colors.outline },
  swatch: { width: SWATCH_SIZE },
  legend: { flexDirection: 'row', flexWrap: 'wrap' },
  legendItem: { minWidth: '50%' },
});
