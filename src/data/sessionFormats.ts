import { z } from 'zod';

import { latLonSchema } from '@core/models/geo';
import { snowTypeSchema, type TrackPoint } from '@core/models/session';
import { isValidFix, MAX_TIME_MS } from '@core/session/fixes';
import type { SessionSnapshot } from '@core/session/session';

import { defineVersionedFormat } from './versionedJson';

const POINT_LINE_VERSION = 1;

const timeSchema = z.number().min(0).max(MAX_TIME_MS);
const nonNegativeSchema = z.number().nonnegative();

const trackPointSchema = latLonSchema.extend({
  t: timeSchema,
  ele: z.number().optional(),
  acc: nonNegativeSchema,
});

const effortSchema = z.object({
  movingS: nonNegativeSchema,
  distanceM: nonNegativeSchema,
  ascentM: nonNegativeSchema,
  descentM: nonNegativeSchema,
});

const stepSchema = latLonSchema.extend({
  t: timeSchema,
  alongM: nonNegativeSchema.nullable(),
  levelM: z.number().nullable(),
  activeS: nonNegativeSchema,
  total: effortSchema,
});

const progressSchema = z.object({
  alongM: nonNegativeSchema,
  offsetM: nonNegativeSchema,
  memory: z.object({
    anchor: latLonSchema.nullable(),
    hypotheses: z.array(z.object({ alongM: nonNegativeSchema, costM: nonNegativeSchema })),
  }),
  hasReachedRoute: z.boolean(),
  hasArrived: z.boolean(),
  backwardM: nonNegativeSchema,
  offRouteSinceMs: timeSchema.nullable(),
  offRouteAlertAtMs: timeSchema.nullable(),
});

export interface SnapshotRecord extends SessionSnapshot {
  /** `true` when the session has a route file. */
  hasRoute: boolean;
  /** The journal before this byte offset is already applied to the snapshot. */
  journalOffset: number;
}

const snapshotSchema: z.ZodType<SnapshotRecord> = z.object({
  id: z.string(),
  name: z.string().nullable(),
  routeId: z.string().nullable(),
  startedAtMs: timeSchema,
  endedAtMs: timeSchema.nullable(),
  snowType: snowTypeSchema,
  turnedBackAtMs: timeSchema.nullable(),
  isRouteReversed: z.boolean(),
  approach: effortSchema.nullable(),
  sunsetNotification: z.enum(['none', 'scheduled', 'sent']),
  lastFix: trackPointSchema.nullable(),
  position: trackPointSchema.nullable(),
  motion: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('moving') }),
    z.object({ kind: z.literal('stopped'), position: latLonSchema, pausesAtMs: timeSchema }),
    z.object({ kind: z.literal('resuming') }),
  ]),
  steps: z.array(stepSchema),
  progress: progressSchema,
  hasRoute: z.boolean(),
  journalOffset: z.int().nonnegative(),
});

export const snapshotFormat = defineVersionedFormat(1, snapshotSchema);

/**
 * Returns one ASCII line for each point: `[version, t, lat, lon, acc, ele?]`. A line break precedes
 * each line, so a line that a crash truncated never merges with the next append.
 */
export function serializePointLines(points: readonly TrackPoint[]): string {
  return points
    .map(({ t, lat, lon, acc, ele }) => {
      const values = [POINT_LINE_VERSION, t, lat, lon, acc];
      return `\n${JSON.stringify(ele === undefined ? values : [...values, ele])}`;
    })
    .join('');
}

/** Validates without zod, which is too slow for thousands of lines on Hermes. */
function parsePointLine(line: string): TrackPoint | null {
  let values: unknown;
  try {
    values = JSON.parse(line);
  } catch {
    return null;
  }
  if (!Array.isArray(values) || !values.every((value) => typeof value === 'number')) return null;
  const [version, t = NaN, lat = NaN, lon = NaN, acc = NaN, ele] = values;
  const point = ele === undefined ? { t, lat, lon, acc } : { t, lat, lon, acc, ele };
  return version === POINT_LINE_VERSION && isValidFix(point) ? point : null;
}

/** Skips the lines that are truncated, invalid or of another version. */
export function parsePointLines(text: string): TrackPoint[] {
  return text.split('\n').flatMap((line) => (line === '' ? [] : (parsePointLine(line) ?? [])));
}
