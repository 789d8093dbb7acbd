import type { Bbox } from '../models/geo';
import {
  measureBbox,
  moveBbox,
  parseBboxParameter,
  resizeBbox,
  suggestAreaName,
} from './selectionBbox';
import { moveFrameCorner, projectBbox, unprojectFrame, type MapProjection } from './selectionFrame';

const FRAME = { left: 100, top: 100, right: 300, bottom: 300 };
const BOUNDS = { left: 20, top: 20, right: 380, bottom: 380 };

describe('selection frame', () => {
  const projection: MapProjection = { bbox: [0, 0, 40, 80], width: 400, height: 800 };

  it('projects latitudes in Web Mercator', () => {
    expect(projectBbox([10, 0, 20, 40], projection).top).toBeCloseTo(549.5, 1);
  });

  it('unprojects a projected bbox to itself', () => {
    const bbox = unprojectFrame(projectBbox([10, 20, 30, 60], projection), projection);

    expect(bbox).toEqual([10, 20, 30, 60].map((value) => expect.closeTo(value, 9)));
  });

  it('has no bbox beyond the antimeridian', () => {
    expect(unprojectFrame(FRAME, { ...projection, bbox: [179, 0, 219, 80] })).toBeNull();
  });

  it('keeps a dragged corner inside the bounds', () => {
    const frame = moveFrameCorner(
      FRAME,
      { horizontal: 'left', vertical: 'top' },
      { x: -500, y: -30 },
      BOUNDS,
    );

    expect(frame).toEqual({ ...FRAME, left: 20, top: 70 });
  });

  it('stops a dragged corner before the opposite one', () => {
    const corner = { horizontal: 'right', vertical: 'bottom' } as const;

    expect(moveFrameCorner(FRAME, corner, { x: -500, y: -500 }, BOUNDS)).toEqual({
      ...FRAME,
      right: 164,
      bottom: 164,
    });
  });
});

describe('selection bbox', () => {
  it.each([undefined, '', '1,2,3', '1,2,,4', '3,2,1,4', '1,2,3,400', 'a,b,c,d'])(
    'rejects the parameter %p',
    (text) => {
      expect(parseBboxParameter(text)).toBeNull();
    },
  );

  it('measures a degree of longitude at 60° north as half a degree of latitude', () => {
    const { width, height } = measureBbox([0, 59.5, 1, 60.5]);

    expect([width, height].map((lengthM) => Math.round(lengthM / 1000))).toEqual([56, 111]);
  });

  it('resizes one side about the centre', () => {
    expect(resizeBbox([0, 0, 8, 8], 'width', 1)).toEqual([-1, 0, 9, 8]);
  });

  it('does not move across the antimeridian', () => {
    const bbox: Bbox = [179, 0, 180, 1];

    expect(moveBbox(bbox, 1, 0)).toEqual(bbox);
  });

  it('numbers a taken name within the length limit', () => {
    const name = 'x'.repeat(80);

    expect(suggestAreaName(name, [name])).toBe(`${'x'.repeat(78)} 2`);
  });
});
