import { act, screen } from 'expo-router/testing-library';

import { renderApp } from '@test/renderApp';
import { createLine } from '@test/routes/gpxText';
import { importFile, pressButton } from '@test/routes/screenActions';

it('acceptance check 11: an exported track imports with the same points and times', async () => {
  const app = await renderApp({ url: '/routes' });
  const { routes, session } = app.stores;
  await app.placeHiker(createLine({ lengthM: 2000, pointCount: 20, ascentM: 200 }));
  await act(() => session.getState().startSession(null));
  await app.walk(4, 900);
  await act(() => session.getState().stopSession());
  await pressButton(/, Recorded, /);

  await pressButton('Export');
  await pressButton('Back');
  const [file] = app.services.outputs.getAll('file');
  await importFile(app, file!.fileName, file!.xml);

  expect(await screen.findByText('Imported')).toBeVisible();
  const { summaries, loadRoute } = routes.getState();
  const [imported, recorded] = await Promise.all(summaries.map(({ id }) => loadRoute(id)));
  expect(recorded!.timestamps!.length).toBeGreaterThan(50);
  expect(imported!.geometry).toHaveLength(recorded!.geometry.length);
  expect(imported!.timestamps).toEqual(recorded!.timestamps);
});
