import { screen } from 'expo-router/testing-library';

import { readMinutesToArrival, startHike } from '../hikes/hikeScreen';
import { createStraightShape } from '../hikes/syntheticRoutes';

const FLAT_9_KM = createStraightShape(9000);

it('acceptance check 5: 15 minutes at 3 km/h on a flat 9 km route give an ETA 3 h after the start', async () => {
  const app = await startHike(FLAT_9_KM);

  await app.walk(3, 15 * 60);

  expect(screen.getByText(/^Arrival.* · live pace/)).toBeOnTheScreen();
  expect(Math.abs(15 + readMinutesToArrival(app) - 180)).toBeLessThanOrEqual(3);
});

it('shows the base-speed estimate until 10 minutes of moving time exist', async () => {
  const app = await startHike(FLAT_9_KM);

  await app.walk(3, 8 * 60);

  expect(screen.getByText(/^Arrival.* · estimate/)).toBeOnTheScreen();
  expect(Math.abs(readMinutesToArrival(app) - (8.6 / 4) * 60)).toBeLessThanOrEqual(1);
});
