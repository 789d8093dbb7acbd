import type { Route, Waypoint } from '../models/route';
import { runSteps } from './runSteps';
import { escapeXmlText } from './xml/escaping';

const POINTS_PER_STEP = 500;
/** File systems allow 255 bytes, and a code point takes up to 4. */
const MAX_FILE_NAME_CODE_POINTS = 60;

export type ExportedRoute = Pick<
  Route,
  'name' | 'geometry' | 'segmentStartIndices' | 'timestamps' | 'waypoints'
>;

/** Seven decimals are about 1 cm. The schema's range for longitude excludes 180. */
function formatPosition(lat: number, lon: number): string {
  const lonText = lon.toFixed(7);
  return `lat="${lat.toFixed(7)}" lon="${lonText === '180.0000000' ? '-180.0000000' : lonText}"`;
}

function formatWaypoint({ lat, lon, label }: Waypoint): string {
  const name = label ? `<name>${escapeXmlText(label)}</name>` : '';
  return `  <wpt ${formatPosition(lat, lon)}>${name}</wpt>`;
}

function* writeGpx(route: ExportedRoute): Generator<number, string> {
  const { geometry, timestamps } = route;
  const name = `<name>${escapeXmlText(route.name)}</name>`;
  const segmentStartIndices = new Set(route.segmentStartIndices);
  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Duskline" xmlns="http://www.topografix.com/GPX/1/1">',
    `  <metadata>${name}</metadata>`,
    ...route.waypoints.map(formatWaypoint),
    '  <trk>',
    `    ${name}`,
    '    <trkseg>',
  ];
  for (const [index, [lat, lon, elevationM]] of geometry.entries()) {
    if (index > 0 && segmentStartIndices.has(index)) lines.push('    </trkseg>', '    <trkseg>');
    const timeMs = timestamps?.[index] ?? null;
    const elevation = elevationM === undefined ? '' : `<ele>${elevationM.toFixed(2)}</ele>`;
    const time = timeMs === null ? '' : `<time>${new Date(timeMs).toISOString()}</time>`;
    lines.push(`      <trkpt ${formatPosition(lat, lon)}>${elevation}${time}</trkpt>`);
    if (index % POINTS_PER_STEP === POINTS_PER_STEP - 1) yield index / geometry.length;
  }
  lines.push('    </trkseg>', '  </trk>', '</gpx>', '');
  return lines.join('\n');
}

/** Returns a GPX 1.1 document with one `trkseg` for each segment. */
export function exportGpx(route: ExportedRoute): Promise<string> {
  return runSteps(writeGpx(route));
}

/** Returns a name that is valid on iOS, Android, Windows and in a `file:` URL. */
export function getGpxFileName(routeName: string): string {
  const words = routeName.replace(/[^\p{L}\p{M}\p{N}()_-]+/gu, ' ').trim();
  const baseName = [...words].slice(0, MAX_FILE_NAME_CODE_POINTS).join('').trimEnd();
  const isReserved = /^(|con|prn|aux|nul|com\d|lpt\d)$/i.test(baseName);
  return `${isReserved ? `Route ${baseName}`.trimEnd() : baseName}.gpx`;
}
