import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createTestServices, setDiskFull } from '@test/fakes/createTestServices';
import { buildArea } from '@test/offline/offlineSamples';
import { storeDoneArea } from '@test/offline/storeDoneArea';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/routes/screenActions';

async function pressControl(role: 'radio' | 'switch', name: string): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

it('shows the defaults of the specification', async () => {
  await renderApp({ url: '/settings' });

  expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
  expect(screen.getByText(/^4\.0\skm\/h/)).toBeOnTheScreen();
  expect(screen.getByText(/^60\smin/)).toBeOnTheScreen();
});

it('shows the base speed in mph with imperial units', async () => {
  await renderApp({ url: '/settings' });

  await pressControl('radio', 'Imperial');

  expect(screen.getByText(/^2\.5\smph/)).toBeOnTheScreen();
});

it('keeps a changed setting after a restart', async () => {
  const app = await renderApp({ url: '/settings' });
  await pressButton('Increase sunset safety margin');

  await app.restart('/settings');

  expect(screen.getByText(/^75\smin/)).toBeOnTheScreen();
});

it('disables a step beyond the lowest speed', async () => {
  await renderApp({ url: '/settings' });

  for (let step = 0; step < 4; step++) await pressButton('Decrease base hiking speed');

  expect(screen.getByRole('button', { name: 'Decrease base hiking speed' })).toBeDisabled();
  expect(screen.getByText(/^2\.0\skm\/h lowest/)).toBeOnTheScreen();
});

it('reports a setting that could not be saved', async () => {
  const app = await renderApp({ url: '/settings' });
  setDiskFull(app.services, true);

  await pressControl('switch', 'Points of interest');

  expect(screen.getByText(/This setting could not be saved/)).toBeOnTheScreen();
});

it('shows the bytes of stored maps', async () => {
  const services = createTestServices();
  await storeDoneArea(services, buildArea());

  await renderApp({ url: '/settings', services });

  expect(await screen.findByText(/^Maps\s3\.0\sMB/)).toBeOnTheScreen();
});

it("lists the server's data credits under About", async () => {
  const app = await renderApp({ url: '/settings' });
  const { credits } = await app.services.remoteApi.getManifest();

  await pressButton('About and map credits');

  expect(await screen.findByText(credits.at(-1))).toBeOnTheScreen();
});
