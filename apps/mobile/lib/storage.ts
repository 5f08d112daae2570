import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { storagePrefix } from './device';

/** Null when nothing is stored, or nothing that this release can read. */
export async function readStored<T>(key: string, schema: z.ZodType<T>): Promise<T | null> {
  const text = await AsyncStorage.getItem(storagePrefix + key);
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export const writeStored = (key: string, value: unknown): Promise<void> =>
  AsyncStorage.setItem(storagePrefix + key, JSON.stringify(value));

export const removeStored = (key: string): Promise<void> =>
  AsyncStorage.removeItem(storagePrefix + key);

export async function storedKeys(startingWith: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(storagePrefix + startingWith))
    .map((key) => key.slice(storagePrefix.length));
}

/** Where an account keeps its copy of something that the server also has. */
export const cacheKey = (accountId: string, name: string): string => `cache.${accountId}.${name}`;

/** A copy that cannot be saved is fetched again, so a full disk is no error here. */
export const writeCache = (accountId: string, name: string, value: unknown): Promise<void> =>
  writeStored(cacheKey(accountId, name), value).catch(() => undefined);

export async function clearCache(accountId: string): Promise<void> {
  const keys = await storedKeys(cacheKey(accountId, ''));
  await Promise.all(keys.map(removeStored));
}
