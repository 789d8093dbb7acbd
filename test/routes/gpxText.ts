import { computeDestination } from '@core/geo/distance';
import type { GeometryPoint, LatLon } from '@core/models/geo';

export const TRAILHEAD: LatLon = { lat: 46.5, lon: 8.5 };

interface LineOptions {
  lengthM: number;
  pointCount: number;
  ascentM?: number;
  start?: LatLon;
}

/** A straight line to the north that climbs evenly from 1,500 m. */
export function createLine(options: LineOptions): GeometryPoint[] {
  const { lengthM, pointCount, ascentM = 0, start = TRAILHEAD } = options;
  return Array.from({ length: pointCount }, (_, index) => {
    const fraction = index / Math.max(1, pointCount - 1);
    const { lat, lon } = computeDestination(start, lengthM * fraction, 0);
    return [lat, lon, 1500 + ascentM * fraction];
  });
}

export function formatPoints(tagName: string, points: GeometryPoint[]): string {
  return points
    .map(([lat, lon, elevationM]) => {
      const content = elevationM === undefined ? '' : `<ele>${elevationM}</ele>`;
      return `<${tagName} lat="${lat}" lon="${lon}">${content}</${tagName}>`;
    })
    .join('\n');
}

/** Wraps `content` in a GPX 1.1 root element. */
export function formatGpx(content: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1">
${content}
</gpx>
`;
}

/** A GPX document with one track, which has one `trkseg` for each of `segments`. */
export function formatTrackGpx(name: string, ...segments: GeometryPoint[][]): string {
  const content = segments.map((points) => `<trkseg>${formatPoints('trkpt', points)}</trkseg>`);
  return formatGpx(`<trk><name>${name}</name>${content.join('\n')}</trk>`);
}
