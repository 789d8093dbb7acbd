import { Pool, type PoolConfig } from 'pg';

const CONNECTION_TIMEOUT_MS = 5_000;

/** A pool, or one of its clients inside a transaction. */
export type Queryable = Pick<Pool, 'query'>;

export function createPool(databaseUrl: string, options: PoolConfig = {}): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...options,
  });
  // A closed connection emits 'error', which terminates the process unless it has a listener.
  // The pool discards that client, and a query in progress rejects with the same error.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

/** Returns `databaseUrl` without its password and parameters, for messages. */
export function formatDatabaseUrl(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.password = '';
  url.search = '';
  return url.href;
}
