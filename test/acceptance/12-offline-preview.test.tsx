import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildSamplePlan } from '@dev/sample-region/samplePlan';
import { renderApp } from '@test/renderApp';

const RETRY_MS = 1000;

it('acceptance check 12: the trail preview shows "Needs connection" in airplane mode', async () => {
  const app = await renderApp();
  await act(async () => {
    const plan = buildSamplePlan(app.services.system.createId);
    const { id } = await app.stores.routes.getState().savePlan(plan);
    await app.stores.map.getState().selectRoute(id);
  });
  fireEvent.press(screen.getByRole('button', { name: 'Show profile and times' }));
  await app.setOnline(false);

  fireEvent.press(screen.getByRole('button', { name: 'Preview the trail' }));
  await app.advanceTime(RETRY_MS);

  expect(screen.getByText('Needs connection')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});
