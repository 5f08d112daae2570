import { readFileSync } from 'node:fs';
import { distanceBetween } from '@dpr/domain/geo';
import { MAX_SEARCH_LENGTH } from '@dpr/domain/limits';
import { placeSchema } from '@dpr/domain/wire/common';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { Gazetteer } from '../../src/places/gazetteer.js';
import { placesAt } from '../../src/places/reverse.js';
import { suggestPlaces } from '../../src/places/search.js';

const city = new Gazetteer(readFileSync(new URL('../../city/gazetteer.json.gz', import.meta.url)));
const search = (text: string) => suggestPlaces(city, text);
const SEEDED = { seed: 1, numRuns: 150 };

describe('searching Montevideo', () => {
  test.each([
    ['18 de julio 1234', 'Avenida 18 de Julio 1234, Centro', -34.9059, -56.1897],
    ['SARANDI 690', 'Sarandí 690, Ciudad Vieja', -34.9067, -56.2012],
    ['teatro solis', 'Teatro Solís, ', -34.9078, -56.2009],
    ['aeropuerto', 'Aeropuerto Internacional de Carrasco', -34.8375, -56.0165],
    ['18 de julio y ejido', 'Avenida 18 de Julio & Ejido, Centro', -34.9055, -56.1868],
  ])('"%s" puts the right place first', (text, label, lat, lng) => {
    const [first] = search(text);
    expect(first?.label).toContain(label);
    expect(distanceBetween(first!, { lat, lng })).toBeLessThan(150);
  });

  test.each([
    ['  1234   18 DE JULIO ', '18 de julio 1234'],
    ['Av. 18 de Julio Nº 1.234, Montevideo', '18 de julio 1234'],
    ['Sarandí690', 'sarandi 690'],
    ['sarandi 690 apto 502', 'sarandi 690'],
    ['sarandy 690', 'sarandi 690'],
    ['solis teatro', 'teatro solis'],
    ['teatro sol', 'teatro solis'],
    ['taetro solis', 'teatro solis'],
    ['aeropeur', 'aeropuerto'],
    ['airport', 'aeropuerto'],
    ['18 de julio esq. ejido', '18 de julio y ejido'],
    ['18 de julio ejido', '18 de julio y ejido'],
    ['ejido 1234 esq soriano', 'ejido 1234'],
    ['Bvar. Gral. Artigas y Rivera', 'bulevar general artigas y avenida general rivera'],
  ])('"%s" finds what "%s" does', (typed, clean) => {
    expect(search(clean)).not.toHaveLength(0);
    expect(search(typed)[0]).toEqual(search(clean)[0]);
  });

  test('a missing number gives the nearest, under its own number', () => {
    expect(search('av brasil 2800')[0]?.label).toBe('Avenida Brasil 2804, Pocitos');
  });

  test('a district picks among the branches of a chain', () => {
    expect(search('farmashop carrasco')[0]?.label).toMatch(/^Farmashop, .*, Carrasco/);
    expect(search('farmashop pocitos')[0]?.label).toMatch(/^Farmashop, .*, Pocitos/);
  });

  test.each(['', '   ', '?!', 'xyzzyq'])('"%s" finds nothing', (text) => {
    expect(search(text)).toEqual([]);
  });

  test('any house is among the results for its street and number', () => {
    const streets = city.streets.filter((street) => street.findNumber(0) && street.rank >= 0.4);
    fc.assert(
      fc.property(fc.constantFrom(...streets), fc.nat(6000), (street, near) => {
        const house = street.house(street.findNumber(near)!.index);
        const found = search(`${street.name} ${house.number} ${house.suffix}`);
        expect(found).toContainEqual(expect.objectContaining({ lat: house.lat, lng: house.lng }));
      }),
      SEEDED,
    );
  });

  test('any text gives valid places with distinct labels', () => {
    const words = fc.constantFrom('a', 'de', 'y', 'av', 'juan', 'abitab', 'calle', '1', '18', 'c');
    const texts = fc.oneof(
      fc.string({ unit: 'binary', maxLength: MAX_SEARCH_LENGTH }),
      fc.array(words, { maxLength: 4 }).map((some) => some.join(' ')),
    );
    fc.assert(
      fc.property(texts, (text) => {
        const found = search(text);
        expect(placeSchema.array().parse(found)).toEqual(found);
        expect(new Set(found.map(({ label }) => label)).size).toBe(found.length);
      }),
      SEEDED,
    );
  });
});

describe('naming a point', () => {
  test.each([
    ['sarandi 690', /^Sarandí 6\d\d, Ciudad Vieja$/],
    ['teatro solis', /^Teatro Solís, /],
    ['aeropuerto', /^Aeropuerto Internacional de Carrasco$/],
  ])('at %s', (text, label) => {
    expect(placesAt(city, search(text)[0]!)[0]?.label).toMatch(label);
  });

  test('far from anything gives its coordinates', () => {
    const point = { lat: -35.5, lng: -56 };
    expect(placesAt(city, point)).toEqual([{ label: '-35.50000, -56.00000', ...point }]);
  });

  test('anywhere gives a valid label for a spot nearby', () => {
    const within = (min: number, max: number) => fc.integer({ min, max }).map((n) => n / 1e4);
    const points = fc.oneof(
      fc.record({ lat: within(-349_400, -348_000), lng: within(-563_500, -560_000) }),
      fc.record({ lat: within(-900_000, 900_000), lng: within(-1_800_000, 1_800_000) }),
    );
    fc.assert(
      fc.property(points, (point) => {
        const first = placeSchema.parse(placesAt(city, point)[0]);
        expect(first.label).not.toBe('');
        expect(distanceBetween(first, point)).toBeLessThanOrEqual(200);
      }),
      SEEDED,
    );
  });
});
