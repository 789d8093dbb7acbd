import { randomUUID } from 'node:crypto';

import { importGpx, type ImportOptions } from '@core/gpx/importGpx';
import type { Route } from '@core/models/route';
import { createDocument } from '@dev/stand-ins/StandInDocuments';

/** Runs the importer on a file with `content`. A string is encoded as UTF-8. */
export function importContent(
  content: string | Uint8Array,
  fileName: string | null = 'file.gpx',
  options: Partial<ImportOptions> = {},
): Promise<Route> {
  const defaults = { createId: randomUUID, nowMs: Date.parse('2027-09-12T08:00:00Z') };
  return importGpx(createDocument(fileName, content), { ...defaults, ...options });
}
