import type { LocalNotification, NotificationService } from '@services/notifications';

import type { OutputLog } from './OutputLog';
import type { StandInClock } from './StandInClock';
import { StandInPermission } from './StandInPermission';

type NotificationId = LocalNotification['id'];

/** Delivers to the output log. A scheduled notification is delivered when the clock reaches it. */
export class StandInNotifications implements NotificationService {
  readonly permission = new StandInPermission();
  readonly scheduled = new Map<NotificationId, { notification: LocalNotification; atMs: number }>();

  constructor(
    private readonly clock: StandInClock,
    private readonly outputs: OutputLog,
  ) {
    clock.state.subscribe(({ nowMs }) => {
      for (const { notification, atMs } of this.scheduled.values()) {
        if (atMs <= nowMs) this.deliver(notification);
      }
    });
  }

  getPermission = this.permission.getStatus;
  requestPermission = this.permission.request;

  sendNow = async (notification: LocalNotification): Promise<void> => this.deliver(notification);

  schedule = async (notification: LocalNotification, atMs: number): Promise<void> => {
    const nowMs = this.clock.getNowMs();
    if (atMs <= nowMs) throw new Error(`atMs must be later than ${nowMs}, received ${atMs}`);
    this.scheduled.set(notification.id, { notification, atMs });
  };

  isScheduled = async (id: NotificationId): Promise<boolean> => this.scheduled.has(id);

  cancelScheduled = async (id: NotificationId): Promise<void> => {
    this.scheduled.delete(id);
  };

  private deliver(notification: LocalNotification): void {
    this.scheduled.delete(notification.id);
    if (this.permission.status === 'granted') {
      this.outputs.add({ kind: 'notification', ...notification });
    }
  }
}
