import type { LatLon } from '@core/models/geo';
import { SimulatedSession } from '@test/hikes/SimulatedSession';
import { createStraightShape, offsetPosition } from '@test/hikes/syntheticRoutes';

const ROUTE = createStraightShape(4000);
const ROUTE_END = offsetPosition(0, 4000);

function walk500M(): SimulatedSession {
  return new SimulatedSession(ROUTE, { intervalS: 1 }).walkTo(500);
}

function applyFixAt(hike: SimulatedSession, position: LatLon): SimulatedSession {
  return hike.wait(1).applyFixes([{ ...hike.hiker.createFix(), ...position }]);
}

describe('a fix that claims good accuracy far from the hiker', () => {
  it('does not move the progress', () => {
    expect(applyFixAt(walk500M(), ROUTE_END).getRouteStatus().progressM).toBeCloseTo(500, 0);
  });

  it('adds nothing to the track', () => {
    expect(applyFixAt(walk500M(), ROUTE_END).walkTo(600).getStatus().walkedM).toBeCloseTo(600, -2);
  });

  it('raises no sunset warning from the night side of the Earth', () => {
    expect(applyFixAt(walk500M(), { lat: 0, lon: -120 }).getStatus().sunsetWarning).toBeNull();
  });

  it('counts when the next fix confirms it', () => {
    const position = offsetPosition(0, 2000);

    const hike = applyFixAt(applyFixAt(walk500M(), position), position);

    expect(hike.getRouteStatus().progressM).toBeCloseTo(2000, 0);
  });
});
