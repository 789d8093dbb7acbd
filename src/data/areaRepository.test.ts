import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { listHuts, mergeAreaFeatures } from '@core/offline/areaFeatures';
import { StandInFiles } from '@dev/stand-ins/StandInFiles';
import { StandInStorage } from '@dev/stand-ins/StandInStorage';
import { AREA_BBOX, buildArea, FEATURES } from '@test/offline/offlineSamples';
import { mutateText } from '@test/routes/mutations';

import { createAreaRepository } from './areaRepository';
import { UnreadableDataError } from './versionedJson';

const RECORD_TEXT = readFileSync('test/fixtures/offline-v1/area.json', 'utf8');
const FEATURE_TEXT = readFileSync('test/fixtures/offline-v1/features.json', 'utf8');

function createRepository(recordText = RECORD_TEXT, featureText = FEATURE_TEXT) {
  const storage = new StandInStorage();
  const files = new StandInFiles();
  storage.entries.set('areas/area-1', recordText);
  files.entries.set('areas/area-1.json', featureText);
  return createAreaRepository(storage, files);
}

describe('area repository', () => {
  it('reads a version 1 record', async () => {
    expect(await createRepository().loadAll()).toEqual({
      records: [buildArea()],
      unreadableIds: [],
    });
  });

  it('reads a version 1 GeoJSON file', async () => {
    expect(await createRepository().loadFeatures('area-1')).toEqual(FEATURES);
  });

  it('reads or reports a damaged record, and still reads the others', async () => {
    await fc.assert(
      fc.asyncProperty(mutateText(RECORD_TEXT), async (text) => {
        const repository = createRepository(text);
        await repository.save(buildArea({ id: 'intact' }));

        const { records, unreadableIds } = await repository.loadAll();

        expect(records).toContainEqual(buildArea({ id: 'intact' }));
        expect(records.length + unreadableIds.length).toBe(2);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('returns usable features or UnreadableDataError for a damaged GeoJSON file', async () => {
    await fc.assert(
      fc.asyncProperty(mutateText(FEATURE_TEXT), async (text) => {
        const result = await createRepository(RECORD_TEXT, text)
          .loadFeatures('area-1')
          .then((features) => listHuts(mergeAreaFeatures([features!]), AREA_BBOX))
          .catch((error: unknown) => error);

        expect(Array.isArray(result) || result instanceof UnreadableDataError).toBe(true);
      }),
      { seed: 2, numRuns: 500 },
    );
  });
});
