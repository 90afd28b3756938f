import {userInfo} from 'node:os';
import {Client, escapeIdentifier} from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL ?? 'postgresql://localhost/trunnion_dev';

/** An error whose message is all that the developer needs to see. */
export class SetupError extends Error {}

/** Returns the address of the database `name` on the server of DATABASE_URL. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(SERVER_URL);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = name;
  return url.href;
}

export function getDevDatabaseName(): string {
  return new URL(SERVER_URL).pathname.slice(1) || 'trunnion_dev';
}

export async function runSql<Row extends object>(
  databaseName: string,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new Client(getDatabaseUrl(databaseName));
  await client.connect().catch(error => {
    throw new SetupError(
      `PostgreSQL at ${new URL(SERVER_URL).host} is unreachable (${error.message || error.code}): start it, or set DATABASE_URL=postgresql://user:password@host:5432/trunnion_dev`,
    );
  });
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(name: string): Promise<void> {
  const rows = await runSql(
    'postgres',
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rows.length === 0) {
    await runSql('postgres', `CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

export async function dropDatabase(name: string): Promise<void> {
  await runSql(
    'postgres',
    `DROP DATABASE ${escapeIdentifier(name)} WITH (FORCE)`,
  );
}
