import { screen } from 'expo-router/testing-library';

import { readLabel, readMinutesToArrival, startHike } from '../hikes/hikeScreen';
import { createStraightShape } from '../hikes/syntheticRoutes';

async function startAndWalk() {
  const app = await startHike(createStraightShape(9000));
  await app.walk(4, 15 * 60);
  return app;
}

it('acceptance check 6: standing for 3 minutes pauses the session, and moving on recalculates the ETA', async () => {
  const app = await startAndWalk();
  const minutesBeforeStop = readMinutesToArrival(app);

  await app.stand(3 * 60);
  expect(screen.getByText(/^Arrival.* · stopped/)).toBeOnTheScreen();
  await app.stand(17 * 60);
  await app.walk(4, 2 * 60);

  expect(screen.getByText(/^Arrival.* · live pace/)).toBeOnTheScreen();
  expect(Math.abs(readMinutesToArrival(app) - (minutesBeforeStop - 2))).toBeLessThanOrEqual(3);
});

it('freezes the ETA during a stop', async () => {
  const app = await startAndWalk();
  await app.stand(3 * 60);
  const frozenLabel = readLabel(/^Arrival.* · stopped/);

  await app.stand(20 * 60);

  expect(readLabel(/^Arrival.* · stopped/)).toBe(frozenLabel);
});
