import { z } from 'zod';

import { bboxSchema, latLonSchema, type GeometryPoint } from './geo';

export const MAX_NAME_LENGTH = 80;

/** Name of a route or an offline area. The messages are shown in forms. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);

export const waypointSchema = latLonSchema.extend({
  id: z.string(),
  label: z.string().optional(),
  order: z.int(),
});
export type Waypoint = z.infer<typeof waypointSchema>;

/** Percentages of the distance; they sum to 100. */
export const surfaceSchema = z.object({
  paved: z.number(),
  gravel: z.number(),
  path: z.number(),
  unknown: z.number(),
});
export type Surface = z.infer<typeof surfaceSchema>;

/** Distance on SAC grade T4 or harder, and on via ferratas. */
export const difficultySchema = z.object({ alpineM: z.number(), viaFerrataM: z.number() });
export type Difficulty = z.infer<typeof difficultySchema>;

/** The part of a route that lists need. It holds no geometry, so that start-up reads none. */
export const routeSummarySchema = z.object({
  id: z.string(),
  name: nameSchema,
  kind: z.enum(['planned', 'imported', 'recorded']),
  distanceM: z.number(),
  /** `null` when no point has an elevation. */
  ascentM: z.number().nullable(),
  descentM: z.number().nullable(),
  surface: surfaceSchema,
  difficulty: difficultySchema.nullable(),
  roundTrip: z.boolean(),
  /** `true` when the geometry is a GPX file's waypoints, joined by straight lines. */
  isJoinedWaypoints: z.boolean(),
  bbox: bboxSchema,
  waypointCount: z.int(),
  /** Simplified shape for list rows: one polyline per segment, as x and y from 0 to 100. */
  thumbnail: z.array(z.array(z.tuple([z.number(), z.number()]))),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type RouteSummary = z.infer<typeof routeSummarySchema>;

export interface RouteShape {
  geometry: GeometryPoint[];
  /** Index in `geometry` of each segment's first point; starts with 0. Segments have gaps between. */
  segmentStartIndices: number[];
}

export interface Route extends RouteSummary, RouteShape {
  waypoints: Waypoint[];
  /** Epoch milliseconds for each point of `geometry`; `null` when no point has a time. */
  timestamps: (number | null)[] | null;
}
