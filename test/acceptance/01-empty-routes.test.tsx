import { fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '@test/renderApp';

it('acceptance check 1: a fresh install shows the empty Routes list with Import', async () => {
  await renderApp();

  fireEvent.press(screen.getByRole('tab', { name: 'Routes' }));

  expect(await screen.findByText('No routes yet — plan one or import a GPX file.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import GPX' })).toBeVisible();
});
