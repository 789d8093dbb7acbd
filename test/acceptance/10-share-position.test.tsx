import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createTestServices } from '../fakes/createTestServices';
import { createStraightShape } from '../hikes/syntheticRoutes';
import { renderApp, type TestApp } from '../renderApp';

const { geometry: TRAIL } = createStraightShape(1000);

async function pressButton(name: string): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function launchOnTrail(): Promise<TestApp> {
  const app = await renderApp();
  await app.placeHiker(TRAIL);
  return app;
}

function getSharedMessages({ services }: TestApp): string[] {
  return services.outputs.getAll('text').map(({ message }) => message);
}

describe('Share position', () => {
  it('acceptance check 10: one tap shares the coordinates, accuracy and a maps link', async () => {
    const app = await launchOnTrail();

    await pressButton('Share position');

    expect(getSharedMessages(app)).toEqual([
      expect.stringMatching(
        /^My position: 46\.48000, 8\.50000 \(±6 m\) at \d\d:\d\d\nhttps:\/\/maps\.apple\.com\/\?ll=46\.48000,8\.50000/,
      ),
    ]);
  });

  it('keeps the coordinates on screen, unchanged while the hiker reads them out', async () => {
    const app = await launchOnTrail();
    await pressButton('Share position');

    await app.walk(1, 30);

    expect(screen.getByText('46.48000')).toBeOnTheScreen();
    expect(screen.getByText('8.50000')).toBeOnTheScreen();
  });

  it('marks a fix older than 60 s with its age, on screen and in the message', async () => {
    const app = await launchOnTrail();
    await app.advanceTime(3 * 60_000);

    await pressButton('Share position');

    expect(screen.getByText(/Last known position, 3\smin old/)).toBeOnTheScreen();
    expect(getSharedMessages(app)[0]).toMatch(/Last known position, 3\smin old/);
  });

  it('shares nothing without a fix, and offers to share the first one', async () => {
    const app = await renderApp();
    await pressButton('Share position');
    expect(screen.getByText('No position yet')).toBeOnTheScreen();

    await app.placeHiker(TRAIL);
    expect(getSharedMessages(app)).toEqual([]);

    await pressButton('Share');
    expect(getSharedMessages(app)).toHaveLength(1);
  });

  it('explains refused location access', async () => {
    const services = createTestServices();
    services.location.access.status = 'denied';
    await renderApp({ services });

    await pressButton('Share position');

    expect(screen.getByRole('heading', { name: 'Location is off' })).toBeOnTheScreen();
  });

  it('says so when the share sheet does not open', async () => {
    const app = await launchOnTrail();
    app.services.sharing.shareText = () => Promise.reject(new Error('No activity'));

    await pressButton('Share position');

    expect(screen.getByText(/Sharing did not open/)).toBeOnTheScreen();
  });
});
