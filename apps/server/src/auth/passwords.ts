import { randomBytes } from 'node:crypto';
import bcrypt from 'bcrypt';

const COST = 10;
// Compared against when there is no account, so that the answer takes as long either way.
const NOBODY = `$2b$${COST}$${'.'.repeat(53)}`;

export const hashPassword = (password: string): Promise<string> => bcrypt.hash(password, COST);

export const passwordMatches = (
  password: string,
  hash: string | null | undefined,
): Promise<boolean> => bcrypt.compare(password, hash ?? NOBODY);

/** Hexadecimal, so it has no look-alike letters when it is read out to a driver. */
export const generatePassword = (): string => randomBytes(8).toString('hex');
