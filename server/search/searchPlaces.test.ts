import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { range } from 'd3-array';

import { createWay, toPosition, type TestPoint } from '../testing/testGraph';
import { TestEnvironment, type TestRegion } from '../testing/testRegion';
import { indexNames } from './indexNames';
import { searchPlaces } from './searchPlaces';

const ORIGIN: TestPoint = [0, 0];
const FAR_AWAY: TestPoint = [0, 300_000];

const REGION: TestRegion = {
  ways: [
    createWay({ name: 'Camí del Riu' }, [0, 0], [500, 0]),
    createWay({ name: 'Camí del Riu' }, [700, 0], [900, 0]),
  ],
  nodes: [
    { point: [50, 100], kind: 'trail', tags: { name: 'Senda Pirenaica', ref: 'GR 11' } },
    { point: [60, 100], kind: 'trail', tags: { name: 'GR 12' } },
    { point: [100, 100], kind: 'hut', tags: { name: 'Refugi de Comapedrosa' } },
    { point: [200, 100], kind: 'peak', tags: { name: 'Großglockner' } },
    { point: [300, 100], kind: 'peak', tags: { name: 'Matterhorn', 'name:it': 'Cervino' } },
    { point: [400, 100], kind: 'settlement', tags: { name: 'Ordinota' } },
    { point: [4000, 100], kind: 'settlement', tags: { name: 'Ordino' } },
    { point: [500, 100], kind: 'peak', tags: { name: 'Мусала' } },
    { point: [550, 100], kind: 'peak', tags: { name: 'Pic de Juclar' } },
    { point: [9000, 100], kind: 'lake', tags: { name: 'Estany de Juclar' } },
    { point: [600, 100], kind: 'lake', tags: { name: 'Lac Noir' } },
    { point: [0, 50_000], kind: 'lake', tags: { name: 'Lac Noire' } },
    { point: FAR_AWAY, kind: 'pass', tags: { name: 'Col du Crépuscule' } },
  ],
};

describe('searchPlaces', () => {
  const environment = new TestEnvironment(async () => {
    await environment.importRegion(REGION);
    await environment.importRegion({ ...REGION, name: 'overlapping' });
    // More names than the nearby lookup reads lie between ORIGIN and FAR_AWAY.
    const fillers = range(3_100).map((index) => ({
      ...toPosition([index, 100_000]),
      id: `filler${index}`,
      label: `Filler ${index}`,
      name: `Filler ${index}`,
      kind: 'other' as const,
      elevationM: null,
      importance: 0,
    }));
    await indexNames(environment.database.pool, 1, fillers);
  });

  async function searchLabels(text: string, point: TestPoint | null = ORIGIN): Promise<string[]> {
    const places = await searchPlaces(environment.database.pool, text, point && toPosition(point));
    return places.map((place) => place.label);
  }

  const matchCases = [
    ['the start of a later word', 'comap', 'Refugi de Comapedrosa'],
    ['words with one left out', 'refugi coma', 'Refugi de Comapedrosa'],
    ['a name with a word added', 'comapedrosa hut', 'Refugi de Comapedrosa'],
    ['a name with a longer word added', 'мусала mountain', 'Мусала'],
    ['a name with a typo and a word added', 'materhorn north', 'Matterhorn'],
    ['a nearby name with two typos', 'komapedrossa', 'Refugi de Comapedrosa'],
    ['a compound typed as two words', 'coma pedrosa', 'Refugi de Comapedrosa'],
    ['another case and spelling of ß', 'GROSSGLOCKNER', 'Großglockner'],
    ['a name in Cyrillic', 'муса', 'Мусала'],
    ['a name in another language', 'cervino', 'Matterhorn'],
    ['a trail by its number', 'gr11', 'Senda Pirenaica'],
    ['a missing letter', 'materhorn', 'Matterhorn'],
    ['an extra letter', 'mattterhorn', 'Matterhorn'],
    ['a wrong letter', 'natterhorn', 'Matterhorn'],
    ['transposed letters', 'mattrehorn', 'Matterhorn'],
    ['a distant name without its accent', 'crepus', 'Col du Crépuscule'],
    ['a distant name with a typo and a word left out', 'col crepsucule', 'Col du Crépuscule'],
    ['a trail of two parts, once', 'cami del riu', 'Camí del Riu'],
  ] as const;
  for (const [description, text, expectedLabel] of matchCases) {
    it(`finds ${description}`, async () => {
      assert.deepEqual(await searchLabels(text), [expectedLabel]);
    });
  }

  it('searches without a position', async () => {
    assert.deepEqual(await searchLabels('materhorn', null), ['Matterhorn']);
  });

  it('ranks a whole name above a nearer prefix match', async () => {
    assert.deepEqual(await searchLabels('ordino'), ['Ordino', 'Ordinota']);
  });

  it('ranks equal matches by distance', async () => {
    assert.deepEqual(await searchLabels('lac no', [0, 49_000]), ['Lac Noire', 'Lac Noir']);
  });

  it('ranks the kind that the query names first', async () => {
    assert.deepEqual(await searchLabels('juclar lake'), ['Estany de Juclar', 'Pic de Juclar']);
  });

  it('returns 15 results at most', async () => {
    assert.equal((await searchLabels('filler')).length, 15);
  });

  for (const text of ['', '%', '.*', '(', '\\', '\0', "'; DROP TABLE search_names; --"]) {
    it(`treats ${JSON.stringify(text)} as plain text`, async () => {
      assert.deepEqual(await searchLabels(text), []);
    });
  }
});
