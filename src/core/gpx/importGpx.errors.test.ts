import fc from 'fast-check';

import { routeSummarySchema } from '@core/models/route';
import { createLine, formatGpx, formatTrackGpx } from '@test/routes/gpxText';
import { importContent } from '@test/routes/importContent';
import { mutateText } from '@test/routes/mutations';

import { GpxError, MAX_FILE_BYTES } from './gpxError';
import { importGpx } from './importGpx';

const POINT = '<wpt lat="1" lon="2"/>';
const SAMPLE =
  formatGpx(`<!-- comment --><metadata><name><![CDATA[Ridge]]> &amp; lake</name></metadata>
  <wpt lat="46.5" lon="8.5"><name>Hut</name></wpt>
  <trk><trkseg>
    <trkpt lat="46.5" lon="8.5"><ele>1500</ele><time>2027-09-12T08:00:00Z</time></trkpt>
    <trkpt lat="46.6" lon="8.6"><ele>1600</ele><extensions><hr>120</hr></extensions></trkpt>
  </trkseg><trkseg><trkpt lat="46.7" lon="8.7"/></trkseg></trk>`);

function formatPointCount(pointCount: number): string {
  return formatGpx(`<trk><trkseg>${'<trkpt lat="1" lon="2"/>'.repeat(pointCount)}</trkseg></trk>`);
}

describe('bad files', () => {
  it.each([
    ['plain text', 'Shopping list: bread, cheese'],
    ['binary data', new Uint8Array([0x50, 0x4b, 3, 4, 0xff, 0x3c, 0, 0x3e])],
    ['another XML format', '<kml><Placemark/></kml>'],
    ['a web page', '<!DOCTYPE html><html><body>Sign in</body></html>'],
    ['a mismatched end tag', formatGpx(`${POINT}<trk></rte>`)],
    ['a missing end tag', formatGpx(`${POINT}<trk>`)],
    ['an unquoted attribute', formatGpx('<wpt lat=1 lon=2/>')],
    ['text after the root', `${formatGpx(POINT)}more`],
    ['two documents', formatGpx(POINT).repeat(2)],
    ['excessive nesting', formatGpx(POINT + '<a>'.repeat(5000) + '</a>'.repeat(5000))],
  ])('rejects %s as unreadable', async (_, content) => {
    await expect(importContent(content)).rejects.toMatchObject({
      code: 'unreadable',
      message: 'This file is not a readable GPX.',
    });
  });

  it('rejects a file as truncated wherever it ends inside the root', async () => {
    for (let length = SAMPLE.indexOf('<!--'); length < SAMPLE.trimEnd().length; length++) {
      await expect(importContent(SAMPLE.slice(0, length))).rejects.toMatchObject({
        code: 'truncated',
      });
    }
  });

  it.each(['', ' \r\n', '\uFEFF'])('rejects %j as empty', async (content) => {
    await expect(importContent(content)).rejects.toMatchObject({ code: 'empty' });
  });

  it('rejects a track without points', async () => {
    await expect(importContent(formatTrackGpx('Empty', []))).rejects.toMatchObject({
      code: 'noPoints',
    });
  });

  it.each([
    ['<wpt lat="91" lon="2"/>', 'Point 2 has the latitude “91”, which is not valid.'],
    ['<wpt lat="1" lon="0x10"/>', 'Point 2 has the longitude “0x10”, which is not valid.'],
    ['<wpt lat="" lon="2"/>', 'Point 2 has no latitude.'],
    ['<wpt lat="1"/>', 'Point 2 has no longitude.'],
    ['<wpt lat="1" lon="2"><ele>1,250</ele></wpt>', 'Point 2 has the height “1,250”'],
    ['<wpt lat="1" lon="2"><ele>800 ft</ele></wpt>', 'Point 2 has the height “800 ft”'],
  ])('names the invalid value in %s', async (markup, expected) => {
    await expect(importContent(formatGpx(POINT + markup))).rejects.toThrow(expected);
  });

  it('returns a valid route or a GpxError for any mutation of a valid file', async () => {
    await fc.assert(
      fc.asyncProperty(mutateText(SAMPLE), async (text) => {
        const result = await importContent(text).catch((error: unknown) => error);
        expect(result instanceof GpxError || routeSummarySchema.safeParse(result).success).toBe(
          true,
        );
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});

describe('limits', () => {
  it('rejects a file above 20 MB without reading it', async () => {
    const readBytes = jest.fn();
    const file = { name: 'big.gpx', sizeBytes: MAX_FILE_BYTES + 1, readBytes };
    await expect(importGpx(file, { createId: () => 'id', nowMs: 0 })).rejects.toMatchObject({
      code: 'tooLarge',
    });
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('rejects a file above 20 MB whose size is reported as 0', async () => {
    const readBytes = async () => new Uint8Array(MAX_FILE_BYTES + 1);
    const file = { name: 'big.gpx', sizeBytes: 0, readBytes };
    await expect(importGpx(file, { createId: () => 'id', nowMs: 0 })).rejects.toMatchObject({
      code: 'tooLarge',
    });
  });

  it('accepts 100,000 points', async () => {
    expect((await importContent(formatPointCount(100_000))).geometry).toHaveLength(100_000);
  });

  it('rejects 100,001 points', async () => {
    await expect(importContent(formatPointCount(100_001))).rejects.toMatchObject({
      code: 'tooManyPoints',
    });
  });
});

describe('progress and cancellation', () => {
  const text = formatTrackGpx('Long', createLine({ lengthM: 20_000, pointCount: 2000 }));

  beforeEach(() => {
    // Each step appears to take a second, so that every step ends a slice.
    let nowMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 1000));
  });
  afterEach(() => jest.restoreAllMocks());

  it('reports progress that rises to 1', async () => {
    const values: number[] = [];
    await importContent(text, 'long.gpx', { onProgress: (progress) => values.push(progress) });
    expect(new Set(values).size).toBeGreaterThan(5);
    expect(values).toEqual([...values].sort((first, second) => first - second));
    expect(values.at(-1)).toBe(1);
  });

  it('stops at the next slice after an abort', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());
    await expect(
      importContent(text, 'long.gpx', { signal: controller.signal, onProgress }),
    ).rejects.toThrow('aborted');
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});
