import { execFileSync } from 'node:child_process';
import { join, resolve } from 'node:path';

export const REPOSITORY_DIRECTORY = resolve(__dirname, '../..');

/** Runs a binary of the `expo` package without the network, and returns its standard output. */
export function runExpoTool(
  tool: 'expo' | 'expo-modules-autolinking',
  args: string[],
  projectDirectory: string,
): string {
  return execFileSync(join(REPOSITORY_DIRECTORY, 'node_modules/.bin', tool), args, {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Placeholders that a release needs. Nothing connects to the address or signs with the team.
      EXPO_PUBLIC_API_URL: 'https://duskline.invalid',
      APPLE_TEAM_ID: 'AAAAAAAAAA',
    },
  });
}
