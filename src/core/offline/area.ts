import { z } from 'zod';

import { bboxSchema, mapStyleNameSchema } from '../models/geo';
import { nameSchema } from '../models/route';

export const AREA_ZOOM_RANGE = { min: 10, max: 16 } as const;
export const MAX_AREA_BYTES = 250_000_000;

const zoomSchema = z.int().min(AREA_ZOOM_RANGE.min).max(AREA_ZOOM_RANGE.max);

/** What the hiker chooses to download. */
const areaSelectionSchema = z.object({
  bbox: bboxSchema.refine(
    ([west, south, east, north]) => west < east && south < north,
    'bbox must have west < east and south < north',
  ),
  style: mapStyleNameSchema,
  minZoom: zoomSchema,
  maxZoom: zoomSchema,
});
export type AreaSelection = z.infer<typeof areaSelectionSchema>;

/** The constant fields of an area. Its pack keeps a copy, from which a lost record is rebuilt. */
export const areaDefinitionSchema = areaSelectionSchema.extend({
  id: z.string(),
  name: nameSchema,
  createdAt: z.iso.datetime(),
  tileCount: z.int().min(0),
  estimatedBytes: z.number().min(0),
  /** The parts of `bbox` that the server has a map for. */
  coveredBboxes: z.array(bboxSchema),
  /** The URL templates and fonts that the pack is stored under; see `computeResourceKey`. */
  resourceKey: z.string(),
});
export type AreaDefinition = z.infer<typeof areaDefinitionSchema>;

const areaFailureSchema = z.enum([
  /** The server did not answer, or the pack made no progress within the timeout. */
  'connection',
  /** A 4xx reply, as for an area with too many trails. */
  'refused',
  /** The served style has other URLs or fonts than the style that the app displays. */
  'incompatible',
  'disk-full',
  'too-large',
  /** The pack lacks tiles, glyphs or icons, or the server no longer covers the whole area. */
  'incomplete',
  /** The area was done, but its pack or GeoJSON is no longer readable. */
  'missing',
  /** The pack is stored under URLs or fonts that the app no longer requests. */
  'outdated',
  'unknown',
]);
export type AreaFailure = z.infer<typeof areaFailureSchema>;

export const offlineAreaSchema = areaDefinitionSchema.extend({
  state: z.enum(['queued', 'downloading', 'paused', 'done', 'failed']),
  /** Set while `state` is `failed`, and while a failed area is queued again. */
  failure: areaFailureSchema.nullable(),
  /** Stored so far, the GeoJSON included. */
  bytes: z.number().min(0),
  progress: z.number().min(0).max(1),
});
export type OfflineArea = z.infer<typeof offlineAreaSchema>;

/** The download status of an area's pack: its tiles, glyphs and icons. */
export interface PackStatus {
  /** Nothing is left to request. This alone does not mean that the pack is usable. */
  isComplete: boolean;
  /** The server answered 404 for the style, a glyph range or a sprite, which was then skipped. */
  hasSkippedResources: boolean;
  /** Completed share of the resource count, from 0 to 1. */
  progress: number;
  bytes: number;
  tileBytes: number;
}
