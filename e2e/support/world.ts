import type { LatLng } from '@dpr/domain/geo';
import type { Session } from '@dpr/domain/wire/account';
import { startServer, type ServerOptions } from '@dpr/server/server';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, inject } from 'vitest';
import { signIn } from './steps';

export const APP_DIR =
  process.env.E2E_APP_DIR ?? fileURLToPath(new URL('../../apps/mobile/dist', import.meta.url));

export const PHONE = { width: 393, height: 852 };
export const DESKTOP = { width: 1280, height: 800 };
/** Plaza Independencia. */
export const PICKUP = { lat: -34.9065, lng: -56.1997 };
export const VEHICLE = { make: 'Toyota', model: 'Corolla', plate: 'STX 1234', unit: '42' };

export const northOf = ({ lat, lng }: LatLng, metres: number) => ({
  lat: lat + metres / 111_195,
  lng,
});

export interface Account {
  email: string;
  password: string;
  token: string;
}

export type User = Page & { account: Account };

/** A real server with an empty database, and a browser, for the tests of one file. */
export function useWorld(checkout?: ServerOptions['checkout']) {
  const world = new World();
  beforeAll(() => world.start(checkout));
  afterEach(() => world.reset());
  afterAll(() => world.stop());
  return world;
}

class World {
  server!: Awaited<ReturnType<typeof startServer>>;
  private browser!: Browser;
  private dataDir = '';
  private drivers: Account[] = [];
  private pageErrors: string[] = [];
  private frozenAt: number | null = null;
  private skipped = 0;

  now = () => (this.frozenAt ?? Date.now()) + this.skipped;

  async start(checkout?: ServerOptions['checkout']) {
    this.dataDir = await mkdtemp(path.join(tmpdir(), 'dpr-e2e-'));
    const options = { port: 0, dataDir: this.dataDir, appDir: APP_DIR, clock: { now: this.now } };
    this.server = await startServer({ mode: 'demo', logLevel: 'error', checkout, ...options });
    this.browser = await chromium.launch({ executablePath: inject('browserPath') });
  }

  /** No test inherits another's online drivers, or passes with an uncaught error in a page. */
  async reset() {
    await Promise.all(this.browser.contexts().map((context) => context.close()));
    for (const driver of this.drivers.splice(0)) {
      await this.api(driver, 'PUT', '/me/status', { online: false }).catch(() => undefined);
    }
    this.frozenAt = null;
    expect(this.pageErrors.splice(0)).toEqual([]);
  }

  async stop() {
    await this.browser?.close();
    await this.server?.close();
    await rm(this.dataDir, { recursive: true, force: true });
  }

  /** Moves the server's clock on, and runs the deadlines that have come due. */
  async skip(ms: number) {
    this.skipped += ms;
    await this.server.sweep();
  }

  /** Stops the clock of the server and of these pages. The result moves them on together. */
  async freezeClock(...pages: Page[]) {
    const frozenAt = (this.frozenAt = Date.now());
    let passed = 0;
    const advance = async (ms: number) => {
      passed += ms;
      await this.skip(ms);
      for (const page of pages) await page.clock.setFixedTime(frozenAt + passed);
    };
    await advance(0);
    return advance;
  }

  async api<T>(as: { token: string } | null, method: string, route: string, body?: object) {
    const response = await fetch(this.server.url + route, {
      method,
      body: JSON.stringify(body),
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(as && { authorization: `Bearer ${as.token}` }),
      },
    });
    if (!response.ok) throw new Error(`${method} ${route}: ${await response.text()}`);
    return (await response.json()) as T;
  }

  async newPassenger(name = 'Test Passenger'): Promise<Account> {
    const login = { email: `${randomUUID().slice(0, 8)}@example.com`, password: 'a long password' };
    const signup = { ...login, name, phone: '099 123 456' };
    const { token } = await this.api<Session>(null, 'POST', '/auth/signup', signup);
    return { ...login, token };
  }

  async newDriver(name = 'Test Driver'): Promise<Account> {
    const email = `${randomUUID().slice(0, 8)}@example.com`;
    const printed = await this.server.operate('driver add', {
      email,
      name,
      phone: '099 654 321',
      ...VEHICLE,
    });
    const login = { email, password: /password: ([^\s"\\]+)/.exec(JSON.stringify(printed))![1] };
    const { token } = await this.api<Session>(null, 'POST', '/auth/login', login);
    this.drivers.push({ ...login, token });
    return { ...login, token };
  }

  /** A device of its own. With no position, it refuses the location permission. */
  async open(route: string, at: LatLng | null, options: BrowserContextOptions = {}) {
    const context = await this.browser.newContext({
      viewport: route.startsWith('/demo/phone') ? PHONE : DESKTOP,
      permissions: at ? ['geolocation'] : [],
      geolocation: at ? { latitude: at.lat, longitude: at.lng, accuracy: 5 } : undefined,
      ...options,
    });
    context.setDefaultTimeout(30_000);
    context.on('weberror', (failure) => this.pageErrors.push(String(failure.error().stack)));
    const page = await context.newPage();
    await page.goto(this.server.url + route);
    return page;
  }

  async signedIn(route: string, account: Account, at: LatLng | null): Promise<User> {
    const page = await this.open(route, at);
    await signIn(page, account);
    return Object.assign(page, { account });
  }

  async passengerPhone({ at = PICKUP, name }: { at?: LatLng | null; name?: string } = {}) {
    return this.signedIn('/demo/phone/', await this.newPassenger(name), at);
  }

  async driverPhone({
    at = northOf(PICKUP, 500),
    name,
  }: { at?: LatLng | null; name?: string } = {}) {
    return this.signedIn('/demo/phone/', await this.newDriver(name), at);
  }

  async webApp({ at = PICKUP, name }: { at?: LatLng | null; name?: string } = {}) {
    return this.signedIn('/', await this.newPassenger(name), at);
  }

  /** The demo page, with its two phones signed in to the demo accounts. */
  async demoPage(options: BrowserContextOptions = { viewport: { width: 1360, height: 940 } }) {
    const page = await this.open('/demo/', null, options);
    await page.getByRole('button', { name: 'Sign in as passenger' }).click();
    await page.getByRole('button', { name: 'Sign in as driver' }).click();
    const phone = (role: string) => page.frameLocator(`[data-role=${role}] iframe`);
    return { page, passenger: phone('passenger'), driver: phone('driver') };
  }
}
