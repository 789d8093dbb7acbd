import { createStore } from 'zustand/vanilla';

import type { TrackPoint } from '@core/models/session';
import { applyLocationFix } from '@core/session/applyLocationFix';
import { selectNewFixes } from '@core/session/fixes';
import {
  createSession,
  getAppliedUntilMs,
  isSessionStale,
  type Session,
} from '@core/session/session';
import { computeNavigationStatus } from '@core/session/status';
import { followWalkingDirection, turnBack, undoTurnBack } from '@core/session/turnBack';
import { createSessionRepository } from '@data/sessionRepository';
import type { SessionWriter } from '@data/sessionWriter';
import type { Services } from '@services/services';

import type { MessagesStore } from '../messagesStore';
import type { OfflineStore } from '../offline/offlineStore';
import type { RoutesStore } from '../routesStore';
import type { SettingsStore } from '../settingsStore';
import { createEndedSessions } from './endedSessions';
import { createSessionAlerts } from './sessionAlerts';
import { createSessionRecorder, type SessionRecorder, type WriteMode } from './sessionRecorder';
import type { SessionState, SessionStore } from './sessionState';
import { watchHuts } from './watchHuts';

/** A fix dated further ahead is corrupt, and would make every later fix look like a repeat. */
const MAX_CLOCK_SKEW_MS = 24 * 3_600_000;

const MESSAGES = {
  storageFailing:
    'Your hike is not being saved. Navigation goes on. Free some space on your phone.',
  saveFailed: 'Your hike could not be saved yet. Free some space on your phone.',
  nothingRecorded: 'No position was recorded, so there is no track to save.',
  hikeUnreadable: 'An unfinished hike could not be read. It has been kept on this phone.',
  routeLost: 'The route of your hike could not be read. Recording goes on without it.',
  loadFailed: 'Duskline could not check for a hike in progress. Close the app and open it again.',
};

export interface SessionDependencies {
  messages: MessagesStore;
  offline: OfflineStore;
  routes: RoutesStore;
  settings: SettingsStore;
}

/** Call `load` after the settings and the routes have loaded. */
export function createSessionStore(
  services: Services,
  { messages, offline, routes, settings }: SessionDependencies,
): SessionStore {
  const { clock, system } = services;
  const { showMessage } = messages.getState();
  const repository = createSessionRepository(services.storage, services.files);
  const alerts = createSessionAlerts(services, settings);
  const ended = createEndedSessions(repository, routes, (unsavedHikes) =>
    store.setState({ unsavedHikes }),
  );
  let recorder: SessionRecorder | null = null;
  let continuableSession: Session | null = null;
  let fixAppliedAtMs: number | undefined;
  let releaseQueue: () => void;
  let queue: Promise<unknown> = new Promise<void>((resolve) => (releaseQueue = resolve));

  /** Runs operations one at a time, after `load`, because both fix sources and the screen call in. */
  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queue.then(operation);
    queue = result.catch(() => undefined);
    return result;
  }

  /** Runs `operation` on the running session, unless there is none or it has become stale. */
  function enqueueUpdate(operation: (session: Session) => Promise<void>): Promise<void> {
    return enqueue(async () => {
      const { session } = store.getState();
      if (!session) return;
      if (!isSessionStale(session, clock.getNowMs())) return operation(session);
      await ended.hold(await endSession(session), 'stale');
    });
  }

  /** Applies a change that the hiker makes, and writes it at once. */
  function enqueueChange(change: (session: Session) => Session): Promise<void> {
    return enqueueUpdate((session) => commit(change(session), 'snapshot'));
  }

  /** Publishes `session`, updates the sunset notification, and writes to disk, in that order. */
  async function commit(
    session: Session,
    mode: WriteMode,
    fixes: TrackPoint[] = [],
  ): Promise<void> {
    const previous = store.getState();
    const status = computeNavigationStatus(session, {
      nowMs: clock.getNowMs(),
      settings: settings.getState().settings,
      huts: previous.huts,
      fixAppliedAtMs,
      // The hysteresis is for a drifting ETA, and must not outlast a change that the hiker makes.
      wasWarningActive: mode !== 'snapshot' && Boolean(previous.status?.sunsetWarning),
    });
    store.setState({ session, status });

    const sunsetNotification = await alerts.updateSunsetNotification(
      session.sunsetNotification,
      status,
    );
    const isChanged = sunsetNotification !== session.sunsetNotification;
    const notified = isChanged ? { ...session, sunsetNotification } : session;
    if (isChanged) store.setState({ session: notified });

    const isWritten = await recorder?.record(notified, fixes, isChanged ? 'snapshot' : mode);
    const isStorageFailing = isWritten === false;
    if (isStorageFailing === previous.isStorageFailing) return;
    store.setState({ isStorageFailing });
    if (isStorageFailing) showMessage(MESSAGES.storageFailing);
  }

  async function beginSession(
    session: Session,
    writer: SessionWriter,
    mode: WriteMode,
  ): Promise<void> {
    recorder = createSessionRecorder(writer);
    continuableSession = null;
    store.setState({ continuableSessionId: null });
    await commit(session, mode);
  }

  /** Writes the final state, and returns it. */
  async function endSession(session: Session): Promise<Session> {
    const sunsetNotification = await alerts.cancelSunsetNotification(session.sunsetNotification);
    const finalSession = { ...session, sunsetNotification };
    await recorder?.record(finalSession, [], 'snapshot');
    recorder = null;
    store.setState({ session: null, status: null, isStorageFailing: false });
    return finalSession;
  }

  async function restoreSessions(): Promise<void> {
    const nowMs = clock.getNowMs();
    for (const { session, writer, unreadablePart } of await repository.loadAll()) {
      if (unreadablePart === 'everything') showMessage(MESSAGES.hikeUnreadable);
      else if (unreadablePart === 'snapshot') await ended.hold(session, 'damaged');
      else if (session.endedAtMs !== null) await ended.save(session);
      else if (recorder || isSessionStale(session, nowMs)) await ended.hold(session, 'stale');
      else {
        if (unreadablePart === 'route') showMessage(MESSAGES.routeLost);
        await beginSession(session, writer, 'batch');
      }
    }
    if (!recorder) await alerts.cancelSunsetNotification('none');
  }

  async function applyFixes(session: Session, batch: readonly TrackPoint[]): Promise<void> {
    const fixes = selectNewFixes(
      batch,
      getAppliedUntilMs(session),
      clock.getNowMs() + MAX_CLOCK_SKEW_MS,
    );
    if (fixes.length === 0) return;
    fixAppliedAtMs = clock.getNowMs();
    const next = fixes.reduce(applyLocationFix, session);
    const alertAtMs = next.progress.offRouteAlertAtMs;
    const hasNewAlert = alertAtMs !== null && alertAtMs !== session.progress.offRouteAlertAtMs;
    // Flushing the fix that raised the alert keeps a restart from raising it again.
    await commit(next, hasNewAlert ? 'flush' : 'batch', fixes);
    if (hasNewAlert) await alerts.sendOffRouteAlert(next.progress.offsetM);
  }

  async function stopSession(): Promise<string | null> {
    const { session } = store.getState();
    if (!session) return null;
    const endedAtMs = Math.max(clock.getNowMs(), session.startedAtMs, getAppliedUntilMs(session));
    const finalSession = await endSession({ ...session, endedAtMs });
    const result = await ended.save(finalSession);
    if (result !== 'saved') {
      showMessage(result === 'empty' ? MESSAGES.nothingRecorded : MESSAGES.saveFailed);
      return null;
    }
    continuableSession = { ...finalSession, endedAtMs: null };
    store.setState({ continuableSessionId: session.id });
    return session.id;
  }

  async function saveUnsavedHike(id: string): Promise<boolean> {
    const session = ended.getHeld(id);
    if (!session) return false;
    const isSaved = (await ended.save(session)) === 'saved';
    if (!isSaved) showMessage(MESSAGES.saveFailed);
    return isSaved;
  }

  const store: SessionStore = createStore<SessionState>()(() => ({
    session: null,
    status: null,
    huts: [],
    isStorageFailing: false,
    unsavedHikes: [],
    continuableSessionId: null,
    async load() {
      await restoreSessions().catch(() => showMessage(MESSAGES.loadFailed));
      releaseQueue();
    },
    startSession: (route) =>
      enqueue(async () => {
        if (store.getState().session) return;
        const session = createSession(system.createId(), clock.getNowMs(), route);
        await beginSession(session, repository.createWriter(), 'snapshot');
      }),
    applyFixes: (fixes) => enqueueUpdate((session) => applyFixes(session, fixes)),
    refreshStatus: () => enqueueUpdate((session) => commit(session, 'batch')),
    setSnowType: (snowType) => enqueueChange((session) => ({ ...session, snowType })),
    turnBack: () => enqueueChange(turnBack),
    undoTurnBack: () => enqueueChange(undoTurnBack),
    followWalkingDirection: () => enqueueChange(followWalkingDirection),
    stopSession: () => enqueue(stopSession),
    continueSession: () =>
      enqueue(async () => {
        if (continuableSession)
          await beginSession(continuableSession, repository.createWriter(), 'snapshot');
      }),
    saveUnsavedHike: (id) => enqueue(() => saveUnsavedHike(id)),
    discardUnsavedHike: (id) =>
      enqueue(async () => {
        if (ended.getHeld(id)) await ended.discard(id);
      }),
  }));

  settings.subscribe(() => void enqueueUpdate((session) => commit(session, 'snapshot')));
  system.isForeground.subscribe(() => void enqueueUpdate((session) => commit(session, 'flush')));
  watchHuts(store, offline, (huts) => {
    store.setState({ huts });
    void store.getState().refreshStatus();
  });
  return store;
}
