import { z } from 'zod';

import { IMAGERY_RADIUS_M, MAX_SEARCH_QUERY_LENGTH } from '@core/api/schemas';
import { bboxSchema, latitudeSchema, longitudeSchema } from '@core/models/geo';

export const MAX_IMAGERY_RADIUS_M = 500;

/** Unlike `Number`, maps blank text to NaN instead of 0. */
function parseNumber(text: string): number {
  return text.trim() === '' ? NaN : Number(text);
}

const numberTextSchema = z.string().transform(parseNumber);
const latitudeTextSchema = numberTextSchema.pipe(latitudeSchema);
const longitudeTextSchema = numberTextSchema.pipe(longitudeSchema);

export const searchQuerySchema = z
  .object({
    q: z.string().max(MAX_SEARCH_QUERY_LENGTH),
    lat: latitudeTextSchema.optional(),
    lon: longitudeTextSchema.optional(),
  })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), { path: ['lat'] });

export const imageryQuerySchema = z.object({
  lat: latitudeTextSchema,
  lon: longitudeTextSchema,
  radius: numberTextSchema
    .pipe(z.number().positive().max(MAX_IMAGERY_RADIUS_M))
    .default(IMAGERY_RADIUS_M),
});

export const bboxQuerySchema = z.object({
  bbox: z
    .string()
    .transform((text) => text.split(',').map(parseNumber))
    .pipe(bboxSchema)
    .refine(([west, south, east, north]) => west <= east && south <= north),
});
