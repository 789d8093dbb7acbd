import type { StoreApi } from 'zustand/vanilla';

import type { Place } from '@core/models/place';
import type { SnowType, TrackPoint } from '@core/models/session';
import type { Session, SessionRoute } from '@core/session/session';
import type { NavigationStatus } from '@core/session/status';

/** A hike that has ended and is not in Routes yet. */
export interface UnsavedHike {
  id: string;
  name: string;
  startedAtMs: number;
  distanceM: number;
  /** `stale`: left running for over a day. `damaged`: rebuilt from its journal. */
  reason: 'stale' | 'damaged' | 'save-failed';
}

/** No action rejects. Each waits for `load`, and failures are reported through `messages`. */
export interface SessionState {
  /** The running session. */
  session: Session | null;
  /** `null` exactly when `session` is. */
  status: NavigationStatus | null;
  /** Huts near the session, from the stored offline areas. */
  huts: readonly Place[];
  /** `true` while the running session cannot be written to disk. Navigation goes on. */
  isStorageFailing: boolean;
  /** The app offers to save or discard each of these. */
  unsavedHikes: UnsavedHike[];
  /** The session that Stop ended last, which `continueSession` can resume. */
  continuableSessionId: string | null;
  load(): Promise<void>;
  /** Does nothing while a session runs. */
  startSession(route: SessionRoute | null): Promise<void>;
  /** Takes fixes from either source, in any order. Resolves when their effects are complete. */
  applyFixes(fixes: readonly TrackPoint[]): Promise<void>;
  /** Recomputes `status` for the current time. A screen calls it, since time passes without fixes. */
  refreshStatus(): Promise<void>;
  setSnowType(snowType: SnowType): Promise<void>;
  /** Each of these three does nothing when it is repeated, as by a double tap. */
  turnBack(): Promise<void>;
  undoTurnBack(): Promise<void>;
  followWalkingDirection(): Promise<void>;
  /** Resolves to the id of the saved track, or to `null` when nothing was saved. */
  stopSession(): Promise<string | null>;
  continueSession(): Promise<void>;
  /** Resolves to `false` when the save fails, and the hike then stays in `unsavedHikes`. */
  saveUnsavedHike(id: string): Promise<boolean>;
  discardUnsavedHike(id: string): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;
