import { computeGeometryStats } from '@core/route/profile';
import { SimulatedSession } from '@test/hikes/SimulatedSession';
import { createStraightShape } from '@test/hikes/syntheticRoutes';

import { applyLocationFix } from './applyLocationFix';
import { summarizeSession } from './session';

const startRecording = () => new SimulatedSession(createStraightShape(9000), { route: null });
const getSavedTrack = (hike: SimulatedSession) =>
  summarizeSession(hike.session, hike.hiker.nowMs).track;

describe('recorded track', () => {
  it('is saved with the distance walked', () => {
    expect(
      computeGeometryStats(getSavedTrack(startRecording().walkTo(3000))).distanceM,
    ).toBeCloseTo(3000, 0);
  });

  it('is saved with each point once', () => {
    const { timestamps } = getSavedTrack(startRecording().walkTo(3000));

    expect(new Set(timestamps).size).toBe(timestamps.length);
  });

  it('keeps the identity of its finished chunks while the tail grows', () => {
    const hike = startRecording().walkTo(1500);
    const { chunks } = hike.session.track;

    hike.walkTo(1600);

    expect(chunks).toHaveLength(1);
    expect(hike.session.track.chunks).toBe(chunks);
  });

  it('joins the tail to the last chunk', () => {
    const { chunks, tail } = startRecording().walkTo(1500).session.track;

    expect(tail[0]).toBe(chunks[0]!.at(-1));
  });

  it('starts a new segment after a long stretch without fixes', () => {
    const hike = startRecording().walkTo(500);
    hike.hiker.walkTo(2500);

    expect(getSavedTrack(hike.walkTo(3000)).segmentStartIndices).toHaveLength(2);
  });
});

describe('applyLocationFix', () => {
  const hike = startRecording().walkTo(100);
  const nextFix = hike.wait(5).hiker.createFix();

  it.each([
    ['repeated', hike.session.lastFix!],
    ['older', { ...nextFix, t: hike.session.startedAtMs }],
    ['NaN', { ...nextFix, lat: NaN }],
    ['out-of-range', { ...nextFix, lon: 181 }],
    ['negative-accuracy', { ...nextFix, acc: -1 }],
  ])('ignores a %s fix', (_name, fix) => {
    expect(applyLocationFix(hike.session, fix)).toBe(hike.session);
  });
});
