import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openDatabase, parameters, unawaited, violates, vouchers, type Database } from '@dpr/db';
import { afterAll, beforeAll, expect, test } from 'vitest';

const issue = unawaited((db) =>
  db.insert(vouchers).values(parameters('code', 'amount', 'expires_at')),
);
const voucher = (code: string, amount = 10) => ({ code, amount, expires_at: new Date() });

let dataDir: string;
let database: Database;
beforeAll(async () => {
  dataDir = await mkdtemp(join(tmpdir(), 'dpr-db-'));
  database = await openDatabase({ dataDir });
}, 120_000);
afterAll(async () => {
  await database.close();
  await rm(dataDir, { recursive: true });
});

const codes = async () =>
  (await database.use((db) => db.select().from(vouchers))).map(({ code }) => code);

test.for([
  ['the commit', () => undefined],
  ['a later statement', (db) => db.select().from(vouchers)],
] as const)(
  'a failed unawaited statement undoes all, and its error outranks %s',
  async ([, next]) => {
    const error = await database
      .transaction(async (db) => {
        issue(db, voucher('BEFORE'));
        issue(db, voucher('NEGATIVE', -1));
        issue(db, voucher('AFTER'));
        await next(db);
      })
      .catch((thrown: unknown) => thrown);
    expect(violates(error, 'vouchers_amount_positive')).toBe(true);
    expect(await codes()).toEqual([]);
  },
);

test('unawaited statements are undone when the work throws, and kept when it returns', async () => {
  const refused = database.transaction(async (db) => {
    issue(db, voucher('UNDONE'));
    throw new Error('refused');
  });
  await expect(refused).rejects.toThrow('refused');
  await database.transaction(async (db) => issue(db, voucher('KEPT')));
  expect(await codes()).toEqual(['KEPT']);
});

test('outside a transaction, where its failure would go unseen, it is not sent', async () => {
  await expect(database.use(async (db) => issue(db, voucher('LOOSE')))).rejects.toThrow(
    'only inside a transaction',
  );
});
