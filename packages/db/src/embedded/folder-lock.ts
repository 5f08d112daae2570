import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';

export class FolderInUseError extends Error {
  constructor(dataDir: string) {
    super(`The database in ${dataDir} is already in use by another dpr process.`);
  }
}

/**
 * Two processes on one folder would corrupt it silently. The kernel holds this lock, so it
 * goes when its process does. Returns the function that releases it.
 */
export function lockFolder(dataDir: string): () => void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = openSync(join(dataDir, 'lock'), 'a+', 0o600);
  if (!tryLock(file)) {
    closeSync(file);
    throw new FolderInUseError(dataDir);
  }
  return () => closeSync(file);
}
