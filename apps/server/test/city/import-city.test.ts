import { truncateSync } from 'node:fs';
import { dirname } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { isOutsideZone } from '@dpr/domain/geozone';
import { baseMapSchema, decodePath } from '@dpr/domain/wire/base-map';
import { placeSchema } from '@dpr/domain/wire/common';
import { describe, expect, test } from 'vitest';
import { importCity, MAX_CITY_FILE_MB } from '../../src/city/import-city.js';
import { Gazetteer } from '../../src/places/gazetteer.js';
import { suggestPlaces } from '../../src/places/search.js';
import { at, saveFile, testTown } from './test-town.js';
import { writePbf } from './write-pbf.js';

const bytes = writePbf(testTown);
const importBytes = (content: string | Uint8Array) =>
  importCity(saveFile('other.osm.pbf', content), () => {});
const mapOf = ({ baseMap }: { baseMap: string }) =>
  baseMapSchema.parse(JSON.parse(gunzipSync(Buffer.from(baseMap, 'base64')).toString()));

const progress: string[] = [];
const city = await importCity(saveFile('town.osm.pbf', bytes), (line) => progress.push(line));
const gazetteer = new Gazetteer(Buffer.from(city.gazetteer, 'base64'));
const search = (text: string) => suggestPlaces(gazetteer, text);

describe('an imported city', () => {
  test('has a centre and counts, reports progress, and is plain JSON', () => {
    expect(city.center).toEqual(at(5, 0));
    expect(city.counts).toEqual({ streets: 5, addresses: 5, places: 4 });
    expect(progress).toContain('Reading streets: 100%');
    expect(JSON.parse(JSON.stringify(city))).toEqual(city);
  });

  test.each([
    ['harbour road 12', 'Harbour Road 12', at(1, 0.1)],
    ['24b harbour rd', 'Harbour Road 24 B', at(4, 0.1)],
    ['harbour road 24', 'Harbour Road 24', at(3, 0.1)],
    ['hamnvagen 21', 'Harbour Road 21', at(2, -0.1)],
    ['makitie and west lane', 'Mäkitie & West Lane', at(5, 4)],
    ['elm park', 'Elm Park', at(12, 4)],
  ])('finds "%s"', (text, name, point) => {
    expect(search(text)[0]).toEqual({ label: `${name}, Testville`, ...point });
  });

  test('gives a missing number its nearest on the same side of the street', () => {
    expect(search('harbour road 22')[0]?.label).toBe('Harbour Road 24, Testville');
  });

  test('keeps two streets of one name apart, and labels them differently', () => {
    expect(search('makitie').map(({ label, lng }) => [label, lng])).toEqual([
      ['Mäkitie, Testville (near West Lane)', at(5, 0).lng],
      ['Mäkitie, Testville (near East Lane)', at(30, 0).lng],
    ]);
  });

  test('turns any name into a label that a ride accepts', () => {
    expect(search('cafe')[0]?.label).toBe('<img src=x> Café, Harbour Road, Testville');
    expect(placeSchema.parse(search('atlas')[0]).label).toMatch(/^Atlas 📚/);
  });

  test('has its parks, and the sea on the right side of the coastline', () => {
    const { areas, lines } = mapOf(city);
    const kindsAt = (point: { lat: number; lng: number }) =>
      areas
        .filter(({ rings }) => {
          const coordinates = rings.map((ring) => decodePath(ring).map((p) => [p.lng, p.lat]));
          return !isOutsideZone(point, { type: 'Polygon', coordinates });
        })
        .map(({ kind }) => kind);
    expect(kindsAt(at(12, 4))).toEqual(['park']);
    expect(kindsAt(at(12, -2.2))).toEqual(['sea']);
    expect(kindsAt(at(12, -1.8))).toEqual([]);
    expect(lines.find(({ name }) => name === 'Harbour Road')?.kind).toBe('street');
  });

  test('is not flooded by a coastline that runs the wrong way', async () => {
    const ways = testTown.ways.map((way) => ({ ...way, refs: way.refs.toReversed() }));
    const { areas } = mapOf(await importBytes(writePbf({ ...testTown, ways })));
    expect(areas.map(({ kind }) => kind)).toEqual(['park']);
  });
});

describe('a file that cannot be imported names the cause', () => {
  const damaged = Buffer.from(bytes).fill(0xff, bytes.length - 60, bytes.length - 40);
  const nodes = testTown.nodes.map((node) => (node.id === 1 ? { ...node, lat: 15 } : node));

  test.each([
    ['empty', '', /is empty/],
    ['XML', '<?xml version="1.0"?><osm version="0.6"></osm>', /not an \.osm\.pbf file/],
    ['zipped', gzipSync(bytes), /not an \.osm\.pbf file/],
    ['cut in its header', bytes.subarray(0, 20), /cut off/],
    ['cut in its data', bytes.subarray(0, -1), /cut off/],
    ['damaged', damaged, /damaged/],
    ['without streets', writePbf({ ...testTown, ways: [] }), /no named streets/],
    ['a whole country', writePbf({ ...testTown, nodes }), /span 556 km.*osmium extract/],
  ])('%s', async (_, content, message) => {
    await expect(importBytes(content)).rejects.toThrow(message);
  });

  test('missing, a folder, or oversized', async () => {
    const file = saveFile('large.osm.pbf', bytes);
    truncateSync(file, (MAX_CITY_FILE_MB + 1) * 1024 * 1024);
    await expect(importCity(file, () => {})).rejects.toThrow(`limit is ${MAX_CITY_FILE_MB} MB`);
    await expect(importCity(`${file}.gone`, () => {})).rejects.toThrow('There is no file at');
    await expect(importCity(dirname(file), () => {})).rejects.toThrow('is not a file');
  });
});

test('a gazetteer in an unknown format is refused, not misread', () => {
  expect(() => new Gazetteer(gzipSync('{"version":2}'))).toThrow('format 2');
});
