import fc from 'fast-check';

import { listPackUrls } from '@dev/preview/offlinePacks/packUrls';
import {
  buildManifest,
  SELECTION,
  SERVER_URL,
  STYLE_RESOURCE_BYTES,
} from '@test/offline/offlineSamples';

import { buildMapStyle } from '../map/style/buildMapStyle';
import type { Bbox } from '../models/geo';
import { getPackZoomRange } from '../tiles/styleResources';
import { MAX_AREA_BYTES, type AreaSelection } from './area';
import { estimateDownload, findDownloadBlocker, type DownloadEstimate } from './downloadEstimate';

function estimateSelection(
  changes: Partial<AreaSelection>,
  manifest = buildManifest(),
): DownloadEstimate {
  const selection = { ...SELECTION, ...changes };
  return estimateDownload(selection, buildMapStyle(selection.style, SERVER_URL), manifest);
}

const coveredSelections = fc
  .record({
    west: fc.integer({ min: 8400, max: 8600 }),
    south: fc.integer({ min: 46_400, max: 46_500 }),
    size: fc.integer({ min: 1, max: 100 }),
    style: fc.constantFrom('topo', 'satellite'),
    zooms: fc.tuple(fc.integer({ min: 10, max: 16 }), fc.integer({ min: 10, max: 16 })),
  })
  .map(({ west, south, size, style, zooms }): AreaSelection => ({
    bbox: [west / 1000, south / 1000, (west + size) / 1000, (south + size) / 1000],
    style,
    minZoom: Math.min(...zooms),
    maxZoom: Math.max(...zooms),
  }));

describe('estimateDownload', () => {
  it('equals the count and size of the tiles that a pack requests', () => {
    const manifest = buildManifest({ tileBytes: 100 });
    fc.assert(
      fc.property(coveredSelections, (selection) => {
        const style = buildMapStyle(selection.style, SERVER_URL);
        const { tileUrls } = listPackUrls(
          style,
          selection.bbox,
          getPackZoomRange(style, selection),
        );

        expect(estimateSelection(selection, manifest)).toMatchObject({
          tileCount: tileUrls.length,
          bytes: STYLE_RESOURCE_BYTES + 100 * tileUrls.length,
        });
      }),
      { seed: 5, numRuns: 60 },
    );
  });

  it('reduces the bbox to the covered part and reports its share', () => {
    const estimate = estimateSelection({ bbox: [8.6, 46.5, 8.8, 46.55] });

    expect(estimate.bbox).toEqual([8.6, 46.5, 8.7, 46.55]);
    expect(estimate.coveredShare).toBeCloseTo(0.5);
  });

  it('does not count overlapping regions twice', () => {
    const coverage: Bbox[] = [
      [8.4, 46.4, 8.7, 46.6],
      [8.3, 46.3, 8.6, 46.6],
    ];

    const { bytes, coveredShare } = estimateSelection({}, buildManifest({ coverage }));

    expect({ bytes, coveredShare }).toEqual({
      bytes: estimateSelection({}).bytes,
      coveredShare: 1,
    });
  });

  it('keeps the part without imagery in a satellite area', () => {
    const manifest = buildManifest({ imageryCoverage: [[8.4, 46.4, 8.505, 46.6]] });

    const estimate = estimateSelection({ style: 'satellite' }, manifest);

    expect(estimate.bbox).toEqual(SELECTION.bbox);
    expect(estimate.imageryShare).toBeCloseTo(0.5);
  });
});

describe('findDownloadBlocker', () => {
  it.each([
    { bytes: MAX_AREA_BYTES, expected: null },
    { bytes: MAX_AREA_BYTES + 1, expected: { kind: 'too-large' } },
  ])('returns $expected for $bytes bytes', ({ bytes, expected }) => {
    expect(findDownloadBlocker({ ...estimateSelection({}), bytes }, Infinity)).toEqual(expected);
  });

  it('blocks a selection that spans two distant regions', () => {
    const coverage: Bbox[] = [
      [1.4, 42.4, 1.5, 42.5],
      [19, 69, 19.1, 69.1],
    ];
    const estimate = estimateSelection({ bbox: [0, 40, 20, 70] }, buildManifest({ coverage }));

    expect(findDownloadBlocker(estimate, Infinity)).toEqual({ kind: 'too-large' });
  });

  it('blocks satellite where there is no imagery', () => {
    const estimate = estimateSelection(
      { style: 'satellite' },
      buildManifest({ imageryCoverage: [] }),
    );

    expect(findDownloadBlocker(estimate, Infinity)).toEqual({ kind: 'no-imagery' });
  });

  it('blocks a selection that only touches the coverage', () => {
    const estimate = estimateSelection({ bbox: [8.7, 46.5, 8.8, 46.55] });

    expect(findDownloadBlocker(estimate, Infinity)).toEqual({ kind: 'no-coverage' });
  });

  it('says how many bytes are missing', () => {
    const estimate = { ...estimateSelection({}), bytes: 900 };

    expect(findDownloadBlocker(estimate, 600)).toEqual({ kind: 'no-space', missingBytes: 300 });
  });
});
