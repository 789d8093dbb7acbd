import { routeSummarySchema, type Route, type Waypoint } from '@core/models/route';
import type { SessionRecord } from '@core/models/session';
import type { FileStorage, KeyValueStorage } from '@services/storage';

import { createRecordCollection } from './recordCollection';
import {
  routeMetadataFormat,
  routePointsFormat,
  routeRecordFormat,
  routeWaypointsFormat,
  type RouteMetadata,
  type RouteRecord,
} from './routeFormats';
import { createStoredValue } from './storedValue';
import { UnreadableDataError } from './versionedJson';

const COLLECTION_NAME = 'routes';
const FILE_EXTENSION = '.jsonl';

export interface RouteRepository {
  /** Reads a route's file only when its record is missing or unreadable. */
  loadRecords(): Promise<{ records: RouteRecord[]; unreadableCount: number }>;
  loadRoute(id: string): Promise<Route>;
  /** Reads no geometry. */
  loadWaypoints(record: RouteRecord): Promise<Waypoint[]>;
  saveRoute(route: Route, session: SessionRecord | null): Promise<RouteRecord>;
  renameRoute(id: string, name: string, updatedAt: string): Promise<RouteRecord>;
  deleteRoute(id: string): Promise<void>;
  getStorageBytes(): Promise<number>;
}

function getFilePath(id: string): string {
  return `${COLLECTION_NAME}/${id}${FILE_EXTENSION}`;
}

function buildRecord(pointsLine: string, { summary, session }: RouteMetadata): RouteRecord {
  return { id: summary.id, summary, session, metadataOffset: pointsLine.length + 1 };
}

/**
 * Stores each route in one self-describing file of two lines: its points, then its metadata.
 * The key-value record is an index for start-up. It is rebuilt from the file when it is missing,
 * as after a restore from an iOS backup, which includes files but not AsyncStorage.
 */
export function createRouteRepository(
  storage: KeyValueStorage,
  files: FileStorage,
): RouteRepository {
  const collection = createRecordCollection(storage, COLLECTION_NAME, routeRecordFormat);

  async function readFile(id: string): Promise<{ pointsLine: string; metadata: RouteMetadata }> {
    const text = await files.readText(getFilePath(id));
    if (text === null) throw new UnreadableDataError(`the file of route ${id} is missing`);
    const lineEndIndex = text.indexOf('\n');
    const metadata = routeMetadataFormat.parse(text.slice(lineEndIndex + 1));
    if (metadata.summary.id !== id) {
      throw new UnreadableDataError(`the file of route ${id} has id ${metadata.summary.id}`);
    }
    return { pointsLine: text.slice(0, lineEndIndex), metadata };
  }

  /** Keeps a copy of an unreadable record, and ignores failure: the next start-up rebuilds it. */
  async function saveRecord(record: RouteRecord): Promise<void> {
    const stored = createStoredValue(storage, `${COLLECTION_NAME}/${record.id}`, routeRecordFormat);
    try {
      await stored.load();
      await stored.save(record);
    } catch {
      // The file holds the same data.
    }
  }

  /** Ignores failure: the next start-up removes a record that has no file. */
  function removeRecord(id: string): Promise<void> {
    return collection.remove(id).catch(() => undefined);
  }

  async function writeFile(pointsLine: string, metadata: RouteMetadata): Promise<RouteRecord> {
    const record = buildRecord(pointsLine, metadata);
    // A crash between the two writes must leave no record rather than an outdated one.
    await collection.remove(record.id);
    const metadataLine = routeMetadataFormat.serialize(metadata);
    await files.writeText(getFilePath(record.id), `${pointsLine}\n${metadataLine}\n`);
    await saveRecord(record);
    return record;
  }

  async function listFileIds(): Promise<string[]> {
    return (await files.listFiles(COLLECTION_NAME))
      .filter(({ name }) => name.endsWith(FILE_EXTENSION))
      .map(({ name }) => name.slice(0, -FILE_EXTENSION.length));
  }

  return {
    async loadRecords() {
      const loaded = await collection.loadAll();
      const unindexedIds = new Set([...loaded.unreadableIds, ...(await listFileIds())]);
      const records: RouteRecord[] = [];
      for (const record of loaded.records) {
        // A record without a file is the remainder of an interrupted deletion.
        if (unindexedIds.delete(record.id)) records.push(record);
        else await removeRecord(record.id);
      }

      let unreadableCount = 0;
      for (const id of unindexedIds) {
        try {
          const { pointsLine, metadata } = await readFile(id);
          const record = buildRecord(pointsLine, metadata);
          records.push(record);
          await saveRecord(record);
        } catch {
          unreadableCount += 1;
        }
      }
      return { records, unreadableCount };
    },

    async loadRoute(id) {
      const { pointsLine, metadata } = await readFile(id);
      const { summary, waypoints } = metadata;
      return { ...summary, ...routePointsFormat.parse(pointsLine), waypoints };
    },

    async loadWaypoints({ id, metadataOffset }) {
      const metadataLine = await files.readText(getFilePath(id), metadataOffset);
      return routeWaypointsFormat.parse(metadataLine ?? '').waypoints;
    },

    async saveRoute(route, session) {
      const { geometry, segmentStartIndices, timestamps, waypoints } = route;
      // JSON.stringify writes an undefined or NaN elevation as null, which the format does not allow.
      const pointsLine = routePointsFormat.serialize({
        geometry: geometry.map((point) =>
          Number.isFinite(point[2]) ? point : [point[0], point[1]],
        ),
        segmentStartIndices,
        timestamps,
      });
      return writeFile(pointsLine, {
        summary: routeSummarySchema.parse(route),
        session,
        waypoints,
      });
    },

    async renameRoute(id, name, updatedAt) {
      const { pointsLine, metadata } = await readFile(id);
      const summary = routeSummarySchema.parse({ ...metadata.summary, name, updatedAt });
      return writeFile(pointsLine, { ...metadata, summary });
    },

    async deleteRoute(id) {
      // On a full disk the key-value database needs the space that the file frees.
      await files.deleteFile(getFilePath(id));
      await removeRecord(id);
    },

    async getStorageBytes() {
      const routeFiles = await files.listFiles(COLLECTION_NAME);
      return routeFiles.reduce((totalBytes, { sizeBytes }) => totalBytes + sizeBytes, 0);
    },
  };
}
