import fc from 'fast-check';
import { XMLValidator } from 'fast-xml-parser';

import { normalizeName } from '@core/library/routeName';
import type { GeometryPoint } from '@core/models/geo';
import { createLine } from '@test/routes/gpxText';
import { importContent } from '@test/routes/importContent';

import { exportGpx, getGpxFileName, type ExportedRoute } from './exportGpx';

const SPECIAL_NAME = 'Hütte & <Süd> / 1';

function createRoute(fields: Partial<ExportedRoute>): ExportedRoute {
  return {
    name: 'Ridge',
    geometry: createLine({ lengthM: 1000, pointCount: 4 }),
    segmentStartIndices: [0],
    timestamps: null,
    waypoints: [],
    ...fields,
  };
}

describe('exportGpx', () => {
  it('writes one trkseg for each segment', async () => {
    const xml = await exportGpx(createRoute({ segmentStartIndices: [0, 1, 3] }));
    expect(xml.match(/<trkseg>/g)).toHaveLength(3);
  });

  it('writes no time or elevation that a point lacks', async () => {
    const xml = await exportGpx(createRoute({ geometry: [[1, 2]] }));
    expect(xml).toContain('<trkpt lat="1.0000000" lon="2.0000000"></trkpt>');
    expect(xml).not.toContain('<time>');
  });

  it('writes coordinates that the schema allows', async () => {
    const xml = await exportGpx(createRoute({ geometry: [[1e-7, 179.99999999997]] }));
    expect(xml).toContain('lat="0.0000001" lon="-180.0000000"');
  });

  it('keeps a name with markup characters through export and import', async () => {
    const xml = await exportGpx(createRoute({ name: SPECIAL_NAME }));
    expect(XMLValidator.validate(xml)).toBe(true);
    expect((await importContent(xml)).name).toBe(SPECIAL_NAME);
  });

  it('removes characters that XML cannot represent', async () => {
    const xml = await exportGpx(createRoute({ name: 'a\u0001b\uD83Dc\uFFFF🥾' }));
    expect(xml).toContain('<name>abc🥾</name>');
  });

  it('preserves any route through export and import', async () => {
    const scaled = (limit: number, divisor: number) =>
      fc
        .integer({ min: -limit * divisor, max: limit * divisor - 1 })
        .map((value) => value / divisor);
    const position = fc.tuple(scaled(90, 1e7), scaled(180, 1e7));
    const point = fc.record({
      position,
      elevation: fc.option(fc.integer({ min: 1, max: 880_000 }).map((value) => value / 100)),
      timeMs: fc.option(fc.integer({ min: 0, max: 4e12 })),
      startsSegment: fc.nat(9).map((value) => value === 0),
    });
    const name = fc
      .oneof(
        fc.string({ unit: 'grapheme' }),
        fc.string({ unit: fc.constantFrom(...'&<>"\']#;amp! ') }),
      )
      .map((text) => normalizeName(text) ?? 'Ridge');
    const points = fc.array(point, { minLength: 1, maxLength: 400, size: 'max' });

    await fc.assert(
      fc.asyncProperty(
        name,
        points,
        fc.array(fc.tuple(position, name)),
        async (name, points, places) => {
          const timestamps = points.map(({ timeMs }) => timeMs);
          const expected = {
            name,
            geometry: points.map(({ position, elevation }): GeometryPoint =>
              elevation === null ? [...position] : [...position, elevation],
            ),
            segmentStartIndices: points.flatMap(({ startsSegment }, index) =>
              startsSegment || index === 0 ? [index] : [],
            ),
            timestamps: timestamps.some((timeMs) => timeMs !== null) ? timestamps : null,
            waypoints: places.map(([[lat, lon], label], order) => ({
              id: 'id',
              lat,
              lon,
              label,
              order,
            })),
          };
          const xml = await exportGpx(expected);
          expect(await importContent(xml, null, { createId: () => 'id' })).toMatchObject(expected);
        },
      ),
      { seed: 1, numRuns: 60 },
    );
  });
});

describe('getGpxFileName', () => {
  it.each([
    [SPECIAL_NAME, 'Hütte Süd 1.gpx'],
    ['../../etc/x', 'etc x.gpx'],
    ['50% #1?', '50 1.gpx'],
    ['富士山', '富士山.gpx'],
    ['🥾', 'Route.gpx'],
    ['CON', 'Route CON.gpx'],
  ])('turns %j into %j', (routeName, expected) => {
    expect(getGpxFileName(routeName)).toBe(expected);
  });

  it('stays within 255 bytes', () => {
    expect(Buffer.byteLength(getGpxFileName('𠀀'.repeat(80)))).toBeLessThanOrEqual(255);
  });
});
