import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Database, type Connection } from './database.js';
import { openEmbedded } from './embedded/engine.js';
import { openPostgres } from './pools.js';

/** `databaseUrl` wins when both are given. */
export interface DatabaseLocation {
  databaseUrl?: string | undefined;
  dataDir: string;
}

const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url));
const MIGRATION_LOCK = sql`hashtext('driver-passenger-ride migrations')`;

export async function openDatabase({ databaseUrl, dataDir }: DatabaseLocation): Promise<Database> {
  const database = new Database(
    databaseUrl ? openPostgres(databaseUrl) : await openEmbedded(dataDir),
  );
  try {
    await database.use(bringUpToDate);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

async function bringUpToDate(connection: Connection): Promise<void> {
  await connection.execute(sql`select pg_advisory_lock(${MIGRATION_LOCK})`);
  await migrate(connection, { migrationsFolder: MIGRATIONS });
  await connection.execute(sql`select pg_advisory_unlock(${MIGRATION_LOCK})`);
}
