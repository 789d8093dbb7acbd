import { screen } from 'expo-router/testing-library';

import { renderApp } from '@test/renderApp';
import { importFile, pressButton } from '@test/routes/screenActions';

it('acceptance check 3: a text file named .gpx shows an error and creates no route', async () => {
  const app = await renderApp({ url: '/routes' });

  await importFile(app, 'notes.gpx', 'Bread, cheese, water');

  expect(await screen.findByText('This file is not a readable GPX.')).toBeVisible();
  await pressButton('Close');
  expect(screen.getByText(/^No routes yet/)).toBeVisible();
  expect(app.services.files.entries.size).toBe(0);
});
