import { createFormatters } from '@core/format/formatters';
import { SimulatedSession } from '@test/hikes/SimulatedSession';
import { createShape, createStraightShape } from '@test/hikes/syntheticRoutes';

import { buildLockScreenContent, type LockScreenContent } from './lockScreenContent';

const FORMATTERS = createFormatters('metric', true);
const SHAPE = createStraightShape(4000);

function getContent(hike: SimulatedSession, formatters = FORMATTERS): LockScreenContent {
  return buildLockScreenContent(hike.getStatus(), formatters);
}

describe('buildLockScreenContent', () => {
  it('shows the distance left, the arrival time, the elevation and the progress', () => {
    const hike = new SimulatedSession(SHAPE).walk(4, 900);

    expect(getContent(hike)).toMatchObject({
      distance: { value: '3.0', label: 'km left' },
      time: { value: FORMATTERS.formatClockTime(hike.getRouteStatus().etaMs), label: 'arrival' },
      elevation: { value: '1,000', label: 'm' },
      details: { progress: expect.closeTo(0.25), warning: null },
    });
  });

  it('labels the time as an estimate before the live pace applies', () => {
    expect(getContent(new SimulatedSession(SHAPE)).time.label).toBe('estimate');
  });

  it('labels the time as stopped during a break', () => {
    const hike = new SimulatedSession(SHAPE).walk(4, 900).stand(200);

    expect(getContent(hike).time.label).toBe('stopped');
  });

  it('says when the hiker has arrived', () => {
    expect(getContent(new SimulatedSession(SHAPE).walkTo(4000)).time.value).toBe('Arrived');
  });

  it('puts AM or PM in the label on a 12-hour clock', () => {
    const content = getContent(new SimulatedSession(SHAPE), createFormatters('metric', false));

    expect(content.time.label).toMatch(/^[AP]M estimate/);
  });

  it('says when the arrival is on the next day', () => {
    const startMs = new Date(2027, 8, 12, 23, 30).getTime();

    expect(getContent(new SimulatedSession(SHAPE, { startMs })).time.label).toBe(
      'estimate, tomorrow',
    );
  });

  it('says when the hiker is off the route', () => {
    const detour = createShape([
      [0, 0],
      [200, 0],
    ]);

    expect(getContent(new SimulatedSession(SHAPE).walkPath(detour)).distance.label).toBe(
      'km left, off route',
    );
  });

  it('shows the distance walked and the elapsed time without a route', () => {
    const hike = new SimulatedSession(SHAPE, { route: null }).walk(4, 1800);

    expect(getContent(hike)).toMatchObject({
      distance: { value: '2.0', label: 'km walked' },
      time: { value: '30\u00A0min', label: 'elapsed' },
      details: { progress: null },
    });
  });

  it('shows the sunset warning', () => {
    const hike = new SimulatedSession(SHAPE, { startMs: Date.parse('2027-09-12T16:15:00Z') });

    expect(getContent(hike).details.warning).toMatch(/^Arrival \d+\smin before sunset$/);
  });

  it('shows no sunset time at night', () => {
    const hike = new SimulatedSession(SHAPE, { startMs: Date.parse('2027-09-12T22:00:00Z') });

    expect(getContent(hike).details.sunset).toBe('sun below horizon');
  });
});
