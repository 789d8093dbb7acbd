import type { Session } from '@core/session/session';
import type { LocalNotification } from '@services/notifications';
import type { Services } from '@services/services';

import type { SessionStore } from './session/sessionState';

const MOVING_TIMEOUT_MS = 10 * 60_000;
/** A hiker who has stopped can be indoors, where fixes are intermittent. */
const STOPPED_TIMEOUT_MS = 60 * 60_000;
const RESCHEDULE_INTERVAL_MS = 60_000;

const NOTIFICATION: LocalNotification = {
  id: 'position-lost',
  title: 'Duskline has lost your position',
  body: 'Your hike is not being recorded. If you are outdoors, open Duskline.',
};

function getTimeoutMs({ motion }: Session): number {
  return motion.kind === 'stopped' ? STOPPED_TIMEOUT_MS : MOVING_TIMEOUT_MS;
}

/**
 * Notifies the hiker when fixes stop in the background. No code runs after location is switched
 * off or the process dies, so the notification is scheduled ahead and each fix postpones it.
 * Call it once the session store has loaded.
 */
export function connectPositionLostAlert(
  { clock, notifications, system }: Pick<Services, 'clock' | 'notifications' | 'system'>,
  stores: { session: SessionStore },
): void {
  /** `unknown` after a failed call, and at launch, when an earlier process may have scheduled it. */
  let scheduledAtMs: number | 'none' | 'unknown' = 'unknown';
  let lastCall = Promise.resolve();

  function enqueueCall(call: () => Promise<void>): void {
    lastCall = lastCall.then(call).catch(() => {
      scheduledAtMs = 'unknown';
    });
  }

  function cancelAlert(): void {
    if (scheduledAtMs === 'none') return;
    scheduledAtMs = 'none';
    enqueueCall(() => notifications.cancelScheduled(NOTIFICATION.id));
  }

  function scheduleAlert(atMs: number): void {
    const changeMs = typeof scheduledAtMs === 'number' ? Math.abs(atMs - scheduledAtMs) : Infinity;
    if (changeMs < RESCHEDULE_INTERVAL_MS) return;
    scheduledAtMs = atMs;
    enqueueCall(() => notifications.schedule(NOTIFICATION, atMs));
  }

  function updateAlert(): void {
    const { session } = stores.session.getState();
    // In the foreground, the map shows the state of the GPS signal.
    if (session === null || system.isForeground.getValue()) cancelAlert();
    else scheduleAlert(clock.getNowMs() + getTimeoutMs(session));
  }

  stores.session.subscribe(({ session }, previous) => {
    if (session?.lastFix !== previous.session?.lastFix) updateAlert();
  });
  system.isForeground.subscribe(updateAlert);
  updateAlert();
}
