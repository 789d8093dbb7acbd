import { z } from 'zod';

import { latitudeSchema, latLonSchema, longitudeSchema } from '../models/geo';
import { defineLargeArray, isNumberWithin } from '../models/largeArray';
import { placeKindSchema, placePropertiesSchema, placeSchema } from '../models/place';
import { difficultySchema, surfaceSchema } from '../models/route';

export const WAYPOINT_COUNT_RANGE = { min: 2, max: 25 } as const;
export const IMAGERY_RADIUS_M = 50;
export const MAX_SEARCH_QUERY_LENGTH = 100;

/** Body of every 4xx and 5xx reply. `message` is written for the hiker. */
export const errorReplySchema = z.object({ message: z.string() });

export const routeRequestSchema = z.object({
  waypoints: z
    .array(latLonSchema)
    .min(WAYPOINT_COUNT_RANGE.min, `A route needs at least ${WAYPOINT_COUNT_RANGE.min} waypoints.`)
    .max(
      WAYPOINT_COUNT_RANGE.max,
      `A route can have ${WAYPOINT_COUNT_RANGE.max} waypoints at most.`,
    ),
  roundTrip: z.boolean(),
});
export type RouteRequest = z.infer<typeof routeRequestSchema>;

export const routeReplySchema = z.object({
  geometry: z.array(z.tuple([latitudeSchema, longitudeSchema, z.number()])).min(2),
  distanceM: z.number(),
  ascentM: z.number(),
  descentM: z.number(),
  surface: surfaceSchema,
  difficulty: difficultySchema,
});
export type RouteReply = z.infer<typeof routeReplySchema>;

/** A kind that a later server adds reads as `other`. */
export const searchReplySchema = z.array(
  placeSchema.extend({
    kind: placeKindSchema.catch('other'),
    elevationM: placeSchema.shape.elevationM.default(null),
  }),
);

/** `url` is a path on the server; `RemoteApi` resolves it against the server's address. */
export const trailImageSchema = latLonSchema.extend({
  id: z.string(),
  url: z.string(),
  takenAt: z.iso.datetime().nullable().default(null),
  credit: z.string().nullable().default(null),
});
export type TrailImage = z.infer<typeof trailImageSchema>;
export const imageryReplySchema = z.array(trailImageSchema);

/** `imageUrl` is a path on the server; `RemoteApi` resolves it against the server's address. */
export const poiSchema = latLonSchema.extend({
  id: z.string(),
  title: z.string(),
  summary: z.string(),
  imageUrl: z.string().nullable(),
  imageCredit: z.string().nullable().default(null),
  articleUrl: z.string().nullable().default(null),
});
export type Poi = z.infer<typeof poiSchema>;
export const poiReplySchema = z.array(poiSchema);

const positionSchema = z.tuple([longitudeSchema, latitudeSchema]);
const lineSchema = defineLargeArray<z.infer<typeof positionSchema>>(
  (value) =>
    Array.isArray(value) &&
    value.length === 2 &&
    isNumberWithin(value[0], 180) &&
    isNumberWithin(value[1], 90),
);

/** Huts as points; via ferratas and named trails as lines. */
export const areaFeaturesSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(
    z.object({
      type: z.literal('Feature'),
      properties: placePropertiesSchema,
      geometry: z.discriminatedUnion('type', [
        z.object({ type: z.literal('Point'), coordinates: positionSchema }),
        z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
      ]),
    }),
  ),
});
export type AreaFeatures = z.infer<typeof areaFeaturesSchema>;
