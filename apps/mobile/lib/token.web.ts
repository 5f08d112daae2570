import { z } from 'zod';
import { readStored, removeStored, writeStored } from './storage';

const KEY = 'session-token';

export const readToken = (): Promise<string | null> => readStored(KEY, z.string());

export const writeToken = (token: string): Promise<void> => writeStored(KEY, token);

export const removeToken = (): Promise<void> => removeStored(KEY);
