import { buildCity, CUT_ADVICE } from './build-city.js';
import { checkFile } from './file-error.js';
import type { PackedCity } from './packed-city.js';
import { readOsm } from './read-osm.js';

export type { PackedCity };

export const MAX_CITY_FILE_MB = 100;

/** Builds a city from an `.osm.pbf` extract. It stores nothing, so a failure changes nothing. */
export async function importCity(
  file: string,
  onProgress: (line: string) => void,
): Promise<PackedCity> {
  const size = await checkFile(file, MAX_CITY_FILE_MB, CUT_ADVICE);
  return buildCity(await readOsm(file, size, onProgress), onProgress);
}
