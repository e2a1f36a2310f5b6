import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/pheri';

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Returns the URL of another database on the same PostgreSQL server. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

/** Connects to the server's maintenance database, from which others are created and dropped. */
export async function withAdminClient<Result>(
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: buildDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/pheri.',
    );
  });
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

export async function listDatabaseNames(client: pg.Client): Promise<string[]> {
  const { rows } = await client.query<{ datname: string }>('select datname from pg_database');
  return rows.map((row) => row.datname);
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  const databaseName = decodeURIComponent(new URL(getDevDatabaseUrl()).pathname.slice(1));
  if (!databaseName) throw new Error('DATABASE_URL must end with a database name, such as /pheri.');
  await withAdminClient(async (client) => {
    if ((await listDatabaseNames(client)).includes(databaseName)) return;
    await client.query(
      `create database ${client.escapeIdentifier(databaseName)} encoding 'UTF8' template template0`,
    );
  });
}
