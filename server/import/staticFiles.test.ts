import assert from 'node:assert/strict';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';
import { gunzipSync } from 'node:zlib';

import type { Feature } from 'geojson';
import Pbf from 'pbf';
import sharp from 'sharp';

import { getPinIconName, MAP_FONT_STACK } from '@core/map/style/resources';
import type { TileLayerName } from '@core/map/style/tileSchema';
import type { Bbox, LatLon } from '@core/models/geo';
import { placeKindSchema } from '@core/models/place';
import type { OsmElements, Tags } from '@dev/sample-region/osmPbf';
import { readTileFeatures } from '@test/import/readTiles';
import { buildRequiredFiles, importFiles } from '@test/import/regionFiles';

import { TestEnvironment } from '../testing/testRegion';
import { readManifest } from './manifest';

const BBOX: Bbox = [8.47, 46.5, 8.56, 46.512];
/** The features lie within 1 km northeast of this point, in one tile of zoom 14. */
const ORIGIN: LatLon = { lat: 46.5, lon: 8.505 };
const MISSING_NODE_ID = 9999;

function buildElements(): OsmElements {
  const elements: OsmElements = { nodes: [], ways: [], relations: [] };
  // One unit is 0.0001°, about 10 m.
  const addNode = (east: number, north: number, tags: Tags = {}): number => {
    const position = { lat: ORIGIN.lat + north / 1e4, lon: ORIGIN.lon + east / 1e4 };
    return elements.nodes.push({ id: elements.nodes.length + 1, ...position, tags });
  };
  const addWay = (nodeIds: number[], tags: Tags = {}): number =>
    elements.ways.push({ id: elements.ways.length + 1, nodeIds, tags });
  const addLine = (north: number, tags: Tags): number =>
    addWay([addNode(0, north), addNode(90, north)], tags);
  const addSquare = (east: number, north: number, size: number, tags?: Tags): number => {
    const first = addNode(east, north);
    const corners = [
      addNode(east + size, north),
      addNode(east + size, north + size),
      addNode(east, north + size),
    ];
    return addWay([first, ...corners, first], tags);
  };

  addSquare(10, 10, 2, { building: 'yes', tourism: 'alpine_hut', name: 'Building Hut' });
  addSquare(80, 10, 2, { building: 'yes', tourism: 'alpine_hut' });
  addNode(81, 11, { tourism: 'alpine_hut', name: 'Node Hut' });
  addNode(50, 90, { natural: 'peak', name: 'High Peak', ele: '2943.4 m' });
  addNode(60, 90, { natural: 'peak', name: 'Low Peak', ele: '2900' });
  addNode(5, 90, { natural: 'saddle', name: 'छो ला', 'name:en': 'Cho La', ele: 'about 9,000 ft' });

  addLine(20, { highway: 'path', sac_scale: 'demanding_mountain_hiking' });
  addLine(22, { highway: 'path', sac_scale: 'alpine_hiking' });
  const viaFerrataId = addLine(24, { highway: 'path', via_ferrata_scale: '3', name: 'Ladder' });
  elements.relations.push({
    id: 3,
    members: [{ wayId: viaFerrataId, role: '' }],
    tags: { type: 'route', route: 'hiking', name: 'Ladder' },
  });
  const routeMember = { wayId: addLine(26, { highway: 'path' }), role: '' };
  elements.relations.push({
    id: 1,
    members: [routeMember],
    tags: { type: 'route', route: 'hiking', ref: 'GR 1' },
  });
  addWay([addNode(0, 30), addNode(20, 30), MISSING_NODE_ID, addNode(70, 30), addNode(90, 30)], {
    highway: 'track',
  });

  const members = [
    { wayId: addSquare(30, 40, 30), role: 'outer' },
    { wayId: addSquare(40, 50, 10), role: 'inner' },
  ];
  elements.relations.push({ id: 2, members, tags: { type: 'multipolygon', natural: 'water' } });
  return elements;
}

function decodeCodePoints(glyphFile: Buffer): number[] {
  const codePoints: number[] = [];
  const readGlyph = (tag: number, _: null, pbf: Pbf): unknown =>
    tag === 1 && codePoints.push(pbf.readVarint());
  const readStack = (tag: number, _: null, pbf: Pbf): unknown =>
    tag === 3 && pbf.readMessage(readGlyph, null);
  new Pbf(gunzipSync(glyphFile)).readFields(
    (_tag, _, pbf) => pbf.readMessage(readStack, null),
    null,
  );
  return codePoints;
}

describe('static files of an import', () => {
  const environment: TestEnvironment = new TestEnvironment(() =>
    importFiles(environment, 'valley', buildRequiredFiles(BBOX, buildElements())),
  );
  const getPath = (relativePath: string): string =>
    path.join(environment.releaseDirectory, relativePath);

  async function readFeatures(
    layer: TileLayerName,
    kind: string,
    zoom?: number,
  ): Promise<Feature[]> {
    const features = await readTileFeatures(environment.releaseDirectory, layer, ORIGIN, zoom);
    return features.filter((feature) => feature.properties?.kind === kind);
  }

  function listValues(features: Feature[], property: string): unknown[] {
    return features.map((feature) => feature.properties?.[property]).sort();
  }

  it('has each hut once, whether mapped as a building, or as a node in one', async () => {
    assert.deepEqual(listValues(await readFeatures('place', 'hut'), 'name'), [
      'Building Hut',
      'Node Hut',
    ]);
  });

  it('rounds a tagged elevation', async () => {
    assert.deepEqual(listValues(await readFeatures('place', 'peak'), 'elevationM'), [2900, 2943]);
  });

  it('leaves out an elevation that is not a number of meters', async () => {
    assert.deepEqual(listValues(await readFeatures('place', 'pass'), 'elevationM'), [undefined]);
  });

  it('uses the English name where the fonts lack the local script', async () => {
    assert.deepEqual(listValues(await readFeatures('place', 'pass'), 'name'), ['Cho La']);
  });

  it('has only the higher of two close peaks at a low zoom', async () => {
    assert.deepEqual(listValues(await readFeatures('place', 'peak', 11), 'name'), ['High Peak']);
  });

  it('classifies trails by difficulty', async () => {
    const trails = await readTileFeatures(environment.releaseDirectory, 'trail', ORIGIN);
    assert.deepEqual(listValues(trails, 'kind'), ['alpine', 'demanding', 'hiking', 'track']);
  });

  it('classifies a path with a via ferrata grade as a via ferrata', async () => {
    assert.deepEqual(listValues(await readFeatures('trail_name', 'via_ferrata'), 'name'), [
      'Ladder',
    ]);
  });

  it('names a trail after its hiking route', async () => {
    assert.deepEqual(listValues(await readFeatures('trail_name', 'trail'), 'name'), ['GR 1']);
  });

  it('leaves a gap where the extract lacks a node of a way', async () => {
    const [track] = await readFeatures('trail', 'track');
    assert.ok(track?.geometry.type === 'MultiLineString');
    assert.equal(track.geometry.coordinates.length, 2);
  });

  it('keeps the island of a lake', async () => {
    const [lake] = await readFeatures('water', 'lake');
    assert.ok(lake?.geometry.type === 'Polygon');
    assert.equal(lake.geometry.coordinates.length, 2);
  });

  it('marks every fifth contour as an index contour', async () => {
    assert.deepEqual(
      listValues(await readFeatures('contour', 'regular'), 'elevationM'),
      [1020, 1040, 1060, 1080],
    );
    assert.deepEqual(listValues(await readFeatures('contour', 'index'), 'elevationM'), [1100]);
  });

  it('has ground at every zoom, in a tile without features too', async () => {
    for (let zoom = 0; zoom <= 14; zoom += 1) {
      const emptyPosition = { lat: 46.505, lon: 8.555 };
      const ground = await readTileFeatures(
        environment.releaseDirectory,
        'ground',
        emptyPosition,
        zoom,
      );
      assert.equal(ground.length, 1, `zoom ${zoom}`);
    }
  });

  it('states the size of a tile in the manifest', async () => {
    const manifest = await readManifest(environment.releaseDirectory);
    const { size } = await stat(getPath('tiles/topo/10/536/362'));
    assert.deepEqual(manifest?.tileSets.topo.meanTileBytes[10], { '536/362': size });
  });

  it('has all 256 glyph ranges', async () => {
    assert.equal((await readdir(getPath(`glyphs/${MAP_FONT_STACK}`))).length, 256);
  });

  it('has glyphs of the fallback font', async () => {
    const glyphFile = await readFile(getPath(`glyphs/${MAP_FONT_STACK}/1024-1279.pbf`));
    assert.ok(decodeCodePoints(glyphFile).includes('Ж'.charCodeAt(0)));
  });

  for (const [baseName, expectedSize] of [
    ['map', 36],
    ['map@2x', 72],
  ] as const) {
    it(`has a drawn ${expectedSize}-pixel pin for every place kind in ${baseName}.png`, async () => {
      const index = JSON.parse(await readFile(getPath(`sprites/${baseName}.json`), 'utf8'));
      for (const kind of placeKindSchema.options) {
        const { x: left, y: top, width, height } = index[getPinIconName(kind)];
        const pin = sharp(getPath(`sprites/${baseName}.png`)).extract({ left, top, width, height });
        assert.equal(width, expectedSize);
        assert.ok((await pin.raw().toBuffer()).includes(255));
      }
    });
  }
});
