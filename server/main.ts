import closeWithGrace from 'close-with-grace';

import { buildServer } from './buildServer';
import { readConfig } from './config';
import { migrateDatabase } from './database/migrate';

/** After SIGTERM or SIGINT, requests in progress get this long before the process exits. */
const SHUTDOWN_TIMEOUT_MS = 10_000;

async function startServer(): Promise<void> {
  const config = readConfig();
  await migrateDatabase(config.databaseUrl);
  const server = await buildServer(config);
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err, signal }) => {
    if (err) server.log.error({ err }, 'uncaught error');
    server.log.info({ signal }, 'shutting down');
    await server.close();
  });
  await server.listen({
    host: config.host,
    port: config.port,
    listenTextResolver: () => 'listening',
  });
  server.log.info({ addresses: server.addresses() }, 'server started');
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
