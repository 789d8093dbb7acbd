import { createFormatters } from '@core/format/formatters';
import type { Services } from '@services/services';

import type { SessionStore } from '../session/sessionState';
import type { SettingsStore } from '../settingsStore';
import { buildLockScreenContent } from './lockScreenContent';

const MIN_UPDATE_INTERVAL_MS = 15_000;
const MAX_DISPLAY_DURATION_MS = 12 * 3_600_000;
/** The display marks itself as out of date this long after the last fix. */
const STALE_AFTER_MS = 2 * 60_000;

/** `unknown` at launch, when an earlier process may have left a display behind. */
type DisplayState = { kind: 'unknown' | 'ended' } | { kind: 'shown'; updatedAtMs: number };

/**
 * Mirrors the running session on the lock screen. Call it once both stores have loaded. It uses no
 * timer, because Android suspends timers in the background: each fix changes the session store.
 */
export function connectLockScreen(
  { clock, lockScreen, system }: Pick<Services, 'clock' | 'lockScreen' | 'system'>,
  stores: { session: SessionStore; settings: SettingsStore },
): void {
  let display: DisplayState = { kind: 'unknown' };
  let lastCall = Promise.resolve();

  /** Native calls can finish out of order, and an update after an end would restore the display. */
  function enqueueCall(call: () => Promise<void>): void {
    lastCall = lastCall.then(call).catch(() => {
      // A failed end is repeated at the next change, and a failed update after the interval.
      if (display.kind === 'ended') display = { kind: 'unknown' };
    });
  }

  function isThrottled(nowMs: number): boolean {
    // The absolute value keeps a clock that was set back from freezing the display.
    return (
      display.kind === 'shown' && Math.abs(nowMs - display.updatedAtMs) < MIN_UPDATE_INTERVAL_MS
    );
  }

  function endDisplay(): void {
    if (display.kind === 'ended') return;
    display = { kind: 'ended' };
    enqueueCall(() => lockScreen.end());
  }

  function updateDisplay(): void {
    const { session, status } = stores.session.getState();
    const { settings } = stores.settings.getState();
    const nowMs = clock.getNowMs();

    if (session === null || status === null || !settings.lockScreen) return endDisplay();
    if (nowMs - session.startedAtMs >= MAX_DISPLAY_DURATION_MS) return endDisplay();
    if (isThrottled(nowMs)) return;

    display = { kind: 'shown', updatedAtMs: nowMs };
    const formatters = createFormatters(settings.units, system.uses24HourClock());
    const { distance, time, elevation, details } = buildLockScreenContent(status, formatters);
    const staleAtMs = (session.lastFix?.t ?? session.startedAtMs) + STALE_AFTER_MS;
    enqueueCall(() => lockScreen.update(distance, time, elevation, { ...details, staleAtMs }));
  }

  stores.session.subscribe(updateDisplay);
  stores.settings.subscribe(updateDisplay);

  // A headless launch is about to apply new fixes, which an update now would hold back for 15 s.
  const awaitsFixes = stores.session.getState().session !== null && !system.isForeground.getValue();
  if (!awaitsFixes) updateDisplay();
}
