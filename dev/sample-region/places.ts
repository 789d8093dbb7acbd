import type { Bbox, LatLon } from '@core/models/geo';

export const SAMPLE_REGION_NAME = 'glimmerdale';
export const SAMPLE_BBOX: Bbox = [8.42, 46.43, 8.58, 46.57];

export interface SamplePlace extends LatLon {
  name: string;
}

/** Every name is fictional, and the terrain has nothing to do with the real one at this position. */
export const PLACES = {
  larchford: { name: 'Larchford', lat: 46.478, lon: 8.528 },
  overlarch: { name: 'Overlarch', lat: 46.499, lon: 8.545 },
  marmotHut: { name: 'Marmot Hut', lat: 46.497, lon: 8.488 },
  twilightRefuge: { name: 'Refuge du Crépuscule', lat: 46.522, lon: 8.527 },
  lanternBivouac: { name: 'Lantern Bivouac', lat: 46.472, lon: 8.478 },
  marmotPeak: { name: 'Marmot Peak', lat: 46.522, lon: 8.478 },
  duskHorn: { name: 'Dusk Horn', lat: 46.54, lon: 8.512 },
  mountLantern: { name: 'Mount Lantern', lat: 46.476, lon: 8.454 },
  owlsTooth: { name: "Owl's Tooth", lat: 46.524, lon: 8.567 },
  foxHead: { name: 'Fox Head', lat: 46.449, lon: 8.496 },
  lanternPass: { name: 'Lantern Pass', lat: 46.497, lon: 8.456 },
  ibexSaddle: { name: 'Ibex Saddle', lat: 46.531, lon: 8.496 },
  mirrorLake: { name: 'Mirror Lake', lat: 46.506, lon: 8.478 },
  littleTarn: { name: 'Little Tarn', lat: 46.5265, lon: 8.521 },
  chapel: { name: 'Chapel of the Last Light', lat: 46.4875, lon: 8.5105 },
} satisfies Record<string, SamplePlace>;

export const SAMPLE_ROUTE_NAME = 'Marmot Peak from Larchford';
export const SAMPLE_ROUTE_PLACES = [PLACES.larchford, PLACES.marmotHut, PLACES.marmotPeak];
