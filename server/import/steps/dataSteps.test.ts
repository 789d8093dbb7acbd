import assert from 'node:assert/strict';
import path from 'node:path';
import { beforeEach, describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';

import sharp from 'sharp';

import type { Poi, RouteReply, TrailImage } from '@core/api/schemas';

import { findPhotos } from '../../content/findPhotos';
import { findPois } from '../../content/findPois';
import { loadGraph } from '../../routing/loadGraph';
import { Router } from '../../routing/router';
import { createWay, toPosition, type TestPoint } from '../../testing/testGraph';
import { createJpeg, ORIGIN_GPS_TAGS } from '../../testing/testImages';
import { TEST_BBOX, TestEnvironment } from '../../testing/testRegion';
import { EAST, WEST } from '../../testing/testRoutes';

const environment = new TestEnvironment();
beforeEach(() => environment.database.pool.query('DELETE FROM regions'));

describe('routing step', () => {
  async function planRoute(...points: TestPoint[]): Promise<RouteReply> {
    const graph = await loadGraph(environment.database.pool);
    assert.ok(graph);
    return new Router(graph).planRoute({ waypoints: points.map(toPosition), roundTrip: false });
  }

  it('samples the terrain between distant nodes', async () => {
    const ridgeLon = toPosition([500, 0]).lon;
    const sampleElevationM = (lon: number): number =>
      Math.abs(lon - ridgeLon) < 0.001 ? 1100 : 1000;
    await environment.importRegion({ ways: [createWay({}, WEST, EAST)], sampleElevationM });
    assert.equal((await planRoute(WEST, EAST)).ascentM, 100);
  });

  it('cuts a way at a private gate', async () => {
    await environment.importRegion({
      ways: [createWay({}, [-1000, 0], WEST, EAST)],
      nodes: [{ point: WEST, tags: { barrier: 'gate', access: 'private' } }],
    });
    await assert.rejects(planRoute([-1000, 0], EAST), /No trail connects/);
  });

  it('warns about ways outside the elevation model', async () => {
    const warnings = await environment.importRegion({
      ways: [createWay({}, WEST, EAST)],
      sampleElevationM: () => null,
    });
    assert.deepEqual(warnings, ['Ways outside elevation.tif are not routable: 1']);
  });

  it('connects two regions at a shared node', async () => {
    await environment.importRegion({ name: 'west', ways: [createWay({}, WEST, EAST)] });
    await environment.importRegion({
      name: 'east',
      ways: [createWay({}, [1000, 900], EAST, [2000, 0])],
    });
    assert.equal(Math.round((await planRoute(WEST, [2000, 0])).distanceM), 2000);
  });

  it('takes a way that two regions contain from the newer one', async () => {
    await environment.importRegion({ name: 'old', ways: [createWay({}, WEST, EAST)] });
    await environment.importRegion({
      name: 'new',
      ways: [createWay({ sac_scale: 'alpine_hiking' }, WEST, EAST)],
    });
    assert.ok((await planRoute(WEST, EAST)).difficulty.alpineM >= 1000);
  });

  it('drops a way that the newer of two regions has closed', async () => {
    await environment.importRegion({ name: 'old', ways: [createWay({}, WEST, EAST)] });
    await environment.importRegion({ name: 'new', ways: [createWay({ foot: 'no' }, WEST, EAST)] });
    assert.equal(await loadGraph(environment.database.pool), null);
  });
});

describe('points of interest', () => {
  const findAllPois = (): Promise<Poi[]> =>
    findPois(environment.database.pool, [-180, -90, 180, 90]);
  const createStatements = (value: unknown) => [
    { rank: 'normal', mainsnak: { datavalue: { value } } },
  ];
  const createDump = (...lines: string[]): Buffer => gzipSync(['[', ...lines].join('\n'));

  function createEntityLine({
    latitude = 46.5,
    globe = 'Q2',
    image = 'Lantern Pass.jpg',
  } = {}): string {
    const coordinate = {
      latitude,
      longitude: 8.5,
      globe: `http://www.wikidata.org/entity/${globe}`,
    };
    const entity = {
      id: 'Q1',
      labels: { en: { value: 'Lantern Pass' } },
      descriptions: { en: { value: 'mountain pass' } },
      claims: { P625: createStatements(coordinate), P18: createStatements(image) },
      sitelinks: { commonswiki: { title: 'Category' }, dewiki: { title: 'Laterne? Pass' } },
    };
    return `${JSON.stringify(entity)},`;
  }

  it('reads an entity from a dump without a closing bracket', async () => {
    await environment.importRegion({
      files: { 'wikidata.json.gz': createDump(createEntityLine()) },
    });
    assert.deepEqual(await findAllPois(), [
      {
        id: 'Q1',
        lat: 46.5,
        lon: 8.5,
        title: 'Lantern Pass',
        summary: 'Mountain pass.',
        imageUrl: null,
        imageCredit: null,
        articleUrl: 'https://de.wikipedia.org/wiki/Laterne%3F_Pass',
      },
    ]);
  });

  it('skips entities outside the region or on another globe', async () => {
    const dump = createDump(
      createEntityLine({ latitude: TEST_BBOX[3] + 1 }),
      createEntityLine({ globe: 'Q405' }),
    );
    await environment.importRegion({ files: { 'wikidata.json.gz': dump } });
    assert.deepEqual(await findAllPois(), []);
  });

  it('names the file and the line of an incomplete entity', async () => {
    const dump = createDump(createEntityLine(), createEntityLine().slice(0, 50));
    const result = environment.importRegion({ files: { 'wikidata.json.gz': dump } });
    await assert.rejects(result, /wikidata\.json\.gz: line 3 is not a complete Wikidata entity/);
  });

  it('names a dump whose gzip stream is truncated', async () => {
    const dump = createDump(createEntityLine()).subarray(0, -20);
    const result = environment.importRegion({ files: { 'wikidata.json.gz': dump } });
    await assert.rejects(result, /wikidata\.json\.gz: unexpected end of file/);
  });

  it('publishes the thumbnail that P18 names, with its credit', async () => {
    await environment.importRegion({
      files: {
        'wikidata.json.gz': createDump(createEntityLine()),
        'images/Lantern_Pass.jpg': await createJpeg(),
        'images/credits.json': '{"Lantern_Pass.jpg": {"author": "A. Marmot", "license": "CC0"}}',
      },
    });
    const [poi] = await findAllPois();
    assert.equal(poi?.imageCredit, 'A. Marmot, CC0');
    assert.equal(
      (await sharp(path.join(environment.releaseDirectory, poi.imageUrl!)).metadata()).width,
      40,
    );
  });

  it('does not publish a thumbnail without a credit', async () => {
    await environment.importRegion({
      files: {
        'wikidata.json.gz': createDump(createEntityLine()),
        'images/Lantern Pass.jpg': await createJpeg(),
      },
    });
    assert.equal((await findAllPois())[0]?.imageUrl, null);
  });

  it('does not follow a P18 value out of images/', async () => {
    await environment.importRegion({
      files: {
        'wikidata.json.gz': createDump(createEntityLine({ image: '../private.jpg' })),
        'images/LICENSE.txt': 'Author: A. Marmot',
        'private.jpg': await createJpeg(),
      },
    });
    assert.equal((await findAllPois())[0]?.imageUrl, null);
  });

  it('adds a feature with a wikipedia tag only where the dump has no entry', async () => {
    await environment.importRegion({
      files: { 'wikidata.json.gz': createDump(createEntityLine()) },
      nodes: [
        { point: WEST, tags: { name: 'Duplicate', wikipedia: 'fr:Col', wikidata: 'Q1' } },
        { point: EAST, tags: { name: 'Dusk Horn', natural: 'peak', wikipedia: 'ca:Dusk Horn' } },
      ],
    });
    assert.deepEqual((await findAllPois()).map((poi) => poi.title).sort(), [
      'Dusk Horn',
      'Lantern Pass',
    ]);
  });

  it('skips a wikipedia tag whose language would change the host', async () => {
    await environment.importRegion({
      nodes: [{ point: WEST, tags: { wikipedia: 'example.org/a:Title' } }],
    });
    assert.deepEqual(await findAllPois(), []);
  });
});

describe('photos step', () => {
  const findPhotosNear = (point: TestPoint): Promise<TrailImage[]> =>
    findPhotos(environment.database.pool, toPosition(point), 50);

  async function importPhoto(photo: Buffer | string, otherFiles = {}): Promise<string[]> {
    return environment.importRegion({ files: { 'photos/a.JPG': photo, ...otherFiles } });
  }

  it('finds a photo within the radius only', async () => {
    await importPhoto(await createJpeg({ IFD3: ORIGIN_GPS_TAGS }));
    const photoLists = [await findPhotosNear([45, 0]), await findPhotosNear([55, 0])];
    assert.deepEqual(
      photoLists.map((photos) => photos.length),
      [1, 0],
    );
  });

  it('publishes a smaller copy without metadata', async () => {
    await importPhoto(await createJpeg({ IFD3: ORIGIN_GPS_TAGS }, { width: 2000 }));
    const [photo] = await findPhotosNear(WEST);
    const { width, exif } = await sharp(
      path.join(environment.releaseDirectory, photo!.url),
    ).metadata();
    assert.deepEqual({ width, exif }, { width: 1280, exif: undefined });
  });

  it('credits the EXIF artist under the license of the directory', async () => {
    const jpeg = await createJpeg({ IFD0: { Artist: 'A. Marmot' }, IFD3: ORIGIN_GPS_TAGS });
    await importPhoto(jpeg, { 'photos/LICENSE.txt': 'License: CC BY 4.0\n' });
    assert.equal((await findPhotosNear(WEST))[0]?.credit, 'A. Marmot, CC BY 4.0');
  });

  it('converts the capture time to UTC', async () => {
    const times = { DateTimeOriginal: '2026:08:10 14:03:26', OffsetTimeOriginal: '+02:00' };
    await importPhoto(await createJpeg({ IFD2: times, IFD3: ORIGIN_GPS_TAGS }));
    assert.equal((await findPhotosNear(WEST))[0]?.takenAt, '2026-08-10T12:03:26.000Z');
  });

  it('skips a photo without a position and names it', async () => {
    const warnings = await importPhoto(await createJpeg());
    assert.match(warnings.join(), /a\.JPG: skipped: no GPS position/);
  });

  it('skips a truncated photo and names it', async () => {
    const jpeg = await createJpeg({ IFD3: ORIGIN_GPS_TAGS }, { width: 2000 });
    const warnings = await importPhoto(jpeg.subarray(0, jpeg.length / 2));
    assert.match(warnings.join(), /a\.JPG: skipped: .*premature end/i);
  });

  it('names an invalid credits file', async () => {
    const result = importPhoto(await createJpeg(), { 'photos/credits.json': '{"a.JPG": {}}' });
    await assert.rejects(result, /credits\.json: .*author/s);
  });
});
