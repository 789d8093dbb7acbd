import type { RouteShape } from '../models/route';
import type { SessionRecord, SnowType, TrackPoint } from '../models/session';
import type { Effort } from '../pace/pace';
import type { Step } from '../pace/steps';
import { isAccurateFix } from './fixes';
import type { Motion } from './motion';
import { createProgress, type Progress } from './progress';
import {
  appendTrackPoint,
  EMPTY_TRACK,
  getTrackEndMs,
  listTrackPoints,
  type RecordedTrack,
} from './track';
import { buildRecordedShape, type RecordedShape } from './trackShape';

/** Longer than a night in a hut, so that a trek of several days goes on. */
const STALE_AFTER_MS = 24 * 3_600_000;

/** The small part of a session, which is stored as its snapshot. */
export interface SessionSnapshot {
  id: string;
  /** The name of the route at Start; `null` without a route. */
  name: string | null;
  routeId: string | null;
  startedAtMs: number;
  /** Set by Stop. */
  endedAtMs: number | null;
  snowType: SnowType;
  /** Time of the last track point before "Turn back"; `null` on the way out. */
  turnedBackAtMs: number | null;
  /** `true` when the way out runs from the end of `originalRoute` to its start. */
  isRouteReversed: boolean;
  /** The walk from Start to `originalRoute`, rides excluded; `null` until the route is reached. */
  approach: Effort | null;
  sunsetNotification: 'none' | 'scheduled' | 'sent';
  lastFix: TrackPoint | null;
  /** The smoothed position, from accurate fixes only. */
  position: TrackPoint | null;
  motion: Motion;
  /** The recent steps, oldest first. */
  steps: readonly Step[];
  /** Relates to `followedRoute`, and is unused without one. */
  progress: Progress;
}

/** A hike in progress. It is immutable, and unchanged parts keep their identity. */
export interface Session extends SessionSnapshot {
  /** The session's own copy, so that deleting or editing the saved route does not affect it. */
  originalRoute: RouteShape | null;
  /** `originalRoute`, its reverse, or the reverse of the recorded track. */
  followedRoute: RouteShape | null;
  track: RecordedTrack;
}

export interface SessionRoute extends RouteShape {
  id: string;
  name: string;
}

/** A route of one point is a pin: it names the session, and there is nothing to follow. */
export function createSession(
  id: string,
  startedAtMs: number,
  route: SessionRoute | null,
): Session {
  const originalRoute = route && route.geometry.length > 1 ? route : null;
  return {
    id,
    name: route?.name ?? null,
    routeId: route?.id ?? null,
    startedAtMs,
    endedAtMs: null,
    snowType: 'none',
    turnedBackAtMs: null,
    isRouteReversed: false,
    approach: null,
    sunsetNotification: 'none',
    lastFix: null,
    position: null,
    motion: { kind: 'moving' },
    steps: [],
    progress: createProgress(0),
    originalRoute,
    followedRoute: originalRoute,
    track: EMPTY_TRACK,
  };
}

/** A fix at or before the returned time is a repeat, out of order, or older than the session. */
export function getAppliedUntilMs(session: Session): number {
  return session.lastFix?.t ?? session.startedAtMs - 1;
}

export function computeSessionMovingTimeS({ steps, motion, position }: Session): number {
  const newest = steps[steps.length - 1];
  if (!newest || !position) return 0;
  return newest.total.movingS + (motion.kind === 'moving' ? (position.t - newest.t) / 1000 : 0);
}

/** Returns the time of the last recorded movement, or of the start. */
export function getLastMovementMs(session: Session): number {
  return Math.max(session.startedAtMs, getTrackEndMs(session.track));
}

/** `true` when the hiker has evidently forgotten to press Stop. */
export function isSessionStale(session: Session, nowMs: number): boolean {
  return nowMs - getLastMovementMs(session) > STALE_AFTER_MS;
}

/** Returns what is saved for a session that ended at `endedAtMs`. `track` can have no points. */
export function summarizeSession(
  session: Session,
  endedAtMs: number,
): { record: SessionRecord; track: RecordedShape } {
  const { lastFix } = session;
  const hasFinalFix =
    lastFix !== null &&
    isAccurateFix(lastFix) &&
    lastFix.t > getTrackEndMs(session.track) &&
    lastFix.t <= endedAtMs;
  const track = hasFinalFix ? appendTrackPoint(session.track, lastFix) : session.track;
  return {
    record: {
      id: session.id,
      routeId: session.routeId,
      state: 'finished',
      startedAt: new Date(session.startedAtMs).toISOString(),
      endedAt: new Date(endedAtMs).toISOString(),
      snowType: session.snowType,
      movingTimeS: Math.round(computeSessionMovingTimeS(session)),
    },
    track: buildRecordedShape(listTrackPoints(track)),
  };
}
