import type { ClientBase, QueryResultRow } from 'pg';

const BATCH_ROW_COUNT = 5_000;

/**
 * Yields the rows of `sql` in batches. `client` must be in a transaction, and may run other
 * statements between two batches, but not another `queryBatches`.
 */
export async function* queryBatches<Row extends QueryResultRow>(
  client: ClientBase,
  sql: string,
  values: unknown[] = [],
): AsyncGenerator<Row[]> {
  await client.query(`DECLARE batch_cursor NO SCROLL CURSOR FOR ${sql}`, values);
  for (;;) {
    const { rows } = await client.query<Row>(`FETCH ${BATCH_ROW_COUNT} FROM batch_cursor`);
    if (rows.length === 0) break;
    yield rows;
  }
  await client.query('CLOSE batch_cursor');
}
