import path from 'node:path';

import { runner } from 'node-pg-migrate';
import type { Pool } from 'pg';

import { createPool, formatDatabaseUrl } from './pool';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../migrations');

/** Applies the pending migrations and returns their names. Concurrent callers wait on a lock. */
export async function runMigrations(pool: Pool): Promise<string[]> {
  const client = await pool.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
    return migrations.map((migration) => migration.name);
  } finally {
    client.release();
  }
}

function describeError(error: unknown): string {
  // A refused connection to a host with several addresses is an AggregateError with no message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return error instanceof Error ? error.message : String(error);
}

/** Runs the migrations on a connection of its own. A failure names the address and the cause. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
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
