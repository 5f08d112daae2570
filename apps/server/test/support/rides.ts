import { randomUUID } from 'node:crypto';
import { EARTH_RADIUS_M, radians, type LatLng } from '@dpr/domain/geo';
import type { MeterEntry } from '@dpr/domain/wire/meter';
import type { CurrentRide, MeterReceipt } from '@dpr/domain/wire/ride';
import type { Client } from './client.js';

export const ORIGIN = { lat: -34.90585, lng: -56.19137, label: 'Plaza Cagancha' };

export const north = (metres: number): LatLng => ({
  lat: ORIGIN.lat + metres / radians(EARTH_RADIUS_M),
  lng: ORIGIN.lng,
});

export const TRIP = { origin: ORIGIN, stops: [{ ...north(3000), label: 'Goes' }] };

export const requestRide = (passenger: Client, changes: object = {}) =>
  passenger.post('/rides', { id: randomUUID(), channel: 'mobile', ...TRIP, ...changes });

export const goOnline = (driver: Client, at: LatLng = north(100)) =>
  driver.call('PUT', '/me/status', { online: true, ...at });

export const goOffline = (driver: Client) => driver.call('PUT', '/me/status', { online: false });

export const current = (user: Client) => user.get<CurrentRide>('/rides/current');

export const offerOf = async (driver: Client) => (await current(driver)).offer;

export async function acceptOffer(driver: Client) {
  const reply = await driver.emit('offer.accept', { offer_id: (await offerOf(driver))?.id });
  if (!reply.ok) throw new Error(`offer.accept: ${reply.code}`);
  return reply.ride;
}

export const sendMeter = (driver: Client, rideId: string, sent_at: number, entries: MeterEntry[]) =>
  driver.post<MeterReceipt>(`/rides/${rideId}/meter`, { sent_at, entries });

/** What a ride needs of a server, in this process or another. */
export interface Scene {
  clock: { now(): number; advance?(ms: number): void };
  passenger(): Promise<Client>;
  /** Signed in and connected, but offline. */
  driver(): Promise<Client>;
}

export type Stage =
  'searching' | 'accepted' | 'driver_arrived' | 'in_progress' | 'awaiting_payment' | 'completed';

/**
 * Plays a ride up to the stage. Its driver goes offline on accepting, and so takes no later offer.
 * With a manual clock the trip lasts 10 minutes and costs 120.00; with a real one, 100.00.
 */
export async function rideUntil(
  scene: Scene,
  stage: Stage,
  cast: { passenger?: Client; driver?: Client } = {},
) {
  const { clock } = scene;
  const passenger = cast.passenger ?? (await scene.passenger());
  const driver = cast.driver ?? (await scene.driver());
  await goOnline(driver);
  let ride = await requestRide(passenger);
  const path = `/rides/${ride.id}`;
  const press = async (seq: number, type: 'play' | 'end') =>
    (await sendMeter(driver, ride.id, clock.now(), [{ seq, type, at: clock.now() }])).ride;
  const steps = [
    () => acceptOffer(driver).finally(() => goOffline(driver)),
    () => driver.post(`${path}/arrived`),
    () => press(1, 'play'),
    () => {
      clock.advance?.(600_000);
      return press(2, 'end');
    },
    () => driver.post(`${path}/cash-confirm`),
  ];
  for (const step of steps) if (ride.status !== stage) ride = await step();
  return { passenger, driver, ride, path };
}
