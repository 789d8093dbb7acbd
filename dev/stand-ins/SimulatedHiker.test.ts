import { computeDestination, computeDistanceM } from '@core/geo/distance';
import type { GeometryPoint } from '@core/models/geo';
import type { TrackPoint } from '@core/models/session';
import { createTestServices, TEST_START_MS } from '@test/fakes/createTestServices';

const START = { lat: 46.5, lon: 8.5 };
const END = computeDestination(START, 1000, 0);
const PATH: GeometryPoint[] = [
  [START.lat, START.lon, 1000],
  [END.lat, END.lon, 1100],
];

function createWatchedHiker() {
  const { hiker, location } = createTestServices();
  const fixes: TrackPoint[] = [];
  location.watchPosition((fix) => fixes.push(fix));
  return { hiker, fixes, getLastFix: () => fixes.at(-1)! };
}

describe('SimulatedHiker', () => {
  it('covers speed times duration along the path', async () => {
    const { hiker, getLastFix } = createWatchedHiker();
    await hiker.setPath(PATH);

    await hiker.walk(3, 600);

    expect(computeDistanceM(START, getLastFix())).toBeCloseTo(500, 0);
    expect(getLastFix()).toMatchObject({ t: TEST_START_MS + 600_000, ele: expect.closeTo(1050) });
  });

  it('stops at the end of the path', async () => {
    const { hiker, getLastFix } = createWatchedHiker();
    await hiker.setPath(PATH);

    await hiker.walk(4, 3600);

    expect(computeDistanceM(END, getLastFix())).toBeCloseTo(0);
  });

  it('plays a recording back at the pace of its timestamps', async () => {
    const { hiker, getLastFix } = createWatchedHiker();
    await hiker.setRecording(PATH, [0, 400_000]);

    await hiker.advance(100);

    expect(computeDistanceM(START, getLastFix())).toBeCloseTo(250, 0);
  });

  it('emits no fix without a signal', async () => {
    const { hiker, fixes } = createWatchedHiker();
    hiker.hasSignal = false;
    await hiker.setPath(PATH);

    await hiker.walk(4, 60);

    expect(fixes).toEqual([]);
  });
});
