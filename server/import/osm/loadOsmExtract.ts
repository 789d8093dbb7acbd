import type { ClientBase } from 'pg';

import type { Bbox } from '@core/models/geo';

import { copyRows, type CopyRow } from '../copyRows';
import { InputFileError } from '../inputFile';
import { readSqlFile } from '../sqlFile';
import { readOsmElements, type OsmElement } from './readOsmElements';

const NANODEGREES_PER_DEGREE = 1e9;

export interface OsmExtract {
  /** The bbox in the file's header, or else the extent of its nodes. */
  bbox: Bbox;
  elementCount: number;
}

function formatRow(element: OsmElement & { type: string }): CopyRow {
  // jsonb cannot hold U+0000.
  const tags = element.tags
    ? JSON.stringify(element.tags, (_, value: unknown) =>
        typeof value === 'string' ? value.replaceAll('\0', '') : value,
      )
    : null;
  switch (element.type) {
    case 'node':
      return ['n', element.id, tags, element.lon, element.lat, null];
    case 'way':
      return ['w', element.id, tags, null, null, `{${element.refs.join(',')}}`];
    case 'relation': {
      const wayIds = element.members.filter(({ type }) => type === 'way').map(({ ref }) => ref);
      return ['r', element.id, tags, null, null, `{${wayIds.join(',')}}`];
    }
  }
}

async function queryNodeExtent(client: ClientBase): Promise<Bbox | undefined> {
  const { rows } = await client.query<{ bbox: Bbox }>(
    'SELECT ARRAY[min(lon), min(lat), max(lon), max(lat)] AS bbox FROM osm_node_elements',
  );
  return rows[0]?.bbox;
}

/** Streams a PBF file into the temporary tables `osm_ways` and `osm_features`. */
export async function loadOsmExtract(client: ClientBase, path: string): Promise<OsmExtract> {
  let headerBbox: Bbox | undefined;
  async function* generateRows(): AsyncGenerator<CopyRow> {
    for await (const element of readOsmElements(path)) {
      if (element.type) {
        yield formatRow(element);
      } else if (element.bbox) {
        const { left, bottom, right, top } = element.bbox;
        const scale = NANODEGREES_PER_DEGREE;
        headerBbox = [left / scale, bottom / scale, right / scale, top / scale];
      }
    }
  }

  await client.query(await readSqlFile('osm/createElementTables.sql'));
  const elementCount = await copyRows(client, 'osm_elements', generateRows());
  await client.query(await readSqlFile('osm/buildGeometries.sql'));

  const { rowCount: wayCount } = await client.query('SELECT FROM osm_ways LIMIT 1');
  const bbox = headerBbox ?? (await queryNodeExtent(client));
  if (!wayCount || !bbox) {
    throw new InputFileError(path, 'the extract has no way with at least 2 nodes');
  }
  return { bbox, elementCount };
}
