import fc from 'fast-check';

const INSERTIONS = [
  ...['<', '>', '/>', '</', '"', "'", '&', '&#x110000;', '&#0;', '<!--', '<![CDATA[', '<?', '<!'],
  ...['<trkseg>', '</trk>', '<name>', '<ele>', '<rpt/>', ' __proto__="1"', '<constructor/>'],
  ...['[', ']', '{', '}', ',', 'null', '-', '9', 'e999', '.', '\n', '\0', '\uD83D', 'é'],
];

/** Generates `text` with up to three random replacements, deletions, copies or truncations. */
export function mutateText(text: string): fc.Arbitrary<string> {
  const edit = fc.record({
    index: fc.noBias(fc.nat(text.length)),
    deletedLength: fc.oneof(
      { weight: 4, arbitrary: fc.constant(0) },
      { weight: 5, arbitrary: fc.nat(12) },
      { weight: 1, arbitrary: fc.constant(text.length) },
    ),
    insertion: fc.oneof(
      fc.constant(''),
      fc.constantFrom(...INSERTIONS),
      fc.noBias(fc.nat(text.length)).map((index) => text.slice(index, index + 40)),
    ),
  });
  return fc
    .array(edit, { minLength: 1, maxLength: 3 })
    .map((edits) =>
      edits.reduce(
        (result, { index, deletedLength, insertion }) =>
          result.slice(0, index) + insertion + result.slice(index + deletedLength),
        text,
      ),
    );
}
