import { sizes, spacing } from '@core/tokens';
import type { MapPadding } from '@services/map';

const MARGIN = 28;
const MIN_CAMERA_HEIGHT = 88;
/** Below this height of the uncovered map, width is cheaper to give up than height. */
const SHORT_AREA_HEIGHT = 320;
const SCALE_BAR_HEIGHT = 36;

/** For a map with no controls or sheet above it. */
export const UNCOVERED_PADDING: MapPadding = {
  top: MARGIN,
  right: MARGIN,
  bottom: MARGIN,
  left: MARGIN,
};

interface MapMeasurements {
  screenHeight: number;
  /** The status bar and the banner. */
  headerHeight: number;
  /** Between the header and the sheet. */
  areaHeight: number;
  railWidth: number;
  hasScaleBar: boolean;
  isTopLeftNarrow: boolean;
}

/** The controls in the corners are avoided only as far as that leaves the camera enough height. */
export function computeCameraPadding({
  screenHeight,
  headerHeight,
  areaHeight,
  railWidth,
  hasScaleBar,
  isTopLeftNarrow,
}: MapMeasurements): MapPadding {
  const sheetHeight = screenHeight - headerHeight - areaHeight;
  const spareHeight = Math.max(areaHeight - MARGIN - MIN_CAMERA_HEIGHT, 0);
  const isBesideTopLeft = isTopLeftNarrow && areaHeight < SHORT_AREA_HEIGHT;
  const topGap = Math.min(spareHeight, MARGIN + (isBesideTopLeft ? 0 : sizes.touchTarget));
  const scaleBarGap = Math.min(spareHeight - topGap, hasScaleBar ? SCALE_BAR_HEIGHT : 0);
  return {
    top: headerHeight + topGap,
    right: MARGIN + railWidth,
    bottom: sheetHeight + MARGIN + scaleBarGap,
    left: MARGIN + (isBesideTopLeft ? sizes.touchTarget + spacing.sm : 0),
  };
}
