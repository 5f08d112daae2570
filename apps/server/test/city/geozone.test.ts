import { fileURLToPath } from 'node:url';
import { isOutsideZone } from '@dpr/domain/geozone';
import { describe, expect, test } from 'vitest';
import { MAX_GEOZONE_FILE_MB, readGeozone } from '../../src/city/read-geozone.js';
import { saveFile } from './test-town.js';

const square = (lng: number, lat: number, side: number) => [
  [lng, lat],
  [lng + side, lat],
  [lng + side, lat + side],
  [lng, lat + side],
  [lng, lat],
];
const polygon = (...coordinates: unknown[]) => ({ type: 'Polygon', coordinates });
const feature = (geometry: unknown) => ({
  type: 'Feature',
  properties: { n: 'Peñarol' },
  geometry,
});
const CENTER = { lat: -34.9, lng: -56.2 };
const withHole = polygon(square(-57, -35, 1), square(-56.75, -34.75, 0.5));

const read = (content: unknown) => {
  const isRaw = typeof content === 'string' || content instanceof Uint8Array;
  return readGeozone(saveFile('zone.geojson', isRaw ? content : JSON.stringify(content)), CENTER);
};

test('the bundled geozone holds the city and leaves the airport outside', async () => {
  const zone = await readGeozone(
    fileURLToPath(new URL('../../city/geozone.json', import.meta.url)),
  );
  expect(isOutsideZone({ lat: -34.9078, lng: -56.2009 }, zone)).toBe(false);
  expect(isOutsideZone({ lat: -34.8375, lng: -56.0165 }, zone)).toBe(true);
});

test('a hole is outside the zone, its border is inside, and no zone has no outside', async () => {
  const zone = await read(withHole);
  expect(isOutsideZone({ lat: -34.5, lng: -56.5 }, zone)).toBe(true);
  expect(isOutsideZone({ lat: -35, lng: -56.5 }, zone)).toBe(false);
  expect(isOutsideZone({ lat: 0, lng: 0 }, null)).toBe(false);
});

describe('a geozone file', () => {
  const pin = feature({ type: 'Point', coordinates: [-56, -34] });

  test.each([
    ['a feature', feature(withHole)],
    ['a multipolygon of one', { type: 'MultiPolygon', coordinates: [withHole.coordinates] }],
    ['a geometry collection', { type: 'GeometryCollection', geometries: [withHole] }],
    [
      'a collection with other things in it',
      { type: 'FeatureCollection', features: [pin, feature(null), feature(withHole)] },
    ],
    ['with a BOM', `\uFEFF${JSON.stringify(withHole)}`],
    ['in Latin-1', Buffer.from(JSON.stringify(feature(withHole)), 'latin1')],
  ])('%s keeps its rings as they are', async (_, content) => {
    expect(await read(content)).toEqual(withHole);
  });

  test('of several polygons becomes one multipolygon', async () => {
    const other = polygon(square(-56, -35, 1));
    expect(
      await read({ type: 'FeatureCollection', features: [withHole, other].map(feature) }),
    ).toEqual({ type: 'MultiPolygon', coordinates: [withHole.coordinates, other.coordinates] });
  });

  test.each([
    ['cut off', JSON.stringify(withHole).slice(0, -9), /not GeoJSON.*cut off/],
    ['of KML', '<kml></kml>', /not GeoJSON/],
    ['of points', pin, /no polygon/],
    ['of null', 'null', /no polygon/],
    ['in metres', polygon(square(573_000, 6_137_000, 900)), /not in degrees.*WGS 84/],
    ['swapped', polygon(square(-35, -57, 1)), /swapped/],
    ['swapped and out of range', polygon(square(35, 139, 1)), /swapped/],
    ['left open', polygon(square(-57, -35, 1).slice(0, -1)), /must end where it starts/],
    ['with text for a number', polygon([['-57', '-35']]), /\[0\]\[0\]\[0\]: .* must be a number/],
    [
      'nested without end',
      `${'{"type":"Feature","geometry":'.repeat(9999)}0${'}'.repeat(9999)}`,
      /nested/,
    ],
    ['oversized', ' '.repeat(MAX_GEOZONE_FILE_MB * 1024 * 1024 + 1), /the limit is/],
  ])('%s is refused with the cause', async (_, content, message) => {
    await expect(read(content)).rejects.toThrow(message);
  });
});
