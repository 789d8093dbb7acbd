// `npm run dev`. Its arguments go to the phone's Metro, as in `npm run dev -- --clear`.

import { once } from 'node:events';

import { readConfig } from '../server/config';
import { spawnExpo } from './spawnExpo';
import { startBackend } from './startBackend';

const DEFAULT_PREVIEW_PORT = '8090';

async function startDevelopment(): Promise<void> {
  const previewPort = process.env.PREVIEW_PORT ?? DEFAULT_PREVIEW_PORT;
  const previewUrl = `http://localhost:${previewPort}`;
  const config = readConfig({
    LOG_LEVEL: 'warn',
    CORS_ORIGINS: `${previewUrl},http://127.0.0.1:${previewPort}`,
    ...process.env,
  });
  const { server, isStandIn } = await startBackend(config);
  const serverUrl = `http://localhost:${config.port}`;

  const previewMetro = spawnExpo(
    ['start', 'dev/preview', '--web', '--localhost', '--port', previewPort],
    { BROWSER: 'none', EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? serverUrl },
    // Piped output turns off its interactive mode, which leaves the keyboard to the phone's Metro.
    ['ignore', 'pipe', 'inherit'],
  );
  previewMetro.stdout?.pipe(process.stdout);
  // Without EXPO_PUBLIC_API_URL, the phone looks for the backend on the host that serves Metro.
  const phoneMetro = spawnExpo(['start', '--dev-client', ...process.argv.slice(2)], {}, 'inherit');
  const metroProcesses = [previewMetro, phoneMetro];

  console.log(
    [
      '',
      `Browser preview  ${previewUrl}  (the first load takes a minute or two)`,
      `Backend          ${serverUrl}  (${isStandIn ? 'stand-in' : 'with the sample region'})`,
      'Phone            open the development build on the same network',
      '',
    ].join('\n'),
  );

  const exits = metroProcesses.map((metro) => once(metro, 'exit'));
  const [reason] = await Promise.race([
    ...exits,
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
  ]);
  if (typeof reason === 'number') process.exitCode = reason;
  for (const metro of metroProcesses) metro.kill();
  await Promise.all([...exits, server.close()]);
}

startDevelopment().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
