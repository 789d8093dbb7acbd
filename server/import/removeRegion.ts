import type { Pool } from 'pg';

import { mergeSatelliteTiles } from './imagery/satelliteTileStep';
import { manifestStep } from './manifest';
import { formatRegionName } from './regionName';
import { deleteRegion, listRegions } from './regionTable';
import { buildRelease, linkRegionDirectories } from './release';
import { styleResourceStep } from './resources/styleResourceStep';
import { updateTopoTiles } from './tiles/topoTileStep';

/** Deletes the rows and files of the region that was imported from a directory called `directoryName`. */
export function removeRegion(
  pool: Pool,
  staticDirectory: string,
  directoryName: string,
): Promise<void> {
  const name = formatRegionName(directoryName);
  return buildRelease(pool, staticDirectory, async (release) => {
    if (!(await deleteRegion(release.client, name))) {
      const names = (await listRegions(release.client)).map((region) => region.name);
      throw new Error(
        `no region is named "${name}" (imported regions: ${names.join(', ') || 'none'})`,
      );
    }
    await linkRegionDirectories(release, name);
    await mergeSatelliteTiles(release);
    await updateTopoTiles(release, name);
    await styleResourceStep.run(release);
    await manifestStep.run(release);
  });
}
