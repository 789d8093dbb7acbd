import type { Services } from '@services/services';

import type { MessagesStore } from './messagesStore';
import { canReadLocation, type PermissionsStore } from './permissionsStore';
import type { PositionStore } from './positionStore';
import type { SessionStore } from './session/sessionState';

interface TrackingStores {
  messages: MessagesStore;
  permissions: PermissionsStore;
  position: PositionStore;
  session: SessionStore;
}

/** `keep` leaves the task as it is: it can be started only in the foreground, with access. */
type TaskCommand = 'start' | 'keep' | 'stop';

/** A started Android task can stay silent, so the session takes the foreground fixes as well. */
function exchangeFixes({ position, session }: TrackingStores): void {
  position.subscribe(({ fix }, previous) => {
    const { session: runningSession, applyFixes } = session.getState();
    if (runningSession === null || fix === null || fix === previous.fix) return;
    if (fix !== runningSession.lastFix) void applyFixes([fix]);
  });

  const copyLastFix = (): void =>
    position.getState().applyKnownFix(session.getState().session?.lastFix ?? null);
  session.subscribe(copyLastFix);
  copyLastFix();
}

/**
 * Runs the background location task exactly while a session runs. Call it once the session store
 * has loaded; it then also stops a task that an earlier process left behind.
 */
export function connectLocationTracking(
  { location, system }: Pick<Services, 'location' | 'system'>,
  stores: TrackingStores,
): void {
  const { messages, permissions, session } = stores;
  let lastCommand: TaskCommand | null = null;
  let lastCall = Promise.resolve();

  function getCommand(): TaskCommand {
    if (session.getState().session === null) return 'stop';
    return system.isForeground.getValue() && canReadLocation(permissions.getState())
      ? 'start'
      : 'keep';
  }

  function reportStartFailure(): void {
    if (getCommand() !== 'start') return;
    messages.getState().showMessage('Duskline cannot record with the screen locked. Keep it open.');
  }

  function retryStopAtNextChange(): void {
    if (lastCommand === 'stop') lastCommand = null;
  }

  // Each return to the foreground starts the task again: after the death of its process, Android
  // cannot restore the foreground service in the background.
  function updateTask(): void {
    const command = getCommand();
    if (command === lastCommand) return;
    lastCommand = command;
    if (command === 'start') {
      lastCall = lastCall.then(() => location.startBackgroundUpdates()).catch(reportStartFailure);
    } else if (command === 'stop') {
      lastCall = lastCall.then(() => location.stopBackgroundUpdates()).catch(retryStopAtNextChange);
    }
  }

  session.subscribe(updateTask);
  permissions.subscribe(updateTask);
  system.isForeground.subscribe(updateTask);
  updateTask();
  exchangeFixes(stores);
}
