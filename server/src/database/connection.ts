import pg, { type Pool, type PoolClient } from 'pg';

export type Queryable = Pool | PoolClient;

export function createPool(connectionString: string, maxConnections = 10): Pool {
  return new pg.Pool({
    connectionString,
    max: maxConnections,
    connectionTimeoutMillis: 10_000,
    statement_timeout: 10_000,
  });
}

export async function runTransaction<Result>(
  pool: Pool,
  run: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  // A checked-out client emits `error` when its connection drops, which would otherwise be fatal.
  // The pending or next query rejects with the same failure.
  let connectionError: Error | undefined;
  const recordError = (error: Error): void => {
    connectionError = error;
  };
  client.on('error', recordError);
  try {
    await client.query('BEGIN');
    const result = await run(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(recordError);
    throw error;
  } finally {
    client.off('error', recordError);
    client.release(connectionError);
  }
}

/** For statements that always return exactly one row. */
export function getOnlyRow<Row>({ rows }: { rows: Row[] }): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected 1 row, received 0');
  return row;
}
