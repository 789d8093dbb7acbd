import { createFormatters, type Formatters } from '@core/format/formatters';
import type { Session } from '@core/session/session';
import type { NavigationStatus } from '@core/session/status';
import { planSunsetNotification, type SunsetNotificationPlan } from '@core/sunset/notification';
import { describeSunsetWarning } from '@core/sunset/text';
import type { LocalNotification } from '@services/notifications';
import type { Services } from '@services/services';

import type { SettingsStore } from '../settingsStore';

/** The planned time moves with every step, so it is rescheduled only after this much change. */
const RESCHEDULE_TOLERANCE_MS = 60_000;
/** The system rejects a time that has passed while the request was on its way. */
const MIN_SCHEDULE_LEAD_MS = 5000;

type NotificationState = Session['sunsetNotification'];

/** No function rejects: navigation must go on when the notification service fails. */
export interface SessionAlerts {
  /** Sends, schedules or cancels the sunset notification, and returns its new state. */
  updateSunsetNotification(
    state: NotificationState,
    status: NavigationStatus,
  ): Promise<NotificationState>;
  cancelSunsetNotification(state: NotificationState): Promise<NotificationState>;
  sendOffRouteAlert(offsetM: number): Promise<void>;
}

export function createSessionAlerts(
  { notifications, system }: Services,
  settings: SettingsStore,
): SessionAlerts {
  /** `null` when this process has scheduled nothing, although an earlier process may have. */
  let scheduledAtMs: number | null = null;

  function getFormatters(): Formatters {
    return createFormatters(settings.getState().settings.units, system.uses24HourClock());
  }

  function buildNotification({
    warning,
  }: Exclude<SunsetNotificationPlan, { kind: 'none' }>): LocalNotification {
    const { title, detail } = describeSunsetWarning(warning, getFormatters());
    return { id: 'sunset', title, body: detail };
  }

  async function wasDelivered(state: NotificationState): Promise<boolean> {
    return state === 'scheduled' && !(await notifications.isScheduled('sunset'));
  }

  async function cancelSunset(state: NotificationState): Promise<NotificationState> {
    scheduledAtMs = null;
    if (state === 'sent' || (await wasDelivered(state))) return 'sent';
    await notifications.cancelScheduled('sunset');
    return 'none';
  }

  async function updateSunset(
    state: NotificationState,
    status: NavigationStatus,
  ): Promise<NotificationState> {
    if (state === 'sent') return state;
    const plan = planSunsetNotification(status, settings.getState().settings.sunsetMarginMin);
    if (plan.kind === 'none') return state === 'scheduled' ? cancelSunset(state) : state;
    if (plan.kind === 'now') {
      // A failure to cancel must not withhold the warning.
      const isSent = (await cancelSunset(state).catch(() => 'none')) === 'sent';
      if (!isSent) await notifications.sendNow(buildNotification(plan));
      return 'sent';
    }

    const isUpToDate =
      state === 'scheduled' &&
      scheduledAtMs !== null &&
      Math.abs(plan.atMs - scheduledAtMs) < RESCHEDULE_TOLERANCE_MS &&
      scheduledAtMs > status.nowMs;
    if (isUpToDate) return state;
    if (await wasDelivered(state)) return 'sent';
    const atMs = Math.max(plan.atMs, status.nowMs + MIN_SCHEDULE_LEAD_MS);
    await notifications.schedule(buildNotification(plan), atMs);
    scheduledAtMs = atMs;
    return 'scheduled';
  }

  return {
    // After a failure the state is `none`, since `scheduled` would later be read as delivered.
    updateSunsetNotification: (state, status) => updateSunset(state, status).catch(() => 'none'),
    cancelSunsetNotification: (state) => cancelSunset(state).catch(() => 'none'),
    async sendOffRouteAlert(offsetM) {
      if (!settings.getState().settings.offRouteAlert) return;
      const body = `You are ${getFormatters().formatDistanceText(offsetM)} from the route.`;
      await notifications
        .sendNow({ id: 'off-route', title: 'Off route', body })
        .catch(() => undefined);
    },
  };
}
