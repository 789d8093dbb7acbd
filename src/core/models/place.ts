import { z } from 'zod';

import { latLonSchema } from './geo';

export const placeKindSchema = z.enum([
  'settlement',
  'peak',
  'pass',
  'hut',
  'lake',
  'trail',
  'via_ferrata',
  'other',
]);
export type PlaceKind = z.infer<typeof placeKindSchema>;

/** A search result, or a named feature of the map. */
export const placeSchema = latLonSchema.extend({
  id: z.string(),
  label: z.string(),
  kind: placeKindSchema,
  elevationM: z.number().nullable(),
});
export type Place = z.infer<typeof placeSchema>;

/** Properties of a place feature, in vector tiles and in an offline area's GeoJSON alike. */
export const placePropertiesSchema = z.object({
  id: z.string(),
  kind: placeKindSchema,
  name: z.string().optional(),
  elevationM: z.number().optional(),
});
