import type { LatLng } from '@dpr/domain/geo';
import type { Login } from '@dpr/domain/wire/account';
import type * as Testing from '@testing-library/react-native';
import { device, reading, replaceDevice } from './device';
import { startNetwork } from './network';
import { newDriver, newPassenger, TOWN } from './people';

const PATIENCE_MS = 30_000;

let testing: typeof Testing | null = null;

/** Starts the app's code afresh, as the system does. */
export function loadApp() {
  jest.resetModules();
  return jest.requireActual('@/roots/Root');
}

export function launch() {
  const { Root } = loadApp();
  // The cache's five-minute timers would keep Jest from exiting.
  const { queryClient } = jest.requireActual('@/lib/query-client');
  for (const defaults of Object.values(queryClient.getDefaultOptions()))
    Object.assign(defaults!, { gcTime: Infinity });
  testing = jest.requireActual<typeof Testing>('@testing-library/react-native/pure');
  testing.configure({ asyncUtilTimeout: PATIENCE_MS });
  // Updates come from a real network at times of its own, so no act() can wrap them.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  testing.render(jest.requireActual('react').createElement(Root));
}

/** Only what is on the phone at this moment survives. */
export async function kill() {
  const { backgroundUpdates } = device;
  device.disk = new Map(device.disk);
  testing?.cleanup();
  testing = null;
  // Unmounting stops the tracking, which a real kill leaves running.
  await new Promise((resolve) => setTimeout(resolve));
  Object.assign(device, { backgroundUpdates, task: null });
}

export const screen = () => testing!.screen;
export const see = (text: string | RegExp) => screen().findAllByText(text);
export const until = (check: () => unknown) => testing!.waitFor(check);
export const fire = (...args: Parameters<typeof Testing.fireEvent>) => testing!.fireEvent(...args);
export const textOf = (testID: string) => screen().getByTestId(testID).props.children as string;

export async function tap(name: string | RegExp, role: 'button' | 'switch' | 'radio' = 'button') {
  fire(await screen().findByRole(role, { name, disabled: false }), 'press');
}

export async function type(label: string, text: string) {
  fire(await screen().findByLabelText(label), 'changeText', text);
}

export async function signIn({ email, password }: Login) {
  await type('E-mail', email);
  await type('Password', password);
  await tap('Sign in');
}

export function setAppState(state: 'active' | 'background') {
  device.appState = state;
  for (const listener of device.appStateListeners) listener(state as never);
}

/** Hands fixes to the app by whichever way it has asked for them. */
export async function deliver(...readings: ReturnType<typeof reading>[]) {
  for (const watcher of device.watchers) readings.forEach((at) => watcher(at as never));
  if (device.backgroundUpdates) await device.task!({ data: { locations: readings }, error: null });
}

export const moveTo = (point: LatLng) => deliver(reading((device.position = point)));

/** Moves the phone's clock on. The server's stays, and allows a meter 5 s more than it saw pass. */
export function advanceClock(ms: number) {
  world.clockAhead += ms;
}

export const world = {} as {
  network: Awaited<ReturnType<typeof startNetwork>>;
  driver: Awaited<ReturnType<typeof newDriver>>;
  passenger: Awaited<ReturnType<typeof newPassenger>>;
  clockAhead: number;
};

/** A new phone, driver and passenger for each test of the file. */
export function newWorldForEachTest() {
  const realNow = Date.now;
  beforeEach(async () => {
    const [network, driver, passenger] = await Promise.all([
      startNetwork(),
      newDriver(),
      newPassenger(),
    ]);
    Object.assign(world, { network, driver, passenger, clockAhead: 0 });
    Object.assign(replaceDevice(), { serverUrl: network.url, position: TOWN });
    Date.now = () => realNow() + world.clockAhead;
  });
  afterEach(async () => {
    await kill();
    Date.now = realNow;
    world.network.close();
    await world.driver.setOnline(false);
  });
}

export async function goOnline() {
  launch();
  await signIn(world.driver.login);
  await see('Fiat Uno');
  await tap('Online', 'switch');
  await see('You are online');
  await until(() => expect(device.backgroundUpdates ?? device.watchers.size).toBeTruthy());
}

/** The app as the driver, with a ride accepted. */
export async function driveToPickup() {
  await goOnline();
  const { id } = await world.passenger.request();
  await tap('Accept');
  await see("I've arrived");
  return id;
}

/** The app as the passenger, with a ride accepted. */
export async function awaitDriver() {
  await world.driver.setOnline(true);
  const { id } = await world.passenger.request();
  await world.driver.accept();
  launch();
  await signIn(world.passenger.login);
  await see(world.driver.plate);
  return id;
}

export async function endTrip(rideId: string) {
  await world.driver.arrive(rideId);
  await world.driver.play(rideId);
  await world.driver.end(rideId);
}
