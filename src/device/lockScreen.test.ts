import { readFileSync } from 'node:fs';

import { createLockScreen } from './lockScreen';

const mockModule = { update: jest.fn<(content: object) => Promise<void>>() };

jest.mock('expo', () => ({
  requireNativeModule: (name: string) => (name === 'LockScreen' ? mockModule : undefined),
}));

const FIGURE = { value: '3.4', label: 'km left' };
const DETAILS = { sunset: '19:31', warning: null, progress: 0.5, staleAtMs: 1000 };

describe('createLockScreen', () => {
  it.each([
    'modules/lock-screen/ios/LockScreenContent.swift',
    'modules/lock-screen/android/src/main/java/app/duskline/lockscreen/LockScreenContent.kt',
  ])('sends exactly the fields that %s declares', async (path) => {
    const declaredNames = readFileSync(path, 'utf8').match(/(?<=@Field var )\w+/g);

    await createLockScreen().update(FIGURE, FIGURE, FIGURE, DETAILS);

    const [content] = mockModule.update.mock.lastCall ?? [{}];
    expect(declaredNames?.sort()).toEqual(Object.keys({ ...FIGURE, ...content }).sort());
  });
});
