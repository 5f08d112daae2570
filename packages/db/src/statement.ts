import { hash } from 'node:crypto';
import { fillPlaceholders, sql, type SQL } from 'drizzle-orm';
import type { Connection } from './database.js';
import { sendAhead } from './transaction.js';

interface Prepared<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

interface Query<Result> {
  toSQL(): { sql: string; params: unknown[] };
  prepare(name: string): Prepared<Result>;
}

const nameOf = (text: string): string => hash('sha1', text);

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
      prepared = query.prepare(nameOf(query.toSQL().sql));
      preparedOn.set(connection, prepared);
    }
    return prepared.execute(values as Record<string, unknown>);
  };
}

/** A `statement` whose answer nobody needs, so its transaction goes on without a round trip. */
export function unawaited(
  build: (connection: Connection) => Query<unknown>,
): (connection: Connection, values: object) => void {
  let built: { name: string; text: string; params: unknown[] } | undefined;
  return (connection, values) => {
    if (!built) {
      const { sql: text, params } = build(connection).toSQL();
      built = { name: nameOf(text), text, params };
    }
    const { name, text, params } = built;
    const filled = fillPlaceholders(params, values as Record<string, unknown>);
    sendAhead(connection.$client, { name, text, values: filled });
  };
}

/** A statement's named value. It goes to the driver as it is: Drizzle's encoders reject null. */
export const parameter = (name: string): SQL => sql`${sql.placeholder(name)}`;

/** One parameter for each column named, for `values` and `set`. */
export const parameters = <Name extends string>(...names: Name[]): Record<Name, SQL> =>
  Object.fromEntries(names.map((name) => [name, parameter(name)])) as Record<Name, SQL>;
