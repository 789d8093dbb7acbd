import { formatDate } from '@core/format/time';
import { getLastMovementMs, summarizeSession, type Session } from '@core/session/session';
import type { SessionRepository } from '@data/sessionRepository';

import type { RoutesStore } from '../routesStore';
import type { UnsavedHike } from './sessionState';

export type SaveResult = 'saved' | 'empty' | 'failed';

/** Moves sessions that are no longer running into Routes, and holds those that wait for that. */
export interface EndedSessions {
  /** Keeps `session` until the hiker saves or discards it. */
  hold(session: Session, reason: UnsavedHike['reason']): Promise<void>;
  getHeld(id: string): Session | undefined;
  /** Holds `session` when the save fails. */
  save(session: Session): Promise<SaveResult>;
  discard(id: string): Promise<void>;
}

function getHikeName({ name, startedAtMs }: Session): string {
  return name ?? `Hike on ${formatDate(startedAtMs, startedAtMs)}`;
}

export function createEndedSessions(
  repository: SessionRepository,
  routes: RoutesStore,
  onChange: (unsavedHikes: UnsavedHike[]) => void,
): EndedSessions {
  const heldById = new Map<string, { session: Session; hike: UnsavedHike }>();

  function publishHikes(): void {
    onChange([...heldById.values()].map(({ hike }) => hike));
  }

  async function discard(id: string): Promise<void> {
    if (heldById.delete(id)) publishHikes();
    // A failed removal loses nothing: the next launch finds the session again.
    await repository.remove(id).catch(() => undefined);
  }

  async function hold(session: Session, reason: UnsavedHike['reason']): Promise<void> {
    const { id, startedAtMs, track } = session;
    if (track.tail.length === 0) return discard(id);
    const hike = {
      id,
      startedAtMs,
      reason,
      name: getHikeName(session),
      distanceM: track.distanceM,
    };
    heldById.set(id, { session, hike });
    publishHikes();
  }

  async function save(session: Session): Promise<SaveResult> {
    const summary = summarizeSession(session, session.endedAtMs ?? getLastMovementMs(session));
    const isEmpty = summary.track.geometry.length === 0;
    try {
      if (!isEmpty)
        await routes.getState().saveFinishedSession({ ...summary, name: getHikeName(session) });
    } catch {
      await hold(session, 'save-failed');
      return 'failed';
    }
    await discard(session.id);
    return isEmpty ? 'empty' : 'saved';
  }

  return { hold, save, discard, getHeld: (id) => heldById.get(id)?.session };
}
