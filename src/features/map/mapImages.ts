import type { OverlayImageName } from '@core/map/overlay';

/** Bundled, so that the route and the position draw without any server or offline area. */
export const MAP_IMAGES: Record<OverlayImageName, number> = {
  'heading-arrow': require('../../../assets/map/heading-arrow.png'),
  'poi-pin': require('../../../assets/map/poi-pin.png'),
  'route-arrow': require('../../../assets/map/route-arrow.png'),
  'route-end': require('../../../assets/map/route-end.png'),
  'sunset-pin': require('../../../assets/map/sunset-pin.png'),
  'waypoint-disc': require('../../../assets/map/waypoint-disc.png'),
};
