import type { PermissionStatus } from './location';

export interface LocalNotification {
  /** A notification replaces a scheduled or displayed one that has the same `id`. */
  id: 'sunset' | 'off-route' | 'position-lost';
  title: string;
  body: string;
}

/** Notifications sound and vibrate, in the foreground too. */
export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  sendNow(notification: LocalNotification): Promise<void>;
  /** `atMs` must be in the future. Android can deliver up to an hour late. */
  schedule(notification: LocalNotification, atMs: number): Promise<void>;
  /** Returns `true` while the notification is scheduled and has not been delivered. */
  isScheduled(id: LocalNotification['id']): Promise<boolean>;
  cancelScheduled(id: LocalNotification['id']): Promise<void>;
}
