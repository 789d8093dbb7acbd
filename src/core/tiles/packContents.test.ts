import { pointToTile } from '@mapbox/tilebelt';
import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import fc from 'fast-check';

import { formatTileUrl, listGlyphUrls, listPackUrls } from '@dev/preview/offlinePacks/packUrls';
import { AREA_BBOX, SERVER_URL } from '@test/offline/offlineSamples';

import { AREA_FEATURE_LAYERS } from '../map/style/areaFeatureLayers';
import { buildMapStyle } from '../map/style/buildMapStyle';
import type { MapStyleName } from '../models/geo';
import { getPackZoomRange } from './styleResources';

const MAX_CAMERA_ZOOM = 22;
const DEFAULT_FONT_STACK = 'Open Sans Regular,Arial Unicode MS Regular';

function listStoredUrls(packStyle: MapStyleName, minZoom = 10): Set<string> {
  const style = buildMapStyle(packStyle, SERVER_URL);
  const range = getPackZoomRange(style, { minZoom, maxZoom: 16 });
  return new Set(Object.values(listPackUrls(style, AREA_BBOX, range)).flat());
}

/** The renderer rounds the zoom down for vector tiles, and to the nearest for raster tiles. */
function listRequestedTileUrls(
  style: StyleSpecification,
  lon: number,
  lat: number,
  zoom: number,
): string[] {
  return Object.values(style.sources).flatMap((source) => {
    if (!('tiles' in source) || !source.tiles) throw new Error('source must list its tiles inline');
    const idealZoom =
      source.type === 'raster'
        ? Math.round(zoom + Math.log2(512 / (source.tileSize ?? 512)))
        : Math.floor(zoom);
    const tile = pointToTile(lon, lat, Math.min(idealZoom, source.maxzoom ?? MAX_CAMERA_ZOOM));
    return source.tiles.map((template) => formatTileUrl(template, tile));
  });
}

function listRequestedStyleUrls({ glyphs, layers, sprite }: StyleSpecification): string[] {
  const fontStacks = [...layers, ...AREA_FEATURE_LAYERS].flatMap((layer) =>
    layer.type === 'symbol' && layer.layout?.['text-field']
      ? String(layer.layout['text-font'] ?? DEFAULT_FONT_STACK)
      : [],
  );
  return [
    ...[...new Set(fontStacks)].flatMap((fontStack) => listGlyphUrls(glyphs!, fontStack)),
    ...['', '@2x'].flatMap((ratio) => [`${sprite}${ratio}.json`, `${sprite}${ratio}.png`]),
  ];
}

describe.each([
  { packStyle: 'topo', displayedStyle: 'topo', units: 'metric' },
  { packStyle: 'topo', displayedStyle: 'topo', units: 'imperial' },
  { packStyle: 'satellite', displayedStyle: 'satellite', units: 'metric' },
  { packStyle: 'satellite', displayedStyle: 'satellite', units: 'imperial' },
  { packStyle: 'satellite', displayedStyle: 'topo', units: 'metric' },
] as const)(
  'a $packStyle pack under the $units $displayedStyle style',
  ({ packStyle, displayedStyle, units }) => {
    const style = buildMapStyle(displayedStyle, SERVER_URL, units);

    it('has every glyph range and sprite that the style can request', () => {
      const storedUrls = listStoredUrls(packStyle);

      expect(listRequestedStyleUrls(style).filter((url) => !storedUrls.has(url))).toEqual([]);
    });

    it.each([10, 16])(
      'has every tile that a view inside it requests from minZoom %i on',
      (minZoom) => {
        const storedUrls = listStoredUrls(packStyle, minZoom);
        const [west, south, east, north] = AREA_BBOX;
        const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
        fc.assert(
          fc.property(
            between(west, east),
            between(south, north),
            between(minZoom, MAX_CAMERA_ZOOM),
            (lon, lat, zoom) => {
              expect(
                listRequestedTileUrls(style, lon, lat, zoom).filter((url) => !storedUrls.has(url)),
              ).toEqual([]);
            },
          ),
          { seed: 4, numRuns: 200 },
        );
      },
    );
  },
);
