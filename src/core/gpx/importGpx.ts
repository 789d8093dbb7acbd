import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

import { buildRoute } from '../library/buildRoute';
import { normalizeName } from '../library/routeName';
import type { Route, Waypoint } from '../models/route';
import { computeGeometryStats } from '../route/profile';
import { GpxError, MAX_FILE_BYTES } from './gpxError';
import { parseGpx } from './parseGpx';
import { runSteps, type RunOptions } from './runSteps';

const DEFAULT_NAME = 'Imported route';

export interface GpxFile {
  name: string | null;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface ImportOptions extends RunOptions {
  createId: () => string;
  nowMs: number;
}

function decodeGpxBytes(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, getEncoding(bytes, { defaultEncoding: 'utf-8' }));
}

function* buildImportedRoute(
  bytes: Uint8Array,
  fileName: string | null,
  { createId, nowMs }: ImportOptions,
): Generator<number, Route> {
  const text = decodeGpxBytes(bytes);
  yield 0;
  const { name, track, isJoinedWaypoints, namedWaypoints } = yield* parseGpx(text);
  const waypoints: Waypoint[] = [];
  for (const waypoint of namedWaypoints) {
    waypoints.push({ ...waypoint, id: createId(), order: waypoints.length });
    yield 1;
  }
  const stats = computeGeometryStats(track);
  yield 1;
  const createdAt = new Date(nowMs).toISOString();
  const route = buildRoute(
    {
      ...track,
      id: createId(),
      name: name ?? normalizeName((fileName ?? '').replace(/(\.gpx|\.xml)+$/i, '')) ?? DEFAULT_NAME,
      kind: 'imported',
      isJoinedWaypoints,
      waypoints,
      createdAt,
      updatedAt: createdAt,
    },
    stats,
  );
  // The caller stores the route next, which is another long step.
  yield 1;
  return route;
}

/** Reads `file` into a route, without storing it. Rejects with `GpxError` for a bad file. */
export async function importGpx(file: GpxFile, options: ImportOptions): Promise<Route> {
  if (file.sizeBytes > MAX_FILE_BYTES) throw new GpxError('tooLarge');
  const bytes = await file.readBytes();
  // A document provider that does not know the size reports 0.
  if (bytes.length > MAX_FILE_BYTES) throw new GpxError('tooLarge');
  return runSteps(buildImportedRoute(bytes, file.name, options), options);
}
