import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { after, before } from 'node:test';

import type { ClientBase } from 'pg';

import type { Bbox } from '@core/models/geo';
import type { PlaceKind } from '@core/models/place';

import type { ElevationModel } from '../import/elevation/elevationModel';
import type { ImportContext } from '../import/importStep';
import { replaceRegion } from '../import/regionTable';
import { getCurrentReleaseDirectory, getRegionOutputDirectory } from '../import/release';
import { DATA_STEPS } from '../import/steps/dataSteps';
import type { OsmTags } from '../routing/classifyWay';
import { createScratchDatabase, type ScratchDatabase } from './scratchDatabase';
import { toPosition, type TestPoint, type TestWay } from './testGraph';

export const TEST_BBOX: Bbox = [8.4, 46.4, 8.6, 46.6];

export interface TestRegion {
  name?: string;
  /** A way with a `name` tag is also a named trail on the map. */
  ways?: TestWay[];
  /** A node with a `kind` is also a place on the map. */
  nodes?: { point: TestPoint; tags: OsmTags; kind?: PlaceKind }[];
  /** Input files, by their path in the region directory. */
  files?: Record<string, Buffer | string>;
  sampleElevationM?: ElevationModel['sampleElevationM'];
}

/** Equal coordinates give equal ids, in every region. */
function getNodeId([eastM, northM]: TestPoint): number {
  return (eastM + 1e6) * 1e7 + northM + 1e6;
}

function formatCoordinates(point: TestPoint): string {
  const { lon, lat } = toPosition(point);
  return `${lon} ${lat}`;
}

/** Fills the tables that the import's earlier steps leave for `DATA_STEPS`. */
async function insertOsmData(
  client: ClientBase,
  regionId: number,
  region: TestRegion,
): Promise<void> {
  await client.query(`
    CREATE TEMP TABLE osm_ways (id bigint, node_ids bigint[], tags jsonb, geom geometry);
    CREATE TEMP TABLE osm_features (id text, tags jsonb, geom geometry)`);
  const insertMapFeature = (...values: unknown[]): Promise<unknown> =>
    client.query(
      `INSERT INTO map_features (region_id, id, layer, kind, name, geom)
       VALUES ($1, $2, $3, $4, $5, ST_Transform($6::geometry, 3857))`,
      [regionId, ...values],
    );

  for (const [id, { tags, points }] of (region.ways ?? []).entries()) {
    const line = `SRID=4326;LINESTRING(${points.map(formatCoordinates).join()})`;
    await client.query('INSERT INTO osm_ways VALUES ($1, $2, $3, $4)', [
      id,
      points.map(getNodeId),
      tags,
      line,
    ]);
    if (tags.name) await insertMapFeature(`w${id}`, 'trail_name', 'trail', tags.name, line);
  }
  for (const { point, tags, kind } of region.nodes ?? []) {
    const id = `n${getNodeId(point)}`;
    const geometry = `SRID=4326;POINT(${formatCoordinates(point)})`;
    await client.query('INSERT INTO osm_features VALUES ($1, $2, $3)', [id, tags, geometry]);
    if (kind) await insertMapFeature(id, 'place', kind, tags.name, geometry);
  }
}

export async function writeFiles(
  directory: string,
  files: TestRegion['files'] = {},
): Promise<void> {
  for (const [fileName, content] of Object.entries(files)) {
    await mkdir(path.dirname(path.join(directory, fileName)), { recursive: true });
    await writeFile(path.join(directory, fileName), content);
  }
}

/** A scratch database and a static directory, which last for the enclosing suite. */
export class TestEnvironment {
  database!: ScratchDatabase;
  staticDirectory!: string;

  /** `setUp` runs once both exist. */
  constructor(setUp?: () => Promise<unknown>) {
    before(async () => {
      this.database = await createScratchDatabase();
      this.staticDirectory = await mkdtemp(path.join(os.tmpdir(), 'duskline-test-'));
      await setUp?.();
    });
    after(async () => {
      await this.database.drop();
      await rm(this.staticDirectory, { recursive: true });
    });
  }

  get releaseDirectory(): string {
    return getCurrentReleaseDirectory(this.staticDirectory);
  }

  /** Runs `DATA_STEPS` alone, which takes milliseconds, and resolves to their warnings. */
  async importRegion(region: TestRegion): Promise<string[]> {
    const { name = 'test', sampleElevationM = () => 1000 } = region;
    const directory = await mkdtemp(path.join(this.staticDirectory, 'input-'));
    await writeFiles(directory, region.files);
    const warnings: string[] = [];
    const client = await this.database.pool.connect();
    try {
      await client.query('BEGIN');
      const id = await replaceRegion(client, { name, title: name, bbox: TEST_BBOX, credits: [] });
      await insertOsmData(client, id, region);
      const context = {
        client: client as ClientBase,
        region: { id, name, directory, bbox: TEST_BBOX },
        elevationModel: { sampleElevationM },
        regionOutputDirectory: getRegionOutputDirectory(this.releaseDirectory, name),
        reportWarning: (message: string): void => void warnings.push(message),
      } as ImportContext;
      for (const step of DATA_STEPS) await step.run(context);
      await client.query('COMMIT');
      return warnings;
    } finally {
      client.release(true);
    }
  }
}
