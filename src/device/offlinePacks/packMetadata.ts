import { z } from 'zod';

import { areaDefinitionSchema, type AreaDefinition } from '@core/offline/area';

const METADATA_VERSION = 1;

const metadataSchema = z.object({
  version: z.literal(METADATA_VERSION),
  data: areaDefinitionSchema,
});

/** MapLibre generates the id of a pack, so the link to its area is in the pack's metadata. */
export function createPackMetadata(area: AreaDefinition): Record<string, unknown> {
  return { version: METADATA_VERSION, data: areaDefinitionSchema.parse(area) };
}

/** Returns `null` when `metadata` has another version or does not match the schema. */
export function parsePackMetadata(metadata: unknown): AreaDefinition | null {
  return metadataSchema.safeParse(metadata).data?.data ?? null;
}
