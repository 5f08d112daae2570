import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import type { Extract } from './write-pbf.js';

const folder = mkdtempSync(join(tmpdir(), 'dpr-city-'));
afterAll(() => rmSync(folder, { recursive: true }));

export function saveFile(name: string, content: string | Uint8Array) {
  const file = join(folder, name);
  writeFileSync(file, content);
  return file;
}

/** A point on the town's grid, whose squares are about 110 m a side. */
export const at = (east: number, north: number) => ({
  lat: Number((10 + north / 1000).toFixed(5)),
  lng: Number((20 + east / 1000).toFixed(5)),
});

const door = (number: string) => ({ 'addr:street': 'Harbour Road', 'addr:housenumber': number });
const street = (name: string) => ({ highway: 'residential', name });
const NOT_IN_THE_FILE = 999;

/** Harbour Road runs east along the shore, and two streets called Mäkitie leave it northwards. */
export const testTown: Extract = {
  nodes: [
    { id: 1, ...at(0, 0) },
    { id: 2, ...at(5, 0) },
    { id: 3, ...at(30, 0) },
    { id: 4, ...at(5, 4) },
    { id: 5, ...at(30, 4) },
    { id: 6, ...at(-10, -2) },
    { id: 7, ...at(40, -2) },
    { id: 8, ...at(10, 2) },
    { id: 9, ...at(14, 2) },
    { id: 10, ...at(14, 6) },
    { id: 11, ...at(10, 6) },
    { id: 12, ...at(7, 4) },
    { id: 13, ...at(28, 4) },
    { id: 20, ...at(1, 0.1), tags: door('10,12') },
    { id: 21, ...at(2, -0.1), tags: door('21') },
    { id: 22, ...at(3, 0.1), tags: door('24') },
    { id: 23, ...at(4, 0.1), tags: door('24 B') },
    { id: 24, ...at(5, 0), tags: { place: 'town', name: 'Testville' } },
    { id: 25, ...at(20, 0.2), tags: { amenity: 'cafe', name: '<img src=x>\n\u0000 Café' } },
    { id: 26, ...at(25, 0.2), tags: { shop: 'books', name: `Atlas ${'📚'.repeat(200)}` } },
  ],
  ways: [
    { id: 1, refs: [1, 2, 3], tags: { ...street('Harbour Road'), 'name:sv': 'Hamnvägen' } },
    { id: 2, refs: [2, 4], tags: street('Mäkitie') },
    { id: 3, refs: [3, 5, NOT_IN_THE_FILE], tags: street('Mäkitie') },
    { id: 4, refs: [6, 7], tags: { natural: 'coastline' } },
    { id: 5, refs: [8, 9, 10] },
    { id: 6, refs: [8, 11, 10] },
    { id: 7, refs: [4, 12], tags: street('West Lane') },
    { id: 8, refs: [5, 13], tags: street('East Lane') },
  ],
  relations: [
    { id: 1, wayIds: [5, 6], tags: { type: 'multipolygon', leisure: 'park', name: 'Elm Park' } },
  ],
};
