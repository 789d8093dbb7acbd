import 'react-native-gesture-handler/jestSetup';

import { format, TextDecoder } from 'node:util';

// Where Buffer exists, @exodus/bytes assumes Node's TextDecoder and not Expo's UTF-8-only one.
// A phone has no Buffer, so there the library uses its own decoders.
Object.assign(globalThis, { TextDecoder });

// expo-router's testing library installs this mock, whose hooks below are missing or incomplete.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  useAnimatedRef: () => () => undefined,
  useComposedEventHandler: () => () => undefined,
  useReducedMotion: () => false,
}));

const consoleMessages: string[] = [];

function recordConsoleMessage(...parameters: unknown[]): void {
  consoleMessages.push(format(...parameters));
}

// React catches an error thrown by the console, so the test fails afterwards instead.
beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console.warn or console.error:\n\n${messages.join('\n\n')}`);
  }
});
