import {
  Color,
  createExpression,
  validateStyleMin,
  type StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import latest from '@maplibre/maplibre-gl-style-spec/dist/latest.json';

import { mapStyleNameSchema } from '../../models/geo';
import { mapColors } from '../../tokens';
import { OVERLAY_ANCHORS } from '../overlay';
import { AREA_FEATURE_LAYERS } from './areaFeatureLayers';
import { buildMapStyle } from './buildMapStyle';
import { formatElevationProperty } from './layerParts';
import { MAP_FONT_STACK } from './resources';

const SERVER_URL = 'https://maps.example.org';

interface SpecEntry {
  'sdk-support'?: Record<string, { android?: string; ios?: string }>;
}
const reference = latest as unknown as Record<string, Record<string, SpecEntry>>;
const operators = latest.expression_name.values as Record<string, SpecEntry>;

/** The spec lists the first supporting version, or else the URL of an open issue. */
function isSupportedByNative(entry: SpecEntry | undefined, capability: string): boolean {
  const { android = '', ios = '' } = entry?.['sdk-support']?.[capability] ?? {};
  return /^\d/.test(android) && /^\d/.test(ios);
}

function listStrings(value: unknown): string[] {
  return [value].flat(Infinity).filter((item) => typeof item === 'string');
}

function listUnsupportedFeatures(style: StyleSpecification): string[] {
  return style.layers.flatMap((layer) => {
    const entries = { ...reference[`layout_${layer.type}`], ...reference[`paint_${layer.type}`] };
    const values = { ...layer.layout, ...layer.paint };
    const properties = Object.entries(values).filter(([name, value]) => {
      const isDataDriven = listStrings(value).includes('get');
      return !isSupportedByNative(
        entries[name],
        isDataDriven ? 'data-driven styling' : 'basic functionality',
      );
    });
    const words = listStrings([Object.values(values), 'filter' in layer && layer.filter]);
    return [
      ...properties.map(([name]) => name),
      ...words.filter(
        (word) => word in operators && !isSupportedByNative(operators[word], 'basic functionality'),
      ),
    ];
  });
}

/** WCAG 2 contrast ratio. */
function computeContrastOnBlack(color: string): number {
  const [red = 0, green = 0, blue = 0] = (Color.parse(color)?.rgb ?? []).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05) / 0.05;
}

describe.each(mapStyleNameSchema.options)('the %s style', (name) => {
  const style = buildMapStyle(name, SERVER_URL);
  const layerIds = style.layers.map((layer) => layer.id);

  it('is valid against the MapLibre style spec', () => {
    expect(validateStyleMin(style)).toEqual([]);
  });

  it('uses only properties and operators that MapLibre Native supports', () => {
    expect(listUnsupportedFeatures(style)).toEqual([]);
  });

  it('sets every label in white at 20 points in the served font', () => {
    const labelStyles = style.layers
      .filter((layer) => layer.type === 'symbol')
      .map(({ layout, paint }) =>
        [layout?.['text-size'], layout?.['text-font'], paint?.['text-color']].join(),
      );
    expect(new Set(labelStyles)).toEqual(new Set([`20,${MAP_FONT_STACK},#FFFFFF`]));
  });

  it('draws every line at a contrast of at least 3:1', () => {
    const contrasts = style.layers
      .filter((layer) => layer.type === 'line')
      .flatMap((layer) => listStrings(layer.paint?.['line-color']))
      .filter((word) => word.startsWith('#') && word !== mapColors.ground)
      .map(computeContrastOnBlack);
    expect(contrasts).not.toEqual([]);
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(3);
  });

  it('shows dark grey where a tile is missing', () => {
    expect(style.layers[0]?.paint).toEqual({ 'background-color': '#1F1F1F' });
  });

  it('has the overlay anchors in their declared order', () => {
    const anchorIds: string[] = Object.values(OVERLAY_ANCHORS);
    expect(layerIds.filter((id) => anchorIds.includes(id))).toEqual(anchorIds);
  });

  it('covers the belowTiles anchor with the opaque ground of a loaded tile', () => {
    expect(style.layers[layerIds.indexOf(OVERLAY_ANCHORS.belowTiles) + 1]).toMatchObject({
      'source-layer': 'ground',
      paint: { 'fill-color': '#000000' },
    });
  });

  it('stays valid with the layers of an offline area', () => {
    const errors = validateStyleMin({
      ...style,
      sources: {
        ...style.sources,
        area: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
      },
      layers: [
        ...style.layers,
        ...AREA_FEATURE_LAYERS.map((layer) => ({ ...layer, source: 'area' })),
      ],
    });
    expect(errors).toEqual([]);
  });
});

describe('buildMapStyle', () => {
  it('keeps the URL templates that downloaded packs are stored under', () => {
    expect(buildMapStyle('satellite', `${SERVER_URL}/`, 'imperial')).toMatchObject({
      glyphs: `${SERVER_URL}/glyphs/{fontstack}/{range}.pbf`,
      sprite: `${SERVER_URL}/sprites/map`,
      sources: {
        topo: { tiles: [`${SERVER_URL}/tiles/topo/{z}/{x}/{y}`] },
        satellite: { tiles: [`${SERVER_URL}/tiles/satellite/{z}/{x}/{y}`] },
      },
    });
  });

  it('loads no imagery in the topo style', () => {
    expect(Object.keys(buildMapStyle('topo', SERVER_URL).sources)).toEqual(['topo']);
  });
});

describe('formatElevationProperty', () => {
  it.each([
    ['metric', 950, '950 m'],
    ['metric', -20, '-20 m'],
    ['metric', 2000, '2,000 m'],
    ['metric', 2043, '2,043 m'],
    ['metric', 2943, '2,943 m'],
    ['imperial', 4808, '15,774 ft'],
  ] as const)('formats in %s units %d as %s', (units, elevationM, expectedText) => {
    const expression = createExpression(formatElevationProperty(units));
    const feature = { type: 'Point' as const, properties: { elevationM } };
    expect(
      expression.result === 'success' && expression.value.evaluate({ zoom: 14 }, feature),
    ).toBe(expectedText.replace(' ', '\u00A0'));
  });
});
