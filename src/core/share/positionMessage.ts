import { formatClockTime, formatDuration } from '../format/time';
import type { LatLon } from '../models/geo';
import type { TrackPoint } from '../models/session';
import { MAX_CURRENT_FIX_AGE_MS } from '../session/fixes';

/** Below the age limit, so that a held fix is not marked as old while GPS is working. */
const FIX_HOLD_MS = 45_000;
const DAY_MS = 24 * 3_600_000;

type MapsPlatform = 'ios' | 'android';

/** Five decimals, about a metre, with a decimal point in every locale. */
export function formatDegrees(degrees: number): string {
  // Rounding first, and adding 0, keeps a value just below zero from printing as -0.00000.
  return (Math.round(degrees * 1e5) / 1e5 + 0).toFixed(5);
}

/** Returns `Last known position, 12 min old` for a fix older than 60 s, otherwise `null`. */
export function formatFixAge(fix: TrackPoint, nowMs: number): string | null {
  const ageMs = nowMs - fix.t;
  if (ageMs <= MAX_CURRENT_FIX_AGE_MS) return null;
  const age =
    ageMs < 2 * DAY_MS ? formatDuration(ageMs / 1000) : `${Math.floor(ageMs / DAY_MS)} days`;
  return `Last known position, ${age} old`;
}

/** Both links are HTTPS, so they open for a recipient on any device. */
function buildMapsLink({ lat, lon }: LatLon, platform: MapsPlatform): string {
  const coordinates = `${formatDegrees(lat)},${formatDegrees(lon)}`;
  return platform === 'ios'
    ? `https://maps.apple.com/?ll=${coordinates}&q=My%20position`
    : `https://www.google.com/maps/search/?api=1&query=${coordinates}`;
}

/** The text uses metres and the 24-hour clock whatever the sender's settings: a rescuer reads it. */
export function buildPositionMessage(
  fix: TrackPoint,
  nowMs: number,
  platform: MapsPlatform,
): string {
  const coordinates = `${formatDegrees(fix.lat)}, ${formatDegrees(fix.lon)}`;
  const time = formatClockTime(fix.t, true);
  return [
    `My position: ${coordinates} (±${Math.ceil(fix.acc)} m) at ${time}`,
    formatFixAge(fix, nowMs),
    buildMapsLink(fix, platform),
  ]
    .filter((line) => line !== null)
    .join('\n');
}

/** A displayed fix is kept until `latestFix` is 45 s newer, or more than twice as accurate. */
export function shouldReplaceFix(displayedFix: TrackPoint | null, latestFix: TrackPoint): boolean {
  if (displayedFix === null) return true;
  return latestFix.t - displayedFix.t >= FIX_HOLD_MS || latestFix.acc * 2 < displayedFix.acc;
}
