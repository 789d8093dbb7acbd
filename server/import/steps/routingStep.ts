import { pairs } from 'd3-array';

import { computeDistanceM } from '@core/geo/distance';

import { queryBatches } from '../../database/queryBatches';
import { classifyWay, isBlockingBarrier, type OsmTags } from '../../routing/classifyWay';
import {
  BARRIER_NODE_ID,
  encodeWayPoints,
  INSERTED_NODE_ID,
  type WayPoint,
} from '../../routing/wayTable';
import { copyRows, type CopyRow } from '../copyRows';
import type { ElevationModel } from '../elevation/elevationModel';
import type { ImportContext, ImportStep } from '../importStep';

/** About one cell of a typical elevation model. */
const MAX_SEGMENT_LENGTH_M = 30;

type WayNode = Omit<WayPoint, 'elevationM'>;

interface WayRow {
  id: string;
  nodeIds: string[];
  tags: OsmTags;
  line: { coordinates: [lon: number, lat: number][] };
}

async function readBlockedNodeIds({ client }: ImportContext): Promise<Set<number>> {
  const nodeIds = new Set<number>();
  const sql = `SELECT id, tags FROM osm_features WHERE id LIKE 'n%' AND tags ? 'barrier'`;
  for await (const rows of queryBatches<{ id: string; tags: OsmTags }>(client, sql)) {
    for (const { id, tags } of rows) {
      if (isBlockingBarrier(tags)) nodeIds.add(Number(id.slice(1)));
    }
  }
  return nodeIds;
}

/** Subdivides long segments, so that their profile follows the terrain. */
function subdivideSegments(nodes: WayNode[]): WayNode[] {
  const followingNodes = pairs(nodes).flatMap(([from, to]) => {
    const partCount = Math.ceil(computeDistanceM(from, to) / MAX_SEGMENT_LENGTH_M);
    const insertedNodes = Array.from({ length: partCount - 1 }, (_, index) => ({
      nodeId: INSERTED_NODE_ID,
      lat: from.lat + ((to.lat - from.lat) * (index + 1)) / partCount,
      lon: from.lon + ((to.lon - from.lon) * (index + 1)) / partCount,
    }));
    return [...insertedNodes, to];
  });
  return [...nodes.slice(0, 1), ...followingNodes];
}

/** Returns the parts of a way that the elevation model covers. Elevations are never invented. */
function sampleElevations(nodes: WayNode[], elevationModel: ElevationModel): WayPoint[][] {
  let currentPart: WayPoint[] = [];
  const parts = [currentPart];
  for (const node of nodes) {
    const elevationM = elevationModel.sampleElevationM(node.lon, node.lat);
    if (elevationM !== null) {
      currentPart.push({ ...node, elevationM });
    } else if (currentPart.length > 0) {
      currentPart = [];
      parts.push(currentPart);
    }
  }
  return parts.filter((part) => part.length >= 2);
}

export const routingStep: ImportStep = {
  title: 'Routing graph',
  async run(context) {
    const { client, region, elevationModel } = context;
    const blockedNodeIds = await readBlockedNodeIds(context);
    const sql = `
      SELECT id, node_ids AS "nodeIds", tags, ST_AsGeoJSON(geom, 7)::json AS line
      FROM osm_ways WHERE tags ? 'highway'`;
    let wayCount = 0;
    let uncoveredCount = 0;

    for await (const ways of queryBatches<WayRow>(client, sql)) {
      const rows: CopyRow[] = [];
      for (const { id, nodeIds, tags, line } of ways) {
        const profile = classifyWay(tags);
        const nodes = line.coordinates.map(([lon, lat], index) => {
          const nodeId = Number(nodeIds[index]);
          return { nodeId: blockedNodeIds.has(nodeId) ? BARRIER_NODE_ID : nodeId, lat, lon };
        });
        const parts = sampleElevations(subdivideSegments(nodes), elevationModel);
        if (profile !== null && parts.length === 0) uncoveredCount += 1;
        for (const part of parts) {
          const wayKey = [id, part[0]?.nodeId, part.at(-1)?.nodeId].join('/');
          // A closed way is stored without points, so that it hides an older region's open copy.
          const bytes = `\\x${encodeWayPoints(profile === null ? [] : part).toString('hex')}`;
          rows.push([region.id, wayKey, JSON.stringify(profile), bytes]);
          if (profile !== null) wayCount += 1;
        }
      }
      await copyRows(client, 'routing_ways (region_id, way_key, profile, points)', rows);
    }

    if (uncoveredCount > 0) {
      context.reportWarning(`Ways outside elevation.tif are not routable: ${uncoveredCount}`);
    }
    return `${wayCount} walkable ways`;
  },
};
