import path from 'node:path';

import { runner } from 'node-pg-migrate';
import type { Pool } from 'pg';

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
