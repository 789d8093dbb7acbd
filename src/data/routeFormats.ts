import { z } from 'zod';

import type { GeometryPoint } from '@core/models/geo';
import { defineLargeArray, isNumberWithin } from '@core/models/largeArray';
import { routeSummarySchema, waypointSchema } from '@core/models/route';
import { sessionRecordSchema } from '@core/models/session';

import { defineVersionedFormat } from './versionedJson';

/** The largest magnitude that `Date` accepts. */
const MAX_TIMESTAMP_MS = 8.64e15;

function isGeometryPoint(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    isNumberWithin(value[0], 90) &&
    isNumberWithin(value[1], 180) &&
    (value.length === 2 || (value.length === 3 && Number.isFinite(value[2])))
  );
}

function isTimestamp(value: unknown): boolean {
  return value === null || isNumberWithin(value, MAX_TIMESTAMP_MS);
}

const pointsSchema = z
  .object({
    geometry: defineLargeArray<GeometryPoint>(isGeometryPoint),
    segmentStartIndices: defineLargeArray<number>(Number.isInteger),
    timestamps: defineLargeArray<number | null>(isTimestamp).nullable(),
  })
  .refine(({ geometry, timestamps }) => (timestamps ?? geometry).length === geometry.length)
  .refine(
    ({ geometry, segmentStartIndices: starts }) =>
      starts[0] === 0 &&
      starts.every((start, index) => start < (starts[index + 1] ?? geometry.length)),
  );

const entrySchema = z.object({
  summary: routeSummarySchema,
  /** `null` unless the route is of kind `recorded`. */
  session: sessionRecordSchema.nullable(),
});

const metadataSchema = entrySchema.extend({ waypoints: z.array(waypointSchema) });
export type RouteMetadata = z.infer<typeof metadataSchema>;

const recordSchema = entrySchema
  .extend({
    id: z.string(),
    /** Byte offset of the metadata line in the route's file. */
    metadataOffset: z.int().nonnegative(),
  })
  .refine(({ id, summary }) => id === summary.id);
export type RouteRecord = z.infer<typeof recordSchema>;

/** First line of a route's file. It is ASCII, so its length is also its size in bytes. */
export const routePointsFormat = defineVersionedFormat(1, pointsSchema);
/** Second line of a route's file. */
export const routeMetadataFormat = defineVersionedFormat(1, metadataSchema);
/** The part of that line that search needs. */
export const routeWaypointsFormat = defineVersionedFormat(
  1,
  metadataSchema.pick({ waypoints: true }),
);
/** A route's entry in the key-value storage. */
export const routeRecordFormat = defineVersionedFormat(1, recordSchema);
