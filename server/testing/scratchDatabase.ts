import { randomUUID } from 'node:crypto';

import { escapeIdentifier, type Pool } from 'pg';

import { readConfig } from '../config';
import { runMigrations } from '../database/migrate';
import { createPool } from '../database/pool';

export interface ScratchDatabase {
  url: string;
  pool: Pool;
  /** Closes `pool` and drops the database. */
  drop(): Promise<void>;
}

/** Creates a migrated, empty database on the PostgreSQL server at `DATABASE_URL`. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const { databaseUrl } = readConfig();
  const name = `duskline_scratch_${randomUUID().replaceAll('-', '')}`;
  await runStatement(databaseUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);

  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  const pool = createPool(url.href);
  const drop = async (): Promise<void> => {
    await pool.end();
    await runStatement(databaseUrl, `DROP DATABASE ${escapeIdentifier(name)} WITH (FORCE)`);
  };
  try {
    await runMigrations(pool);
  } catch (error) {
    await drop();
    throw error;
  }
  return { url: url.href, pool, drop };
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const pool = createPool(databaseUrl);
  try {
    await pool.query(statement);
  } finally {
    await pool.end();
  }
}
