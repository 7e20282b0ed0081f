import { randomBytes } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/masthead_dev';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function withMaintenanceClient(
  databaseUrl: string,
  run: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 5_000,
  });
  await client.connect();
  try {
    await run(client);
  } finally {
    await client.end();
  }
}

/** Creates the database that `databaseUrl` names if it is missing, then migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await withMaintenanceClient(databaseUrl, async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  });
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'pgmigrations',
    log: () => undefined,
  });
}

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** A migrated database with a random name, on the server of DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `masthead_temporary_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(DATABASE_URL, databaseName);
  await prepareDatabase(url);
  return {
    url,
    drop: () =>
      withMaintenanceClient(url, (client) =>
        client.query(`DROP DATABASE ${databaseName} WITH (FORCE)`),
      ),
  };
}
