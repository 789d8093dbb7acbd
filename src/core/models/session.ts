import { z } from 'zod';

export const snowTypeSchema = z.enum(['none', 'packed', 'fresh', 'deep']);
export type SnowType = z.infer<typeof snowTypeSchema>;

/** A location fix. */
export interface TrackPoint {
  /** Epoch milliseconds. */
  t: number;
  lat: number;
  lon: number;
  /** Metres above sea level. */
  ele?: number;
  /** Horizontal accuracy in metres. */
  acc: number;
}

/** A finished session has the same `id` as the route of kind `recorded` that holds its points. */
export const sessionRecordSchema = z.object({
  id: z.string(),
  routeId: z.string().nullable(),
  state: z.enum(['idle', 'active', 'paused', 'finished']),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime().nullable(),
  snowType: snowTypeSchema,
  movingTimeS: z.int(),
});
export type SessionRecord = z.infer<typeof sessionRecordSchema>;
