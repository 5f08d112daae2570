import DataLoader from 'dataloader';
import type { Connection, Database } from './database.js';

export type Lookup<Row> = (key: string) => Promise<Row | undefined>;

/**
 * Finds a row by its `key` column. The keys asked for in one turn of the event loop share a query,
 * so the busier the server is, the less each costs. Nothing is cached.
 */
export function lookup<Row>(
  database: Database,
  select: (connection: Connection, values: { keys: readonly string[] }) => Promise<Row[]>,
  key: keyof Row,
): Lookup<Row> {
  const loader = new DataLoader<string, Row | undefined>(
    async (keys) => {
      const rows = await database.use((connection) => select(connection, { keys }));
      const found = new Map<unknown, Row>(rows.map((row) => [row[key], row]));
      return keys.map((each) => found.get(each));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
  return (each) => loader.load(each);
}
