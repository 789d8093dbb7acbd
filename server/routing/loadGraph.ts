import type { Pool, PoolClient } from 'pg';

import { queryBatches } from '../database/queryBatches';
import { buildGraph } from './buildGraph';
import type { RoutingGraph } from './graph';
import type { WayProfile } from './wayProfile';
import { POINT_BYTE_COUNT, WayTable } from './wayTable';

/** A way that several regions contain is read from the newest, which may have closed it. */
const CURRENT_WAYS_SQL = `
  FROM routing_ways AS way
  WHERE profile <> 'null' AND NOT EXISTS (
    SELECT FROM routing_ways AS newer
    WHERE newer.way_key = way.way_key AND newer.region_id > way.region_id
  )`;

async function readWays(client: PoolClient): Promise<WayTable> {
  const { rows: totals } = await client.query<{ byteCount: string | null }>(
    `SELECT sum(octet_length(points)) AS "byteCount" ${CURRENT_WAYS_SQL}`,
  );
  const ways = new WayTable(Number(totals[0]?.byteCount ?? 0) / POINT_BYTE_COUNT);

  // Millions of ways have a few hundred distinct profiles, so they share the objects.
  const profilesByJson = new Map<string, WayProfile>();
  const sql = `SELECT profile::text, points ${CURRENT_WAYS_SQL}`;
  for await (const rows of queryBatches<{ profile: string; points: Buffer }>(client, sql)) {
    for (const row of rows) {
      const profile: WayProfile = profilesByJson.get(row.profile) ?? JSON.parse(row.profile);
      profilesByJson.set(row.profile, profile);
      ways.addWay(profile, row.points);
    }
  }
  return ways;
}

/** Builds the graph of all regions. Resolves to `null` when they have no walkable way. */
export async function loadGraph(pool: Pool): Promise<RoutingGraph | null> {
  const client = await pool.connect();
  let ways: WayTable;
  try {
    // One snapshot, so that an import cannot commit between the count and the rows.
    await client.query('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY');
    ways = await readWays(client);
  } finally {
    // Closing the connection ends the transaction and the cursor, after an error too.
    client.release(true);
  }
  return ways.profiles.length > 0 ? buildGraph(ways) : null;
}
