import { stat } from 'node:fs/promises';

/** Something is wrong with a file that the operator gave. The message is fit to print. */
export class CityFileError extends Error {}

export const MEGABYTE = 1024 * 1024;

/** Returns the file's size in bytes. */
export async function checkFile(file: string, maxMb: number, ifTooLarge: string): Promise<number> {
  const stats = await stat(file).catch((error: NodeJS.ErrnoException) => {
    throw new CityFileError(
      error.code === 'ENOENT' ? `There is no file at ${file}.` : `Cannot read ${error.message}`,
    );
  });
  if (!stats.isFile()) throw new CityFileError(`${file} is not a file.`);
  if (stats.size === 0) throw new CityFileError(`${file} is empty.`);
  if (stats.size > maxMb * MEGABYTE) {
    const size = Math.ceil(stats.size / MEGABYTE);
    throw new CityFileError(`${file} is ${size} MB, and the limit is ${maxMb} MB. ${ifTooLarge}`);
  }
  return stats.size;
}
