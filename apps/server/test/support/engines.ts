import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export type EngineName = 'embedded' | 'postgres';

const adminUrl = process.env.TEST_DATABASE_URL ?? '';

export const ENGINES: EngineName[] = adminUrl ? ['embedded', 'postgres'] : ['embedded'];
/** For tests of what does not depend on the engine. */
export const FASTEST_ENGINE: EngineName = adminUrl ? 'postgres' : 'embedded';

export interface Storage {
  location: { dataDir: string; databaseUrl?: string };
  remove(): Promise<void>;
}

async function administer(statement: string) {
  const admin = new pg.Pool({ connectionString: adminUrl });
  await admin.query(statement).finally(() => admin.end());
}

/** Room for a new database on the engine. */
export async function createStorage(engine: EngineName): Promise<Storage> {
  const dataDir = await mkdtemp(join(tmpdir(), 'dpr-'));
  const removeFolder = () => rm(dataDir, { recursive: true, force: true });
  if (engine === 'embedded') return { location: { dataDir }, remove: removeFolder };

  const name = `dpr_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return {
    location: { dataDir, databaseUrl: url.href },
    remove: async () => {
      await administer(`drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}
