import { screen } from 'expo-router/testing-library';

import { renderApp } from '@test/renderApp';
import { createLine, formatTrackGpx } from '@test/routes/gpxText';
import { importFile } from '@test/routes/screenActions';

it('acceptance check 2: a GPX of 500 points is listed with its distance and ascent', async () => {
  const app = await renderApp({ url: '/routes' });
  const line = createLine({ lengthM: 12_400, pointCount: 500, ascentM: 850 });

  await importFile(app, 'ridge.gpx', formatTrackGpx('Ridge', line));

  expect(await screen.findByText('Ridge')).toBeVisible();
  expect(screen.getByText('12.4 km')).toBeVisible();
  expect(screen.getByText('850 m')).toBeVisible();
});
