import closeWithGrace from 'close-with-grace';

import { buildServer } from './buildServer';
import { readConfig } from './config';
import { runMigrations } from './database/migrate';
import { createPool, formatDatabaseUrl } from './database/pool';

/** After SIGTERM or SIGINT, requests in progress get this long before the process exits. */
const SHUTDOWN_TIMEOUT_MS = 10_000;

function describeError(error: unknown): string {
  // A refused connection to a host with several addresses is an AggregateError with no message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return error instanceof Error ? error.message : String(error);
}

async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl);
  try {
    await runMigrations(pool);
  } catch (cause) {
    const address = formatDatabaseUrl(databaseUrl);
    throw new Error(`Cannot migrate ${address} (DATABASE_URL): ${describeError(cause)}`, { cause });
  } finally {
    await pool.end();
  }
}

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

startServer().catch((error: unknown) => {
  console.error(describeError(error));
  process.exit(1);
});
