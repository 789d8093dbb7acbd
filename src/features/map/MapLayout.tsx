import { createContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@core/tokens';
import type { MapPadding } from '@services/map';
import { commonStyles } from '@ui/commonStyles';
import { useMeasuredHeight } from '@ui/useMeasuredHeight';

import { computeCameraPadding, UNCOVERED_PADDING } from './cameraPadding';
import { MapRail, RAIL_STEP } from './MapRail';

/**
 * The most height that `topLeft` takes from the sheet, which must keep its buttons on the screen.
 * It is less than an unfolded rail needs: unfolding widens `topLeft`, which would loop the layout.
 */
const MAX_RESERVED_HEIGHT = 3 * RAIL_STEP;
/** Assumed until the first layout, so that every control is rendered. */
const MAX_AREA_HEIGHT = 1000;

/** The edges of the map that other views cover; `null` until they have been measured. */
export const MapPaddingContext = createContext<MapPadding | null>(UNCOVERED_PADDING);

interface MapLayoutProps {
  /** The `BaseMap`. */
  children: ReactNode;
  /** Full width, above `topLeft` and `rail`. */
  banner?: ReactNode;
  /** A column beside the rail: the search pill, a back button or chips. */
  topLeft?: ReactNode;
  /** `topLeft` is one round button, so the camera can fit a route beside it. */
  isTopLeftNarrow?: boolean;
  /** Round buttons at the right edge, most important first. Give each a key. */
  rail?: ReactElement[];
  /** Just above the sheet. Each is hidden when the controls above it leave no room. */
  bottomLeft?: ReactNode;
  bottomRight?: ReactNode;
  /** A `Sheet`. It scrolls rather than cover the controls. */
  sheet?: ReactNode;
}

/** A full-bleed map with controls above it and a sheet below them. */
export function MapLayout({
  children,
  banner,
  topLeft,
  isTopLeftNarrow = false,
  rail = [],
  bottomLeft,
  bottomRight,
  sheet,
}: MapLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [screenHeight, onScreenLayout] = useMeasuredHeight();
  const [headerHeight, onHeaderLayout] = useMeasuredHeight();
  const [areaHeight, onAreaLayout] = useMeasuredHeight();
  const [topLeftHeight, onTopLeftLayout] = useMeasuredHeight();

  // A rail of four buttons folds into two columns when the area is short.
  const minRowCount = rail.length === 3 ? 3 : 2;
  const reservedHeight = Math.min((topLeftHeight ?? 0) + spacing.sm, MAX_RESERVED_HEIGHT);
  const minAreaHeight = Math.max(minRowCount * RAIL_STEP, reservedHeight);
  const rowCount = Math.max(Math.floor((areaHeight ?? MAX_AREA_HEIGHT) / RAIL_STEP), minRowCount);
  const railWidth = Math.ceil(rail.length / rowCount) * RAIL_STEP;
  const hasRoomAtLeft = (topLeftHeight ?? 0) + RAIL_STEP <= (areaHeight ?? MAX_AREA_HEIGHT);
  const hasScaleBar = Boolean(bottomLeft);

  const padding = useMemo(() => {
    if (screenHeight === null || headerHeight === null || areaHeight === null) return null;
    return computeCameraPadding({
      screenHeight,
      headerHeight,
      areaHeight,
      railWidth,
      hasScaleBar,
      isTopLeftNarrow,
    });
  }, [screenHeight, headerHeight, areaHeight, railWidth, hasScaleBar, isTopLeftNarrow]);

  return (
    <View style={styles.screen} onLayout={onScreenLayout}>
      <View style={StyleSheet.absoluteFill}>
        <MapPaddingContext value={padding}>{children}</MapPaddingContext>
      </View>
      <View style={styles.header} onLayout={onHeaderLayout}>
        <View style={[styles.statusBarScrim, { height: insets.top }]} />
        {banner}
      </View>
      <View style={[styles.area, { minHeight: minAreaHeight }]} onLayout={onAreaLayout}>
        <View style={[styles.column, commonStyles.fill]}>
          <View style={styles.topLeft} onLayout={onTopLeftLayout}>
            {topLeft}
          </View>
          {hasRoomAtLeft && bottomLeft}
        </View>
        <View style={styles.column}>
          <MapRail buttons={rail} rowCount={rail.length > rowCount ? minRowCount : rail.length} />
          {rail.length < rowCount && bottomRight}
        </View>
      </View>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    ...commonStyles.passThrough,
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  statusBarScrim: { marginHorizontal: -spacing.md, backgroundColor: colors.scrim },
  area: {
    ...commonStyles.passThrough,
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  column: { ...commonStyles.passThrough, justifyContent: 'space-between' },
  topLeft: { ...commonStyles.passThrough, gap: spacing.sm },
});
