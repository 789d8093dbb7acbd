import type { GeometryPoint } from '@core/models/geo';

export interface Recording {
  geometry: GeometryPoint[];
  timestamps: number[];
}

function getChildText(element: Element, name: string): string {
  return element.getElementsByTagNameNS('*', name)[0]?.textContent ?? '';
}

/** Reads the track points that have a time. It does not use the app's importer. */
export function parseRecording(gpxText: string): Recording {
  const gpx = new DOMParser().parseFromString(gpxText, 'application/xml');
  const recording: Recording = { geometry: [], timestamps: [] };
  for (const point of gpx.getElementsByTagNameNS('*', 'trkpt')) {
    const timeMs = Date.parse(getChildText(point, 'time'));
    if (Number.isNaN(timeMs)) continue;
    const lat = Number(point.getAttribute('lat'));
    const lon = Number(point.getAttribute('lon'));
    const ele = parseFloat(getChildText(point, 'ele'));
    recording.geometry.push(Number.isNaN(ele) ? [lat, lon] : [lat, lon, ele]);
    recording.timestamps.push(timeMs);
  }
  if (recording.geometry.length < 2) throw new Error('This file has no track with times.');
  return recording;
}
