import 'reflect-metadata';
import { dirname, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { cities, type Database, openDatabase } from '@dpr/db';
import { MAX_SEARCH_LENGTH } from '@dpr/domain/limits';
import { baseMapSchema } from '@dpr/domain/wire/base-map';
import { importCity } from '@dpr/server/city/import-city';
import { systemClock } from '@dpr/server/common/clock';
import { CommonModule } from '@dpr/server/common/common.module';
import { RefusalFilter } from '@dpr/server/common/errors';
import { Log } from '@dpr/server/common/log';
import { ValidationPipe } from '@dpr/server/common/validation';
import { CityService } from '@dpr/server/places/city.service';
import { PlacesModule } from '@dpr/server/places/places.module';
import { Events } from '@dpr/server/realtime/events';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { pino } from 'pino';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { at, saveFile, testTown } from './test-town.js';
import { writePbf } from './write-pbf.js';

const START_MS = 60_000;
const townFile = saveFile('town.osm.pbf', writePbf(testTown));
let database: Database;
let servers: NestFastifyApplication[];

/** The places feature alone, with everyone signed in. */
async function startPlaces() {
  const log = new Log(pino({ level: 'silent' }));
  const events = new Events(undefined, log);
  const common = CommonModule.with({ database, clock: systemClock, log, events, checkout: null });
  const app = await NestFactory.create<NestFastifyApplication>(
    { module: PlacesModule, imports: [common] },
    new FastifyAdapter(),
    { logger: false, abortOnError: false },
  );
  app.useGlobalPipes(new ValidationPipe()).useGlobalFilters(new RefusalFilter(log));
  app.useGlobalGuards({
    canActivate: (context) => !!(context.switchToHttp().getRequest().caller = { id: 'someone' }),
  });
  return app.init();
}

beforeAll(async () => {
  database = await openDatabase({ dataDir: join(dirname(townFile), 'data') });
  servers = [await startPlaces(), await startPlaces()];
}, START_MS);
beforeEach(async () => void (await database.use((db) => db.delete(cities))));
afterAll(async () => {
  for (const server of servers) await server.close();
  await database.close();
});

const get = (url: string, headers = {}) => servers[0]!.inject({ url, headers });
const firstLabel = async (url: string) => (await get(url)).json()[0]?.label;
const importOnOtherServer = async () =>
  servers[1]!.get(CityService).replace(await importCity(townFile, () => {}));

test('a new database searches the bundled city', async () => {
  expect(await firstLabel('/places?q=SARAND%C3%8D+690')).toBe('Sarandí 690, Ciudad Vieja');
  expect(await firstLabel('/places/reverse?lat=-34.8375&lng=-56.0165')).toMatch(/Aeropuerto/);
  expect((await get('/places?q=')).json()).toEqual([]);
});

test.each([
  ['/places', /^q: /],
  ['/places?q=a&q=b', /^q: /],
  [`/places?q=${'a'.repeat(MAX_SEARCH_LENGTH + 1)}`, /^q: Use at most/],
  ['/places/reverse?lat=&lng=1', /^lat: Give a number/],
  ['/places/reverse?lat=north&lng=1', /^lat: Give a number/],
  ['/places/reverse?lat=1&lng=181', /^lng: A longitude/],
])('bad input %# is refused with the cause', async (url, message) => {
  const response = await get(url);
  expect(response.statusCode).toBe(400);
  expect(response.json().message).toMatch(message);
});

test('the base map comes gzipped or plain, and is not sent twice', async () => {
  const zipped = await get('/map', { 'accept-encoding': 'gzip, br' });
  expect(zipped.headers['content-encoding']).toBe('gzip');
  expect(zipped.rawPayload.length).toBeLessThan(300_000);
  expect((await get('/map')).body).toBe(gunzipSync(zipped.rawPayload).toString());
  const { attribution } = baseMapSchema.parse((await get('/map')).json());
  expect(attribution).toContain('OpenStreetMap');
  expect((await get('/map', { 'if-none-match': zipped.headers.etag })).statusCode).toBe(304);
});

test('a city imported through one server applies at once on another', async () => {
  const { etag } = (await get('/map')).headers;
  await importOnOtherServer();

  expect(await servers[0]!.get(CityService).center()).toEqual(at(5, 0));
  expect(await firstLabel('/places?q=elm+park')).toBe('Elm Park, Testville');
  expect(await firstLabel('/places?q=teatro+solis')).toBeUndefined();
  expect((await get('/map', { 'if-none-match': etag })).body).toContain('Harbour Road');
});

test(
  'a stored city that cannot be read lets the server start, and an import mends it',
  async () => {
    const junk = Buffer.from('junk');
    await database.use((db) =>
      db.insert(cities).values({ center_lat: 1, center_lng: 2, gazetteer: junk, base_map: junk }),
    );
    servers.push(await startPlaces());
    expect(await servers.at(-1)!.get(CityService).center()).toEqual({ lat: 1, lng: 2 });
    expect((await get('/places?q=elm')).statusCode).toBe(500);

    await importOnOtherServer();
    expect(await firstLabel('/places?q=elm')).toBe('Elm Park, Testville');
    expect(await database.use((db) => db.$count(cities))).toBe(1);
  },
  START_MS,
);
