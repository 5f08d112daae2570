import { createHash } from 'node:crypto';
import { sql, type SQL } from 'drizzle-orm';
import type { Connection } from './database.js';

interface Prepared<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

interface Query<Result> {
  toSQL(): { sql: string };
  prepare(name: string): Prepared<Result>;
}

/**
 * A query that Drizzle builds, and PostgreSQL plans, once for each connection.
 * Building and planning it on every call costs several times more than running it.
 */
export function statement<Result>(
  build: (connection: Connection) => Query<Result>,
): (connection: Connection, values?: object) => Promise<Result> {
  const preparedOn = new WeakMap<Connection, Prepared<Result>>();
  return (connection, values = {}) => {
    let prepared = preparedOn.get(connection);
    if (!prepared) {
      const query = build(connection);
      prepared = query.prepare(createHash('sha1').update(query.toSQL().sql).digest('hex'));
      preparedOn.set(connection, prepared);
    }
    return prepared.execute(values as Record<string, unknown>);
  };
}

/** A statement's named value. It goes to the driver as it is: Drizzle's encoders reject null. */
export const parameter = (name: string): SQL => sql`${sql.placeholder(name)}`;

/** One parameter for each column named, for `values` and `set`. */
export const parameters = <Name extends string>(...names: Name[]): Record<Name, SQL> =>
  Object.fromEntries(names.map((name) => [name, parameter(name)])) as Record<Name, SQL>;
