import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { before, describe, it } from 'node:test';

import { pointToTile } from '@mapbox/tilebelt';

import type { Bbox, LatLon } from '@core/models/geo';
import { encodeOsmPbf, type OsmElements } from '@dev/sample-region/osmPbf';
import { encodeTestRaster } from '@test/import/geoTiff';
import { readImageryColor, readTileFeatures } from '@test/import/readTiles';
import {
  buildRequiredFiles,
  encodePlainImagery,
  encodeSlope,
  importFiles,
  type RegionFiles,
} from '@test/import/regionFiles';

import { TestEnvironment } from '../testing/testRegion';
import { readManifest } from './manifest';
import { removeRegion } from './removeRegion';

const WEST_BBOX: Bbox = [8.46, 46.5, 8.515, 46.51];
const EAST_BBOX: Bbox = [8.505, 46.5, 8.53, 46.51];
const WEST: LatLon = { lat: 46.505, lon: 8.47 };
const OVERLAP: LatLon = { lat: 46.505, lon: 8.51 };
const EAST: LatLon = { lat: 46.505, lon: 8.528 };

/** Two huts and a path between them. */
function buildElements(huts: [id: number, name: string, position: LatLon][]): OsmElements {
  return {
    nodes: huts.map(([id, name, position]) => ({
      id,
      ...position,
      tags: { tourism: 'alpine_hut', name },
    })),
    ways: [{ id: huts[0]?.[0] ?? 0, nodeIds: huts.map(([id]) => id), tags: { highway: 'path' } }],
    relations: [],
  };
}

const WEST_ELEMENTS = buildElements([
  [1, 'West Hut', WEST],
  [2, 'Old Name', OVERLAP],
]);
const WEST_FILES: RegionFiles = {
  ...buildRequiredFiles(WEST_BBOX, WEST_ELEMENTS),
  'imagery.tif': encodePlainImagery(WEST_BBOX, [255, 0, 0]),
  'credits.txt': 'West survey\n',
};
const EAST_FILES: RegionFiles = {
  ...buildRequiredFiles(
    EAST_BBOX,
    buildElements([
      [2, 'New Name', OVERLAP],
      [3, 'East Hut', EAST],
    ]),
  ),
  'elevation.tif': encodeSlope(EAST_BBOX, 2000),
  'imagery.tif': encodePlainImagery(EAST_BBOX, [0, 0, 255]),
  'credits.txt': 'East survey\n',
};

describe('importRegion', () => {
  const environment: TestEnvironment = new TestEnvironment(() =>
    importFiles(environment, 'west', WEST_FILES),
  );

  async function readPlaceNames(position: LatLon, zoom?: number): Promise<string[]> {
    const places = await readTileFeatures(environment.releaseDirectory, 'place', position, zoom);
    return places.map((place) => place.properties?.name);
  }

  function readColor(position: LatLon, zoom?: number): Promise<string | undefined> {
    return readImageryColor(
      path.join(environment.releaseDirectory, 'tiles/satellite'),
      position,
      zoom,
    );
  }

  async function readServedState(): Promise<unknown> {
    const { releaseDirectory, staticDirectory, database } = environment;
    const entries = await readdir(`${releaseDirectory}/tiles`, {
      recursive: true,
      withFileTypes: true,
    });
    const tiles = entries.filter((entry) => entry.isFile());
    return {
      releases: await readdir(path.join(staticDirectory, 'releases')),
      tiles: await Promise.all(
        tiles.map((tile) => readFile(path.join(tile.parentPath, tile.name))),
      ),
      manifest: await readManifest(releaseDirectory),
      features: (await database.pool.query('SELECT * FROM map_features ORDER BY id, layer')).rows,
    };
  }

  describe('with a bad file', () => {
    const extract = encodeOsmPbf(WEST_ELEMENTS, WEST_BBOX);
    const sixteenBitImagery = {
      bbox: WEST_BBOX,
      size: 2,
      arrayType: Uint16Array,
      getSamples: () => [1, 2, 3],
    };
    const cases: [
      description: string,
      fileName: string,
      content: Buffer | string,
      cause: RegExp,
    ][] = [
      ['an empty', 'extract.osm.pbf', '', /not an OpenStreetMap PBF/],
      ['an XML', 'extract.osm.pbf', '<osm version="0.6"></osm>', /not an OpenStreetMap PBF/],
      ['a truncated', 'extract.osm.pbf', extract.subarray(0, -20), /ends in the middle of a block/],
      [
        'a corrupt',
        'extract.osm.pbf',
        Buffer.from(extract).fill(7, extract.length - 40),
        /cannot be decoded/,
      ],
      [
        'a wayless',
        'extract.osm.pbf',
        encodeOsmPbf({ ...WEST_ELEMENTS, ways: [] }, WEST_BBOX),
        /no way/,
      ],
      ['a text', 'elevation.tif', 'not an image', /not a readable TIFF/],
      ['a truncated', 'elevation.tif', encodeSlope(WEST_BBOX).subarray(0, -500), /truncated/],
      ['a distant', 'elevation.tif', encodeSlope([1, 46.5, 2, 46.51]), /does not overlap/],
      [
        'a 16-bit',
        'imagery.tif',
        encodeTestRaster(sixteenBitImagery),
        /expected 8 bits per sample/,
      ],
    ];
    for (const [description, fileName, content, cause] of cases) {
      it(`names ${description} ${fileName} and leaves the served data intact`, async () => {
        const expectedState = await readServedState();
        await assert.rejects(
          importFiles(environment, 'west', { ...WEST_FILES, [fileName]: content }),
          { message: new RegExp(`west/${fileName}: .*${cause.source}`) },
        );
        assert.deepEqual(await readServedState(), expectedState);
      });
    }

    it('names a missing required file', async () => {
      await assert.rejects(
        importFiles(environment, 'west', { 'extract.osm.pbf': extract }),
        /west\/elevation\.tif: this required file does not exist/,
      );
    });
  });

  describe('of a second, overlapping region', () => {
    before(() => importFiles(environment, 'east', EAST_FILES));

    it('keeps the first region and adds the second', async () => {
      assert.deepEqual(await readPlaceNames(WEST), ['West Hut']);
      assert.deepEqual(await readPlaceNames(EAST), ['East Hut']);
    });

    it('draws a shared feature once, from the newer region', async () => {
      assert.deepEqual(await readPlaceNames(OVERLAP), ['New Name']);
    });

    it('ends the older contours where the newer region begins', async () => {
      const contours = await readTileFeatures(environment.releaseDirectory, 'contour', OVERLAP);
      const olderLongitudes = contours
        .filter((contour) => contour.properties?.elevationM < 2000)
        .flatMap(({ geometry }) => (geometry.type === 'LineString' ? geometry.coordinates : []))
        .map(([lon = NaN]) => lon);
      assert.equal(Math.max(...olderLongitudes).toFixed(4), EAST_BBOX[0].toFixed(4));
    });

    it('merges the imagery in a shared tile, with the newer on top', async () => {
      const colors = [await readColor(WEST, 10), await readColor(OVERLAP, 10)];
      assert.deepEqual(colors, ['red', 'blue']);
    });

    it('lists the credits of both regions', async () => {
      const manifest = await readManifest(environment.releaseDirectory);
      assert.deepEqual(manifest?.credits, [
        '© OpenStreetMap contributors, ODbL',
        'West survey',
        'East survey',
      ]);
    });

    describe('and then of the first again, smaller and without imagery', () => {
      const hut: LatLon = { lat: 46.505, lon: 8.49 };
      const bbox: Bbox = [8.485, 46.5, 8.5, 46.51];
      const elements = buildElements([
        [4, 'Rebuilt Hut', hut],
        [5, 'Annex', { ...hut, lon: 8.495 }],
      ]);
      before(() => importFiles(environment, 'west', buildRequiredFiles(bbox, elements)));

      it('replaces the features', async () => {
        assert.deepEqual((await readPlaceNames(hut)).sort(), ['Annex', 'Rebuilt Hut']);
      });

      it('deletes the tiles that no region covers any more', () => {
        const [x, y] = pointToTile(WEST.lon, WEST.lat, 14);
        assert.equal(existsSync(`${environment.releaseDirectory}/tiles/topo/14/${x}/${y}`), false);
      });

      it('removes only its own imagery from a shared tile', async () => {
        const colors = [await readColor(WEST, 10), await readColor(OVERLAP, 10)];
        assert.deepEqual(colors, ['transparent', 'blue']);
      });

      it('lists each region once', async () => {
        const manifest = await readManifest(environment.releaseDirectory);
        assert.deepEqual(manifest?.regions, [
          { name: 'East', bbox: EAST_BBOX },
          { name: 'West', bbox },
        ]);
      });

      it('deletes the superseded releases', async () => {
        assert.equal((await readdir(path.join(environment.staticDirectory, 'releases'))).length, 1);
      });
    });
  });

  describe('followed by removeRegion', () => {
    const removeByName = (name: string): Promise<void> =>
      removeRegion(environment.database.pool, environment.staticDirectory, name);
    before(() => removeByName('East'));

    it('lists only the remaining region', async () => {
      const manifest = await readManifest(environment.releaseDirectory);
      assert.deepEqual(
        manifest?.regions.map(({ name }) => name),
        ['West'],
      );
    });

    it('redraws a shared tile without the removed region', async () => {
      assert.deepEqual(await readPlaceNames(OVERLAP, 10), ['Rebuilt Hut']);
    });

    it('deletes the photos and imagery of the removed region', async () => {
      assert.deepEqual(await readdir(path.join(environment.releaseDirectory, 'regions')), ['west']);
    });

    it('lists the imported regions when the name is unknown', async () => {
      await assert.rejects(removeByName('east'), /"east" \(imported regions: west\)/);
    });
  });
});
