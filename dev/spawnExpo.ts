import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');

/** Runs the Expo CLI without `npx`, which would leave Metro running when it is killed. */
export function spawnExpo(
  commandArguments: string[],
  environment: Record<string, string>,
  stdio: StdioOptions,
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: REPOSITORY_DIRECTORY,
    stdio,
    // Nothing here needs an Expo account or Expo's servers.
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...environment },
  });
}
