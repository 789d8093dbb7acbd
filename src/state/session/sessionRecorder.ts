import type { TrackPoint } from '@core/models/session';
import type { Session } from '@core/session/session';
import type { SessionWriter } from '@data/sessionWriter';

/** The most that the death of the process can lose. */
const BATCH_DURATION_MS = 10_000;

/** `batch` waits until the batch is full, `flush` writes it now, `snapshot` also writes the state. */
export type WriteMode = 'batch' | 'flush' | 'snapshot';

export interface SessionRecorder {
  /** Resolves to `false` when the most recent write failed. */
  record(session: Session, fixes: readonly TrackPoint[], mode: WriteMode): Promise<boolean>;
}

/** Collects fixes into batches for `writer`. */
export function createSessionRecorder(writer: SessionWriter): SessionRecorder {
  let pendingFixes: TrackPoint[] = [];
  let batchEndMs = -Infinity;
  let isWritten = true;

  return {
    async record(session, fixes, mode) {
      pendingFixes = pendingFixes.concat(fixes);
      const newestMs = pendingFixes[pendingFixes.length - 1]?.t;
      const isBatchFull = newestMs !== undefined && newestMs >= batchEndMs;
      if (mode === 'batch' && !isBatchFull) return isWritten;

      const batch = pendingFixes;
      pendingFixes = [];
      if (newestMs !== undefined) batchEndMs = newestMs + BATCH_DURATION_MS;
      try {
        await writer.write(session, batch, mode === 'snapshot');
        isWritten = true;
      } catch {
        isWritten = false;
      }
      return isWritten;
    },
  };
}
