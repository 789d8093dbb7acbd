import type { TrackPoint } from '@core/models/session';
import type { Session } from '@core/session/session';
import { getTrackEndMs, listTrackPoints } from '@core/session/track';
import type { FileStorage } from '@services/storage';

import type { RecordCollection } from './recordCollection';
import { routePointsFormat } from './routeFormats';
import { serializePointLines, type SnapshotRecord } from './sessionFormats';

export const SESSION_DIRECTORY = 'sessions';
export const JOURNAL_EXTENSION = '.journal';

/** Bounds the number of fixes that a restore replays. */
const SNAPSHOT_INTERVAL_MS = 10 * 60_000;

export function getSessionPaths(id: string): { journal: string; track: string; route: string } {
  const prefix = `${SESSION_DIRECTORY}/${id}`;
  return {
    journal: prefix + JOURNAL_EXTENSION,
    track: `${prefix}.track`,
    route: `${prefix}.route`,
  };
}

/** What is on disk for one session. */
export interface WrittenState {
  /** Can be too low after a failed append, which only makes a restore skip repeated fixes. */
  journalBytes: number;
  trackEndMs: number;
  hasRoute: boolean;
}

export const NOTHING_WRITTEN: WrittenState = {
  journalBytes: 0,
  trackEndMs: -Infinity,
  hasRoute: false,
};

export interface SessionWriter {
  /**
   * Appends `fixes`, which `session` already includes, to the journal. Also writes a snapshot when
   * one is due or `needsSnapshot` is set. After a rejection, the next call's snapshot catches up.
   */
  write(session: Session, fixes: readonly TrackPoint[], needsSnapshot: boolean): Promise<void>;
}

export function createSessionWriter(
  snapshots: RecordCollection<SnapshotRecord>,
  files: FileStorage,
  initialState: WrittenState,
): SessionWriter {
  const written = { ...initialState };
  let snapshotDueAtMs = -Infinity;

  async function appendFixes(id: string, fixes: readonly TrackPoint[]): Promise<void> {
    if (fixes.length === 0) return;
    const text = serializePointLines(fixes);
    await files.appendText(getSessionPaths(id).journal, text);
    written.journalBytes += text.length;
  }

  /** The record is written last, so it never refers to a route or track that is not on disk. */
  async function writeSnapshot(session: Session): Promise<void> {
    const { originalRoute, followedRoute: _derivedOnRestore, track, ...snapshot } = session;
    const paths = getSessionPaths(session.id);
    if (originalRoute && !written.hasRoute) {
      const { geometry, segmentStartIndices } = originalRoute;
      const text = routePointsFormat.serialize({ geometry, segmentStartIndices, timestamps: null });
      await files.writeText(paths.route, text);
      written.hasRoute = true;
    }
    const newPoints = listTrackPoints(track, written.trackEndMs);
    if (newPoints.length > 0) {
      await files.appendText(paths.track, serializePointLines(newPoints));
      written.trackEndMs = getTrackEndMs(track);
    }
    await snapshots.save({
      ...snapshot,
      hasRoute: written.hasRoute,
      journalOffset: written.journalBytes,
    });
  }

  return {
    async write(session, fixes, needsSnapshot) {
      const sessionTimeMs = session.lastFix?.t ?? session.startedAtMs;
      try {
        await appendFixes(session.id, fixes);
        if (needsSnapshot || sessionTimeMs >= snapshotDueAtMs) {
          await writeSnapshot(session);
          snapshotDueAtMs = sessionTimeMs + SNAPSHOT_INTERVAL_MS;
        }
      } catch (error) {
        snapshotDueAtMs = -Infinity;
        throw error;
      }
    },
  };
}
