import { getHeapStatistics } from 'node:v8';
import { buildCity, CUT_ADVICE } from './build-city.js';
import { checkFile, CityFileError, MEGABYTE } from './file-error.js';
import type { PackedCity } from './packed-city.js';
import { readOsm } from './read-osm.js';

export type { PackedCity };

export const MAX_CITY_FILE_MB = 100;
const HEAP_PER_FILE_BYTE = 30;

/** Running out of heap would end the process with no word of why. */
function checkMemory(fileSize: number): void {
  const needed = fileSize * HEAP_PER_FILE_BYTE;
  if (needed <= getHeapStatistics().heap_size_limit) return;
  const megabytes = Math.ceil(needed / MEGABYTE);
  throw new CityFileError(
    `This file needs about ${megabytes} MB of memory, more than Node allows itself here. ` +
      `Set NODE_OPTIONS=--max-old-space-size=${megabytes}, or cut out a smaller area.`,
  );
}

/** Builds a city from an `.osm.pbf` extract. It stores nothing, so a failure changes nothing. */
export async function importCity(
  file: string,
  onProgress: (line: string) => void,
): Promise<PackedCity> {
  const size = await checkFile(file, MAX_CITY_FILE_MB, CUT_ADVICE);
  checkMemory(size);
  return buildCity(await readOsm(file, size, onProgress), onProgress);
}
