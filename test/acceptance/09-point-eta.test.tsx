import { screen } from 'expo-router/testing-library';

import { openRoute, pressRouteAt, startHike } from '../hikes/hikeScreen';
import { createShape } from '../hikes/syntheticRoutes';

/** Flat for 1 km, then 100 m up for each km. */
const SHAPE = createShape([
  [0, 0, 1000],
  [0, 1000, 1000],
  [0, 6000, 1500],
]);

it('acceptance check 9: a point 2 km ahead shows its distance, ascent and time at the current pace', async () => {
  const app = await startHike(SHAPE);
  await app.walk(3, 20 * 60);

  await pressRouteAt(app, SHAPE, 3000);

  expect(screen.getByRole('heading', { name: /^3\.0\skm along the route/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Ahead: 2.0 km')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Ascent: (199|200|201) m/)).toBeOnTheScreen();
  // 2 km and 200 m are 4 effort km, at 20 minutes each.
  expect(screen.getByText(/^1\sh\s(19|20|21)$/)).toBeOnTheScreen();
  expect(screen.getByText('at your pace')).toBeOnTheScreen();
});

it('marks a point behind the hiker as already passed', async () => {
  const app = await startHike(SHAPE, { alongM: 2000 });

  await pressRouteAt(app, SHAPE, 500);

  expect(screen.getByText('already passed')).toBeOnTheScreen();
});

it('uses the estimate before Start', async () => {
  const app = await openRoute(SHAPE);

  await pressRouteAt(app, SHAPE, 3000);

  // 3 km at 4 km/h, and 200 m at 400 m/h.
  expect(screen.getByText(/^1\sh\s15$/)).toBeOnTheScreen();
  expect(screen.getByText('estimate')).toBeOnTheScreen();
});
