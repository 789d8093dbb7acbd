import type { Bbox } from '../models/geo';

/** Keeps the touch targets of two corner handles apart. */
const MIN_FRAME_SIZE = 64;
const FIT_TOLERANCE = 2;

/** A rectangle on the screen, in points from the map view's top left corner. */
export interface Frame {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface FrameCorner {
  horizontal: 'left' | 'right';
  vertical: 'top' | 'bottom';
}

/** A north-up Web Mercator map view, and the bbox that it spans. */
export interface MapProjection {
  bbox: Bbox;
  width: number;
  height: number;
}

function toMercatorY(lat: number): number {
  return Math.asinh(Math.tan((lat * Math.PI) / 180));
}

function toLatitude(mercatorY: number): number {
  return (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function projectBbox(bbox: Bbox, projection: MapProjection): Frame {
  const [west, south, east, north] = projection.bbox;
  const spanY = toMercatorY(north) - toMercatorY(south);
  const getX = (lon: number): number => ((lon - west) / (east - west)) * projection.width;
  const getY = (lat: number): number =>
    ((toMercatorY(north) - toMercatorY(lat)) / spanY) * projection.height;
  return { left: getX(bbox[0]), top: getY(bbox[3]), right: getX(bbox[2]), bottom: getY(bbox[1]) };
}

/** Returns `null` when the frame is wholly beyond the antimeridian. */
export function unprojectFrame(frame: Frame, projection: MapProjection): Bbox | null {
  const [west, south, east, north] = projection.bbox;
  const spanY = toMercatorY(north) - toMercatorY(south);
  const getLon = (x: number): number =>
    clampValue(west + (x / projection.width) * (east - west), -180, 180);
  const getLat = (y: number): number =>
    toLatitude(toMercatorY(north) - (y / projection.height) * spanY);
  const bbox: Bbox = [
    getLon(frame.left),
    getLat(frame.bottom),
    getLon(frame.right),
    getLat(frame.top),
  ];
  return bbox[0] < bbox[2] && bbox[1] < bbox[3] ? bbox : null;
}

/** The corner stays inside `bounds`, and does not cross the opposite corner. */
export function moveFrameCorner(
  frame: Frame,
  corner: FrameCorner,
  offset: { x: number; y: number },
  bounds: Frame,
): Frame {
  const { left, top, right, bottom } = frame;
  const moved: Frame = {
    left: clampValue(left + offset.x, bounds.left, right - MIN_FRAME_SIZE),
    top: clampValue(top + offset.y, bounds.top, bottom - MIN_FRAME_SIZE),
    right: clampValue(right + offset.x, left + MIN_FRAME_SIZE, bounds.right),
    bottom: clampValue(bottom + offset.y, top + MIN_FRAME_SIZE, bounds.bottom),
  };
  return {
    ...frame,
    [corner.horizontal]: moved[corner.horizontal],
    [corner.vertical]: moved[corner.vertical],
  };
}

/** Returns whether the frame is inside `bounds` and large enough for its handles. */
export function isFrameUsable(frame: Frame, bounds: Frame): boolean {
  const overflow = Math.max(
    bounds.left - frame.left,
    bounds.top - frame.top,
    frame.right - bounds.right,
    frame.bottom - bounds.bottom,
  );
  const longerSide = Math.max(frame.right - frame.left, frame.bottom - frame.top);
  return overflow <= FIT_TOLERANCE && longerSide >= MIN_FRAME_SIZE - FIT_TOLERANCE;
}
