import { screen } from 'expo-router/testing-library';

import { createServicesBeforeSunset, startHike } from '../hikes/hikeScreen';
import { createStraightShape } from '../hikes/syntheticRoutes';

const TWO_HOUR_ROUTE = createStraightShape(8000);
const BANNER = { name: /^Sunset warning/ };

it('acceptance check 8: an ETA 30 minutes before sunset shows the banner and sends one notification', async () => {
  const services = createServicesBeforeSunset(150);
  const app = await startHike(TWO_HOUR_ROUTE, { services });

  await app.walk(4, 20 * 60);

  expect(screen.getByRole('button', BANNER)).toHaveTextContent(
    /Arrival (29|30|31)\smin before sunset/,
  );
  expect(services.outputs.getAll('notification')).toMatchObject([{ id: 'sunset' }]);
});

it('shows no banner for an ETA earlier than the margin', async () => {
  await startHike(TWO_HOUR_ROUTE, { services: createServicesBeforeSunset(200) });

  expect(screen.queryByRole('button', BANNER)).toBeNull();
});

it('shows the banner during a long break without fixes', async () => {
  const app = await startHike(TWO_HOUR_ROUTE, { services: createServicesBeforeSunset(185) });

  await app.advanceTime(6 * 60_000);

  expect(screen.getByRole('button', BANNER)).toBeOnTheScreen();
});
