import { z } from 'zod';

import { bboxSchema } from '../models/geo';

const tileSetSchema = z.object({
  minZoom: z.int(),
  maxZoom: z.int(),
  coverage: z.array(bboxSchema),
  /**
   * Mean size of a served tile, by zoom and then by the `x/y` of its ancestor at
   * `sizeGridZoom`. Below that zoom the key is the tile's own `x/y`. Absent keys have no tiles.
   */
  meanTileBytes: z.record(z.string(), z.record(z.string(), z.number())),
  sizeGridZoom: z.int(),
});
export type TileSet = z.infer<typeof tileSetSchema>;

/** Served at `/manifest.json`. */
export const manifestSchema = z.object({
  /** `name` is shown to hikers. */
  regions: z.array(z.object({ name: z.string(), bbox: bboxSchema })),
  tileSets: z.object({ topo: tileSetSchema, satellite: tileSetSchema }),
  /** Size of the style, glyphs and icons, which every offline pack downloads. */
  styleResourceBytes: z.number(),
  credits: z.array(z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;
