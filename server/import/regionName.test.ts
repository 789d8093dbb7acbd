import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { formatRegionName, formatRegionTitle } from './regionName';

const CASES = [
  ['north-tyrol', 'north-tyrol', 'North Tyrol'],
  ['ötztal_süd'.normalize('NFD'), 'otztal-sud', 'Ötztal Süd'],
  ["Val d'Aran", 'val-d-aran', "Val d'Aran"],
  ['Großglockner', 'grossglockner', 'Großglockner'],
  ['рила', 'rila', 'Рила'],
] as const;

describe('formatRegionName', () => {
  for (const [directoryName, expectedName] of CASES) {
    it(`formats ${directoryName} as ${expectedName}`, () => {
      assert.equal(formatRegionName(directoryName), expectedName);
    });
  }
});

describe('formatRegionTitle', () => {
  for (const [directoryName, , expectedTitle] of CASES) {
    it(`formats ${directoryName} as ${expectedTitle}`, () => {
      assert.equal(formatRegionTitle(directoryName), expectedTitle);
    });
  }
});
