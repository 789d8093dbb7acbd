import type { TrackPoint } from '../models/session';
import { appendStep, getTotalEffort } from '../pace/steps';
import { getRouteProfile } from '../route/profile';
import { isAccurateFix, isJump, isValidFix, smoothFix } from './fixes';
import { detectStop, hasLeftStop, isStepDue } from './motion';
import { isOffRoute, updateProgress } from './progress';
import { getAppliedUntilMs, type Session } from './session';
import { appendTrackPoint } from './track';

/** Up to this accuracy a fix still moves the progress, as under cliffs or dense forest. */
const MAX_MATCHED_ACCURACY_M = 100;

/** A jump counts only when the next fix confirms it, so one outlier changes no figure. */
function isOutlier({ lastFix, position }: Session, fix: TrackPoint): boolean {
  return lastFix !== null && isJump(lastFix, fix) && isJump(position ?? lastFix, fix);
}

function matchFix(session: Session, fix: TrackPoint): Session {
  if (!session.followedRoute) return session;
  const profile = getRouteProfile(session.followedRoute);
  const progress = updateProgress(session.progress, profile, fix, session.track.distanceM);
  const isOnWayOut = progress.hasReachedRoute && session.turnedBackAtMs === null;
  const approach = session.approach ?? (isOnWayOut ? getTotalEffort(session.steps) : null);
  return { ...session, progress, approach };
}

function recordPosition(session: Session, point: TrackPoint): Session {
  const { steps, motion, progress, followedRoute } = session;
  const stop = motion.kind === 'moving' ? detectStop(steps, point) : null;
  if (stop) return { ...session, ...stop };
  if (motion.kind === 'moving' && !isStepDue(steps, point)) return session;

  return {
    ...session,
    motion: { kind: 'moving' },
    track: appendTrackPoint(session.track, point),
    steps: appendStep(steps, {
      point,
      profile: followedRoute && getRouteProfile(followedRoute),
      alongM: followedRoute && !isOffRoute(progress) ? progress.alongM : null,
      isAfterStop: motion.kind === 'resuming',
    }),
  };
}

/**
 * Returns the session after `fix`, or `session` itself for a fix that is invalid or not newer than
 * the last one. The result depends on nothing else, so replaying the journal restores a session.
 */
export function applyLocationFix(session: Session, fix: TrackPoint): Session {
  if (!isValidFix(fix) || fix.t <= getAppliedUntilMs(session)) return session;
  if (fix.acc > MAX_MATCHED_ACCURACY_M || isOutlier(session, fix))
    return { ...session, lastFix: fix };

  const point = isAccurateFix(fix) ? smoothFix(session.position, fix) : null;
  let next: Session = { ...session, lastFix: fix, position: point ?? session.position };
  if (next.motion.kind === 'stopped') {
    if (!hasLeftStop(next.motion.position, point ?? fix)) return next;
    next = { ...next, motion: { kind: 'resuming' } };
  }
  next = matchFix(next, fix);
  return point ? recordPosition(next, point) : next;
}
