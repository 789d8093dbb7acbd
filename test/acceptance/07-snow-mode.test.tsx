import { screen } from 'expo-router/testing-library';

import { chooseSnow, readMinutesToArrival, startHike } from '../hikes/hikeScreen';
import { createStraightShape } from '../hikes/syntheticRoutes';

it('acceptance check 7: deep snow doubles the remaining duration', async () => {
  const app = await startHike(createStraightShape(9000));
  await app.walk(4, 15 * 60);
  const minutesWithoutSnow = readMinutesToArrival(app);

  await chooseSnow('Deep');

  expect(Math.abs(readMinutesToArrival(app) - 2 * minutesWithoutSnow)).toBeLessThanOrEqual(2);
  expect(screen.getByRole('button', { name: 'Snow mode: Deep' })).toBeOnTheScreen();
});

it.each([
  ['Packed', 150],
  ['Fresh', 180],
])('%s snow turns an estimate of 120 minutes into %i', async (label, expectedMinutes) => {
  const app = await startHike(createStraightShape(8000));

  await chooseSnow(label);

  expect(Math.abs(readMinutesToArrival(app) - expectedMinutes)).toBeLessThanOrEqual(1);
});
