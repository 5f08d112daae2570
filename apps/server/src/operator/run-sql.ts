import type { Database } from '@dpr/db';
import type { QueryArrayResult } from 'pg';

/** Runs an operator's SQL, and gives tab-separated rows under a header. */
export function runSql(database: Database, text: string): Promise<string> {
  return database.useOnce(async ({ $client }) => {
    const types = { getTypeParser: () => (value: string) => value };
    const results: QueryArrayResult[] = [
      await $client.query({ text, rowMode: 'array', types }),
    ].flat();
    const commands = results.map(({ command }) => command);
    const lastOf = (...names: string[]): number =>
      commands.findLastIndex((command) => names.includes(command));
    if (lastOf('BEGIN', 'START') > lastOf('COMMIT', 'ROLLBACK')) {
      throw new Error('The transaction was left open, so it was rolled back. End it with COMMIT.');
    }
    return results.map(render).join('\n');
  });
}

function render({ command, rowCount, fields, rows }: QueryArrayResult): string {
  if (fields.length === 0) return `${command} ${rowCount ?? ''}`.trim();
  return [fields.map(({ name }) => name), ...rows].map((row) => row.join('\t')).join('\n');
}
