import pg from 'pg';

/** Drizzle wraps the driver's error in one whose text holds the query's parameters. */
export function databaseErrorOf(error: unknown): pg.DatabaseError | undefined {
  if (error instanceof pg.DatabaseError) return error;
  return error instanceof Error ? databaseErrorOf(error.cause) : undefined;
}

export const violates = (error: unknown, constraint: string): boolean =>
  databaseErrorOf(error)?.constraint === constraint;

export class UnreachableError extends Error {
  constructor(cause: unknown) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    super(`The database cannot be reached: ${reason}`, { cause });
  }
}

export const isUnreachable = (error: unknown): boolean => error instanceof UnreachableError;
