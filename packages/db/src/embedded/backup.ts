import { openAsBlob } from 'node:fs';
import type { Database } from '../database.js';
import { clusterIn, draftCluster, holdsDatabase, publishCluster } from './engine.js';
import { lockFolder } from './folder-lock.js';

/** The embedded database as a gzipped tar. Other work waits while it is made. */
export function backUp(database: Database): Promise<Blob> {
  const { dump } = database.engine;
  if (!dump) throw new Error('Only the embedded database is backed up here. Use pg_dump.');
  return database.use(async ({ $client }) => {
    await $client.query('checkpoint');
    return dump();
  });
}

/** Puts a backup in place once it has opened. Returns where the database it replaced now lies. */
export async function restore(dataDir: string, file: string): Promise<string | undefined> {
  const unlock = lockFolder(dataDir);
  try {
    const draft = await draftCluster(dataDir, await openAsBlob(file, { type: 'application/gzip' }));
    const cluster = clusterIn(dataDir);
    const replaced = holdsDatabase(dataDir) ? `${cluster}.replaced-${Date.now()}` : undefined;
    await publishCluster(draft, cluster, replaced);
    return replaced;
  } finally {
    unlock();
  }
}
