import type { LatLng } from '@dpr/domain/geo';
import type { Login } from '@dpr/domain/wire/account';
import type { CurrentRide, Ride } from '@dpr/domain/wire/ride';
import { create } from 'axios';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { io } from 'socket.io-client';

// The other side of a ride, played straight against the server.

const baseURL = process.env.TEST_SERVER_URL;
const METRES_PER_DEGREE = 111_195;

export const north = ({ lat, lng }: LatLng, metres: number) => ({
  lat: lat + metres / METRES_PER_DEGREE,
  lng,
});

/** Each worker has a town of its own, out of range of every other's drivers. */
export const TOWN = { lat: -34.9 + Number(process.env.JEST_WORKER_ID) / 4, lng: -56.19 };

export async function dpr(...args: string[]) {
  return (await promisify(execFile)(process.execPath, [process.env.DPR!, ...args])).stdout;
}

async function person(login: Login, entrance: string, details = {}) {
  const { token } = (await create({ baseURL }).post(entrance, { ...login, ...details })).data;
  const http = create({ baseURL, headers: { Authorization: `Bearer ${token}` } });
  const post = async (url: string, body = {}) => (await http.post(url, body)).data;
  const current = async (): Promise<CurrentRide> => (await http.get('/rides/current')).data;
  const ride = async (id: string): Promise<Ride> => (await http.get(`/rides/${id}`)).data;
  return { login, token, http, post, current, ride };
}

export async function newPassenger() {
  const login = { email: `${randomUUID()}@example.com`, password: 'a long password' };
  const self = await person(login, '/auth/signup', { name: 'Test Passenger', phone: '099123456' });
  return {
    ...self,
    request: (): Promise<Ride> =>
      self.post('/rides', {
        id: randomUUID(),
        channel: 'mobile',
        origin: { ...TOWN, label: 'Town square' },
        stops: [{ ...north(TOWN, 2000), label: 'Station', outside_zone: false }],
      }),
    pay: (rideId: string, method: string): Promise<Ride> =>
      self.post(`/rides/${rideId}/payments`, { id: randomUUID(), method }),
  };
}

export async function newDriver() {
  const email = `${randomUUID()}@example.com`;
  const plate = `T ${email.slice(0, 6).toUpperCase()}`;
  const details = {
    email,
    plate,
    name: 'Test Driver',
    phone: '099654321',
    make: 'Fiat',
    model: 'Uno',
  };
  const flags = Object.entries(details).flatMap(([name, value]) => [`--${name}`, value]);
  const password = /password: (\S+)/.exec(await dpr('driver', 'add', ...flags))![1]!;
  const self = await person({ email, password }, '/auth/login');
  const log = (rideId: string, seq: number, type: string) =>
    self.post(`/rides/${rideId}/meter`, {
      sent_at: Date.now(),
      entries: [{ seq, type, at: Date.now() }],
    });

  return {
    ...self,
    plate,
    setOnline: (online: boolean) => self.http.put('/me/status', { online, ...north(TOWN, 300) }),
    async accept() {
      const { offer } = await self.current();
      const socket = io(baseURL, { auth: { token: self.token }, transports: ['websocket'] });
      const reply = await socket.emitWithAck('offer.accept', { offer_id: offer!.id });
      socket.close();
      return reply.ride as Ride;
    },
    arrive: (rideId: string) => self.post(`/rides/${rideId}/arrived`),
    play: (rideId: string) => log(rideId, 1, 'play'),
    end: (rideId: string) => log(rideId, 2, 'end'),
    takeCash: (rideId: string) => self.post(`/rides/${rideId}/cash-confirm`),
  };
}
