import type { RouteShape } from '@core/models/route';
import type { TrackPoint } from '@core/models/session';
import { applyLocationFix } from '@core/session/applyLocationFix';
import { selectNewFixes } from '@core/session/fixes';
import { createSession, type Session } from '@core/session/session';
import { appendTrackPoint, EMPTY_TRACK, getTrackEndMs } from '@core/session/track';
import { deriveFollowedRoute } from '@core/session/turnBack';
import type { FileStorage, KeyValueStorage } from '@services/storage';

import { createRecordCollection } from './recordCollection';
import { routePointsFormat } from './routeFormats';
import { parsePointLines, snapshotFormat, type SnapshotRecord } from './sessionFormats';
import {
  createSessionWriter,
  getSessionPaths,
  JOURNAL_EXTENSION,
  NOTHING_WRITTEN,
  SESSION_DIRECTORY,
  type SessionWriter,
} from './sessionWriter';

export interface StoredSession {
  session: Session;
  writer: SessionWriter;
  /** `snapshot`: the session was rebuilt from its points alone. `route`: it has lost its route. */
  unreadablePart: 'everything' | 'snapshot' | 'route' | null;
}

export interface SessionRepository {
  /** Restores every session that has not been removed, newest first. */
  loadAll(): Promise<StoredSession[]>;
  /** Returns the writer for a session that has nothing on disk. */
  createWriter(): SessionWriter;
  /** Leaves an unreadable snapshot in storage. */
  remove(id: string): Promise<void>;
}

/**
 * A running session is a snapshot in the key-value storage and three files: a copy of its route,
 * its track up to the snapshot, and the journal of every fix.
 */
export function createSessionRepository(
  storage: KeyValueStorage,
  files: FileStorage,
): SessionRepository {
  const snapshots = createRecordCollection(storage, 'session', snapshotFormat);
  let unreadableIds: string[] = [];

  async function readPoints(path: string, byteOffset = 0): Promise<TrackPoint[]> {
    const text = await files.readText(path, byteOffset);
    return selectNewFixes(parsePointLines(text ?? ''), 0);
  }

  async function readRoute(path: string): Promise<RouteShape | null> {
    try {
      return routePointsFormat.parse((await files.readText(path)) ?? '');
    } catch {
      return null;
    }
  }

  async function restoreSession(
    record: SnapshotRecord,
    journalBytes: number,
  ): Promise<StoredSession> {
    const { hasRoute, journalOffset, ...snapshot } = record;
    const paths = getSessionPaths(snapshot.id);
    const originalRoute = hasRoute ? await readRoute(paths.route) : null;
    // Points after the snapshot come from a crash between the two writes; the replay repeats them.
    const track = (await readPoints(paths.track))
      .filter(({ t }) => t <= (snapshot.lastFix?.t ?? 0))
      .reduce(appendTrackPoint, EMPTY_TRACK);
    const parts = { ...snapshot, originalRoute, track };
    const fixes = await readPoints(paths.journal, Math.min(journalOffset, journalBytes));

    return {
      session: fixes.reduce(applyLocationFix, {
        ...parts,
        followedRoute: deriveFollowedRoute(parts),
      }),
      writer: createSessionWriter(snapshots, files, {
        journalBytes,
        trackEndMs: getTrackEndMs(track),
        hasRoute: originalRoute !== null,
      }),
      unreadablePart: hasRoute && !originalRoute ? 'route' : null,
    };
  }

  async function rebuildSession(id: string): Promise<StoredSession> {
    const paths = getSessionPaths(id);
    const journalFixes = await readPoints(paths.journal);
    // After "Continue hike", the journal starts later than the track.
    const earlierPoints = (await readPoints(paths.track)).filter(
      ({ t }) => t < (journalFixes[0]?.t ?? Infinity),
    );
    return buildFromFixes(id, [...earlierPoints, ...journalFixes]);
  }

  function buildFromFixes(id: string, fixes: TrackPoint[]): StoredSession {
    return {
      session: fixes.reduce(applyLocationFix, createSession(id, fixes[0]?.t ?? 0, null)),
      writer: createSessionWriter(snapshots, files, NOTHING_WRITTEN),
      unreadablePart: fixes.length > 0 ? 'snapshot' : 'everything',
    };
  }

  return {
    async loadAll() {
      const loaded = await snapshots.loadAll();
      unreadableIds = loaded.unreadableIds;
      const journalSizes = new Map(
        (await files.listFiles(SESSION_DIRECTORY))
          .filter(({ name }) => name.endsWith(JOURNAL_EXTENSION))
          .map(({ name, sizeBytes }) => [name.slice(0, -JOURNAL_EXTENSION.length), sizeBytes]),
      );
      const idsWithoutSnapshot = [...journalSizes.keys()].filter(
        (id) => !loaded.records.some((record) => record.id === id),
      );
      const stored = await Promise.all([
        ...loaded.records.map((record) =>
          restoreSession(record, journalSizes.get(record.id) ?? 0).catch(() =>
            buildFromFixes(record.id, []),
          ),
        ),
        ...idsWithoutSnapshot.map((id) => rebuildSession(id).catch(() => buildFromFixes(id, []))),
      ]);
      return stored.sort((first, second) => second.session.startedAtMs - first.session.startedAtMs);
    },

    createWriter: () => createSessionWriter(snapshots, files, NOTHING_WRITTEN),

    // In this order, a crash leaves either the whole session or nothing that `loadAll` restores.
    async remove(id) {
      const paths = getSessionPaths(id);
      await files.deleteFile(paths.journal);
      if (!unreadableIds.includes(id)) await snapshots.remove(id);
      await files.deleteFile(paths.track);
      await files.deleteFile(paths.route);
    },
  };
}
