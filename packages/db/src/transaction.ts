import type pg from 'pg';
import { gatherWrites } from './pools.js';

/** For each open transaction, the first error among the statements that nobody waits for. */
const open = new WeakMap<pg.PoolClient, { failure?: Error }>();

/**
 * Sends a statement of the open transaction without waiting for its answer. It leaves in one
 * packet with whatever follows it, and if it fails, the transaction fails with its error.
 */
export function sendAhead(client: pg.PoolClient, query: pg.QueryConfig): void {
  const transaction = open.get(client);
  if (!transaction) throw new Error('A statement can be sent ahead only inside a transaction.');
  gatherWrites(client);
  client.query(query, (error) => void (transaction.failure ??= error ?? undefined));
}

// Drizzle's own transaction hands out a new object, which would lose the prepared statements.
export async function transact<Result>(
  client: pg.PoolClient,
  work: () => Promise<Result>,
): Promise<Result> {
  const transaction: { failure?: Error } = {};
  open.set(client, transaction);
  try {
    sendAhead(client, { text: 'begin' });
    const result = await work();
    const { command } = await client.query('commit');
    if (command !== 'COMMIT' || transaction.failure) {
      throw new Error('A statement failed, so nothing was committed.');
    }
    return result;
  } catch (error) {
    const cause = transaction.failure ?? error;
    // It fails only on a lost connection, where the first error says more.
    await client.query('rollback').catch(() => undefined);
    throw cause;
  } finally {
    open.delete(client);
  }
}
