import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Session } from '@dpr/domain/wire/account';
import type { ServiceArea } from '@dpr/domain/wire/area';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createStorage, ENGINES } from './support/engines.js';
import { goOnline } from './support/rides.js';
import { ServerProcess, useServerProcess } from './support/server-process.js';

describe.each(ENGINES)('the operator, on %s', (engine) => {
  const server = useServerProcess(engine);

  it('changes the tariff with no restart, and refuses an ambiguous amount', async () => {
    await server.dpr('tariff', 'set', '--per-km', '50,5');
    const refused = await server.dpr('tariff', 'set', '--per-km', '1,500');
    expect(refused).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^per-km: .*thousands/),
    });
    const passenger = await server.passenger();
    expect((await passenger.get<ServiceArea>('/service-area')).tariff.per_km).toBe('50.50');
  });

  it('makes a driver in plain SQL, and signs them out with a password reset', async () => {
    await server.sql(`-- A file of SQL often begins with a comment.
      with driver as (
      insert into profiles (role, email, password_hash, name, phone)
      values ('driver', 'Sql@Example.com', crypt('first-password', gen_salt('bf', 10)), 'Test Driver', '099123456')
      returning id)
      insert into vehicles (driver_id, make, model, plate) select id, 'Fiat', 'Siena', 'STX 1' from driver`);
    const login = { email: 'sql@example.com', password: 'first-password' };
    const { token } = await server.client().post<Session>('/auth/login', login);
    const driver = await server.client(token).connect();
    await goOnline(driver);

    const { stdout } = await server.dpr('password', 'reset', 'SQL@example.com');
    await expect.poll(() => driver.socket!.connected).toBe(false);
    expect(await driver.outcome('GET', '/me')).toBe('401 unauthorized');
    const password = /password: (\S+)/.exec(stdout)![1];
    expect(await driver.outcome('POST', '/auth/login', { ...login, password })).toBe('200');
  });

  it('goes on serving after SQL that spoils its own session', async () => {
    const passenger = await server.passenger();
    await passenger.get('/me');
    await server.sql('deallocate all; set default_transaction_read_only = on');
    expect(await passenger.outcome('PATCH', '/me', { name: 'New Name' })).toBe('200');
  });

  it("warns of a geozone that leaves out the city's centre", async () => {
    const file = join(server.storage.location.dataDir, 'zone.geojson');
    const ring = [
      [24.8, 60.1],
      [25.1, 60.1],
      [25.1, 60.3],
      [24.8, 60.1],
    ];
    await writeFile(file, JSON.stringify({ type: 'Polygon', coordinates: [ring] }));
    expect((await server.dpr('geozone', 'set', file)).stdout).toContain('centre lies outside');
  });

  it.runIf(engine === 'embedded')('restores a backup taken while serving', async () => {
    const file = join(server.storage.location.dataDir, 'backup.tar.gz');
    const issue = (code: string) =>
      server.dpr('voucher', 'add', '--code', code, '--amount', '5', '--expires', '2099-01-01');
    await issue('before');
    await server.dpr('backup', file);
    await issue('after');
    expect((await server.dpr('restore', file)).stderr).toContain('stop the server');
    await server.kill();
    expect((await server.dpr('restore', file)).code).toBe(0);
    expect(await server.sql('select code from vouchers')).toBe('code\nBEFORE\n');
  });

  it('keeps the demo out of a real database', async () => {
    await server.kill();
    expect(await server.dpr('demo')).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('holds real data'),
    });
  });
});

async function emptyFolder(settings?: NodeJS.ProcessEnv) {
  const machine = new ServerProcess('embedded', settings);
  machine.storage = await createStorage('embedded');
  onTestFinished(() => machine.close());
  return machine;
}

it('does not replace a backup with that of a database that is not there', async () => {
  const machine = await emptyFolder();
  const file = join(machine.storage.location.dataDir, 'rides.backup');
  await writeFile(file, 'last night');
  expect(await machine.dpr('backup', file)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('no database in'),
  });
  expect(await readFile(file, 'utf8')).toBe('last night');
  expect((await machine.dpr('tariff', 'set')).stderr).toContain('Created a new database');
});

it.each([
  ['PORT', 'http'],
  ['TRUST_PROXY', 'true'],
])('names the setting that is wrong: %s=%s', async (name, value) => {
  const machine = await emptyFolder({ [name]: value });
  expect(await machine.dpr('serve')).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(`^${name}: Give`),
  });
});
