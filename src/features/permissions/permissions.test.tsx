import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { LocationAccess } from '@services/location';
import { createTestServices, type TestServices } from '@test/fakes/createTestServices';
import { renderApp, type TestApp } from '@test/renderApp';

let services: TestServices;

async function pressButton(name: string | RegExp): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function launchAndPressStart(): Promise<TestApp> {
  const app = await renderApp({ services });
  await pressButton('Start');
  return app;
}

function isHiking(): boolean {
  return screen.queryByRole('button', { name: /^Stop/ }) !== null;
}

async function changeSystemSettings(app: TestApp, applyChange: () => void): Promise<void> {
  await app.setForeground(false);
  applyChange();
  await app.setForeground(true);
}

beforeEach(() => {
  services = createTestServices();
});

describe('Start', () => {
  it('prompts for location and notifications on first use, and begins', async () => {
    services.location.access.status = 'undetermined';
    services.notifications.permission.status = 'undetermined';

    await launchAndPressStart();

    expect(services.location.access.promptCount).toBe(1);
    expect(services.notifications.permission.promptCount).toBe(1);
    expect(isHiking()).toBe(true);
  });

  it.each<[LocationAccess, string]>([
    ['denied', 'Location is off'],
    ['approximate', 'Precise location is off'],
    ['disabled', 'Location services are off'],
  ])('is blocked when location access is %s', async (access, title) => {
    services.location.access.status = access;

    await launchAndPressStart();

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start anyway' })).toBeNull();
    expect(isHiking()).toBe(false);
  });

  it('leads to the system settings, and begins when the hiker returns with access', async () => {
    services.location.access.status = 'denied';
    const app = await launchAndPressStart();

    await pressButton('Open settings');
    await changeSystemSettings(app, () => (services.location.access.status = 'granted'));

    expect(services.outputs.getAll('settings')).toHaveLength(1);
    expect(isHiking()).toBe(true);
  });

  it('does not begin later after "Not now"', async () => {
    services.location.access.status = 'denied';
    const app = await launchAndPressStart();

    await pressButton('Not now');
    await changeSystemSettings(app, () => (services.location.access.status = 'granted'));

    expect(isHiking()).toBe(false);
  });

  it('begins with a hint when the lock screen is not permitted', async () => {
    services.lockScreen.hasPermission = false;

    await launchAndPressStart();

    expect(isHiking()).toBe(true);
    expect(screen.getByText(/Allow Live Activities/)).toBeOnTheScreen();
  });

  it('explains background location before it prompts', async () => {
    services.location.backgroundPermission.status = 'undetermined';
    await launchAndPressStart();
    expect(services.location.backgroundPermission.promptCount).toBe(0);

    await pressButton('Set up now');

    expect(isHiking()).toBe(true);
  });

  it('offers "Start anyway" for refused notifications and background location', async () => {
    services.notifications.permission.status = 'denied';
    services.location.backgroundPermission.status = 'denied';
    await launchAndPressStart();

    for (const title of ['Notifications are off', 'Background location is off']) {
      expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
      await pressButton('Start anyway');
    }

    expect(isHiking()).toBe(true);
  });
});

describe('during a hike', () => {
  it('explains access that was revoked in the system settings', async () => {
    const app = await launchAndPressStart();

    await changeSystemSettings(app, () => (services.location.access.status = 'denied'));
    await pressButton('Not navigating. Location is off');

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('follows the location switch in quick settings, which sends no event', async () => {
    const app = await launchAndPressStart();

    services.location.access.status = 'disabled';
    await app.advanceTime(5000);
    expect(screen.getByText('Not navigating')).toBeOnTheScreen();

    services.location.access.status = 'granted';
    await app.advanceTime(5000);
    expect(screen.queryByText('Not navigating')).toBeNull();
  });
});

describe('Settings', () => {
  it('shows a hint until the lock screen is permitted', async () => {
    services.lockScreen.hasPermission = false;
    const app = await renderApp({ services, url: '/settings' });
    expect(screen.getByText(/Allow Live Activities/)).toBeOnTheScreen();

    await changeSystemSettings(app, () => (services.lockScreen.hasPermission = true));

    expect(screen.queryByText(/Allow Live Activities/)).toBeNull();
  });
});
