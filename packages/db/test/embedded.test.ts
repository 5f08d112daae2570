import fs from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FolderInUseError, openDatabase, type Database } from '@dpr/db';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

vi.setConfig({ testTimeout: 120_000, hookTimeout: 120_000 });

let dataDir: string;
let database: Database;

const query = async (statement: string) =>
  (await database.use((db) => db.$client.query(statement))).rows;

beforeAll(async () => {
  dataDir = await mkdtemp(join(tmpdir(), 'dpr-'));
  database = await openDatabase({ dataDir });
});

afterAll(async () => {
  await database.close();
  await rm(dataDir, { recursive: true, force: true });
});

test('each commit syncs the write-ahead log to disk before it returns', async () => {
  const synced: number[] = [];
  const { fsyncSync } = fs;
  const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((file) => {
    fsyncSync(file);
    synced.push(fs.fstatSync(file).ino);
  });
  const wal = join(dataDir, 'postgres', 'pg_wal');
  for (const fare of [1, 2, 3]) {
    synced.length = 0;
    await query(`update tariffs set base_fare = ${fare}`);
    const walFiles = fs.readdirSync(wal).map((name) => fs.statSync(join(wal, name)).ino);
    expect(synced.filter((file) => walFiles.includes(file))).not.toEqual([]);
  }
  spy.mockRestore();
});

test('its folder is locked while it is open, and opens again with its data', async () => {
  await query('update tariffs set base_fare = 77');
  await expect(openDatabase({ dataDir })).rejects.toBeInstanceOf(FolderInUseError);

  await database.close();
  database = await openDatabase({ dataDir });
  expect(await query('select base_fare from tariffs')).toEqual([{ base_fare: '77.00' }]);
});
