import { createLine, formatGpx, formatPoints, formatTrackGpx } from '@test/routes/gpxText';
import { importContent } from '@test/routes/importContent';

const LINE = createLine({ lengthM: 100, pointCount: 2 });
const SEGMENT = `<trkseg>${formatPoints('trkpt', LINE)}</trkseg>`;

async function importName(content: string | Uint8Array, fileName?: string | null): Promise<string> {
  return (await importContent(content, fileName)).name;
}

describe('source of the name', () => {
  it.each([
    ['GPX 1.1 metadata', '<metadata><author><name>Ann</name></author><name>Tour</name></metadata>'],
    ['the GPX 1.0 root', '<name>Tour</name>'],
  ])('prefers the name in %s', async (_, header) => {
    const text = formatGpx(`${header}<trk><name>Log 1</name>${SEGMENT}</trk>`);
    expect(await importName(text)).toBe('Tour');
  });

  it('takes the name of the first track that has points', async () => {
    const text = formatGpx(`<trk><name>Empty</name></trk><trk><name>Tour</name>${SEGMENT}</trk>`);
    expect(await importName(text)).toBe('Tour');
  });

  it('takes a name that follows the points', async () => {
    expect(await importName(formatGpx(`<trk>${SEGMENT}<name>Tour</name></trk>`))).toBe('Tour');
  });

  it('falls back to the file name without its extension', async () => {
    expect(await importName(formatTrackGpx(' ', LINE), 'Day 1.5.GPX')).toBe('Day 1.5');
  });

  it('has a default name when the file has no name either', async () => {
    expect(await importName(formatTrackGpx('', LINE), null)).toBe('Imported route');
  });
});

describe('text of the name', () => {
  it.each([
    ['A &amp; B &lt;&#252;&#x26F0;&gt;', 'A & B <ü⛰>'],
    ['&amp;amp;', '&amp;'],
    ['Up <![CDATA[&amp; <down>]]>', 'Up &amp; <down>'],
    ['Two\r\n  lines', 'Two lines'],
    ['007', '007'],
    [`The "Nose" > Ann's =/`, `The "Nose" > Ann's =/`],
  ])('reads %j', async (markup, expected) => {
    expect(await importName(formatTrackGpx(markup, LINE))).toBe(expected);
  });

  it('does not expand an entity of the DOCTYPE', async () => {
    const text = `<!DOCTYPE gpx [<!ENTITY a "aaaa"><!ENTITY b SYSTEM "other.xml">]>
      <gpx><trk><name>&a; &b;</name>${SEGMENT}</trk></gpx>`;
    expect(await importName(text)).toBe('&a; &b;');
  });

  it('shortens a long name to 80 characters', async () => {
    expect(await importName(formatTrackGpx('x'.repeat(50_000), LINE))).toBe(`${'x'.repeat(79)}…`);
  });

  it('does not split a surrogate pair when it shortens', async () => {
    expect(await importName(formatTrackGpx('🥾'.repeat(50), LINE))).toBe(`${'🥾'.repeat(39)}…`);
  });
});

describe('encodings', () => {
  const text = formatTrackGpx('Höhenweg Écrins', LINE);
  const utf16Text = `\uFEFF${text.replace('UTF-8', 'UTF-16')}`;

  it.each([
    ['ISO-8859-1', Buffer.from(text.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
    ['UTF-16LE', Buffer.from(utf16Text, 'utf16le')],
    ['UTF-16BE', Buffer.from(utf16Text, 'utf16le').swap16()],
  ])('reads %s', async (_, bytes) => {
    expect(await importName(new Uint8Array(bytes))).toBe('Höhenweg Écrins');
  });
});
