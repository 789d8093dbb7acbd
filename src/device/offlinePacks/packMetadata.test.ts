import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { areaDefinitionSchema } from '@core/offline/area';
import { buildArea } from '@test/offline/offlineSamples';

import { createPackMetadata, parsePackMetadata } from './packMetadata';

const FIXTURE = JSON.parse(readFileSync('test/fixtures/offline-v1/pack-metadata.json', 'utf8'));

describe('pack metadata', () => {
  it('reads version 1', () => {
    expect(parsePackMetadata(FIXTURE)).toEqual(areaDefinitionSchema.parse(buildArea()));
  });

  it('writes no field that changes during a download', () => {
    expect(createPackMetadata(buildArea())).toEqual(FIXTURE);
  });

  it('returns null or a valid definition when a field has any other value', () => {
    const fields = fc.constantFrom(...Object.keys(FIXTURE.data));
    fc.assert(
      fc.property(fields, fc.jsonValue(), (field, value) => {
        const area = parsePackMetadata({ ...FIXTURE, data: { ...FIXTURE.data, [field]: value } });

        expect(areaDefinitionSchema.nullable().safeParse(area).success).toBe(true);
      }),
      { seed: 3, numRuns: 300 },
    );
  });

  it('ignores the pack of another version', () => {
    expect(parsePackMetadata({ ...FIXTURE, version: 2 })).toBeNull();
  });
});
