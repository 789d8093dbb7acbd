import { matchesQuery, splitByMatch } from './textMatch';

function getMatchedTexts(label: string, query: string): string[] {
  return splitByMatch(label, query).flatMap(({ text, isMatch }) => (isMatch ? [text] : []));
}

it.each([
  ['Refuge du Crépuscule', 'CREPUS'],
  ['Tromsø loop', 'tromso'],
  ['Pic de Comapedrosa', 'coma pic'],
  ['Гора Эльбрус', 'эльбрус'],
])('matches %s with the query %s', (label, query) => {
  expect(matchesQuery(label, query)).toBe(true);
});

it('does not match when one word of the query is missing', () => {
  expect(matchesQuery('Pic de Comapedrosa', 'coma hut')).toBe(false);
});

it('marks the accented letters that a plain query matches', () => {
  expect(getMatchedTexts('Refuge du Cre\u0301puscule', 'crepu')).toEqual(['Crépu']);
});

it('prefers a match at the start of a word', () => {
  expect(splitByMatch('Bahut Hut', 'hut')).toEqual([
    { text: 'Bahut ', isMatch: false },
    { text: 'Hut', isMatch: true },
  ]);
});

it('keeps a label with a surrogate pair intact', () => {
  expect(splitByMatch('🏔 Peak', 'pe').map(({ text }) => text)).toEqual(['🏔 ', 'Pe', 'ak']);
});
