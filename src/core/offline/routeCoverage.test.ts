import { buildArea } from '@test/offline/offlineSamples';

import type { Bbox, GeometryPoint } from '../models/geo';
import { canImproveCoverage, computeRouteCoverage, getCoverageFromBbox } from './routeCoverage';

/** North along longitude 1, then east along latitude 3. */
const L_SHAPE = {
  geometry: [
    [1, 1],
    [3, 1],
    [3, 3],
  ] satisfies GeometryPoint[],
  segmentStartIndices: [0],
};
const L_SHAPE_BBOX: Bbox = [1, 1, 3, 3];

const buildAreas = (...bboxes: Bbox[]) => bboxes.map((bbox) => buildArea({ bbox }));

describe('computeRouteCoverage', () => {
  it('is full when two areas together contain the line but not its bbox', () => {
    expect(computeRouteCoverage(L_SHAPE, buildAreas([0, 0, 2, 4], [2, 2, 4, 4]))).toBe('full');
  });

  it('is partial when every point is stored but an edge leaves the areas', () => {
    expect(computeRouteCoverage(L_SHAPE, buildAreas([0, 0, 1.5, 4], [2.5, 2, 4, 4]))).toBe(
      'partial',
    );
  });

  it('is none when an area is inside the bbox but off the line', () => {
    expect(computeRouteCoverage(L_SHAPE, buildAreas([2, 1, 3, 2]))).toBe('none');
  });

  it.each([99, 100, 101])('is partial when only edge %i of a long route is not stored', (index) => {
    const geometry = Array.from({ length: 250 }, (_, step): GeometryPoint => [step / 10, 1]);
    const areas = buildAreas([0, -1, 2, (index - 1) / 10], [0, index / 10, 2, 30]);

    expect(computeRouteCoverage({ geometry, segmentStartIndices: [0] }, areas)).toBe('partial');
  });

  it('ignores the gap between two segments', () => {
    const shape = { ...L_SHAPE, segmentStartIndices: [0, 2] };

    expect(computeRouteCoverage(shape, buildAreas([0, 0, 1.5, 4], [2.5, 2, 4, 4]))).toBe('full');
  });

  it('is partial when the area has too little detail to navigate by', () => {
    const area = buildArea({ bbox: [0, 0, 4, 4], maxZoom: 12 });

    expect(computeRouteCoverage(L_SHAPE, [area])).toBe('partial');
  });

  it('does not count the part of an area that the server has no map for', () => {
    const area = buildArea({ bbox: [0, 0, 4, 4], coveredBboxes: [[0, 0, 2, 4]] });

    expect(computeRouteCoverage(L_SHAPE, [area])).toBe('partial');
  });
});

describe('getCoverageFromBbox', () => {
  it.each(['queued', 'downloading', 'paused', 'failed'] as const)('ignores a %s area', (state) => {
    expect(getCoverageFromBbox(L_SHAPE_BBOX, [buildArea({ bbox: [0, 0, 4, 4], state })])).toBe(
      'none',
    );
  });

  it('is full for a route of one point inside an area', () => {
    expect(getCoverageFromBbox([1, 1, 1, 1], buildAreas([0, 0, 2, 2]))).toBe('full');
  });

  it('is undecided when the bbox crosses the edge of an area', () => {
    expect(getCoverageFromBbox(L_SHAPE_BBOX, buildAreas([0, 0, 2, 4]))).toBeNull();
  });
});

describe('canImproveCoverage', () => {
  it('is false when the rest of the route is beyond the coverage of the server', () => {
    expect(canImproveCoverage(L_SHAPE_BBOX, [[0, 0, 2, 4]], buildAreas([0, 0, 2, 4]))).toBe(false);
  });
});
