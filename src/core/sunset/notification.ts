import { getRemainingS, type NavigationStatus } from '../session/status';
import { getDaylightDeadlineMs } from './sun';
import type { SunsetWarning } from './warning';

export type SunsetNotificationPlan =
  | { kind: 'none' }
  | { kind: 'now'; warning: NonNullable<NavigationStatus['sunsetWarning']> }
  /** `warning` is the one that begins at `atMs` if no further fix arrives. */
  | { kind: 'later'; atMs: number; warning: SunsetWarning & { hut: null } };

export function planSunsetNotification(
  status: NavigationStatus,
  marginMin: number,
): SunsetNotificationPlan {
  const { sun, sunsetWarning: warning } = status;
  // Setting off before dawn with no route must not use up the session's one notification.
  const isEarlyStart = warning?.kind === 'before-sunrise' && !warning.hasArrivalTime;
  if (warning && !isEarlyStart) return { kind: 'now', warning };
  if (!sun || sun.sunsetMs === null) return { kind: 'none' };

  const remainingS = getRemainingS(status.route);
  const deadlineMs = getDaylightDeadlineMs(sun, marginMin);
  return {
    kind: 'later',
    atMs: deadlineMs - (remainingS ?? 0) * 1000,
    warning: {
      kind: 'before-sunset',
      eventMs: sun.sunsetMs,
      arrivalMs: deadlineMs,
      hasArrivalTime: remainingS !== null,
      hut: null,
    },
  };
}
