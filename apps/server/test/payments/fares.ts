import { randomUUID } from 'node:crypto';
import type { Message, MessageType } from '@dpr/domain/wire/message';
import type { CheckoutResult } from '@dpr/server/payments/checkout/checkout-service';
import type { Client } from '../support/client.js';
import { rideUntil } from '../support/rides.js';
import type { World } from '../support/world.js';
import type { ScriptedCheckout } from './scripted-checkout.js';

export const MINUTE = 60_000;

export interface Setting {
  world: World;
  provider: ScriptedCheckout;
}

export async function issueVoucher(world: World, amount: string, lastsMs = 1440 * MINUTE) {
  const code = `GIFT${randomUUID().slice(0, 8).toUpperCase()}`;
  const expires = new Date(world.clock.now() + lastsMs).toISOString();
  await world.server.operate('voucher add', { code, amount, expires });
  return code;
}

export async function answerCard({ world, provider }: Setting, id: string, result: CheckoutResult) {
  await provider.answer(id, result);
  await world.server.sweep();
}

/** A trip that has just ended with 120.00 to pay, and what its two sides can do about it. */
export async function fareDue(world: World, cast: { passenger?: Client; driver?: Client } = {}) {
  const scene = await rideUntil(world, 'awaiting_payment', cast);
  const { passenger, driver, ride, path } = scene;
  const read = () => passenger.get(path);
  return {
    ...scene,
    read,
    /** Resolves with the attempt's id. */
    async choose(method: string, details: { id?: string; test_card?: string } = {}) {
      const choice = { id: randomUUID() as string, method, ...details };
      await passenger.post(`${path}/payments`, choice);
      return choice.id;
    },
    giveUp: (id: string) => passenger.post(`${path}/payments/${id}/cancel`),
    redeem: async (amount: string) =>
      passenger.post(`${path}/voucher`, { code: await issueVoucher(world, amount) }),
    takeCash: (amount = '120.00') => driver.post(`${path}/cash-confirm`, { amount }),
    reportUnpaid: () => driver.post(`${path}/unpaid`),
    tryMethod: (method: string) =>
      passenger.outcome('POST', `${path}/payments`, { id: randomUUID(), method }),
    tryCode: (code: string) => passenger.outcome('POST', `${path}/voucher`, { code }),
    operate: (command: string, args: object = {}) =>
      world.server.operate(command, { ride: ride.id, ...args }),
    /** Each attempt in short, such as "credit 120.00 failed declined". */
    attempts: async () =>
      (await read()).payments.map(({ method, amount, status, failure_reason }) =>
        [method, amount, status, failure_reason].filter(Boolean).join(' '),
      ),
    messages: async (type: MessageType = 'payment.confirmed') =>
      (await passenger.get<Message[]>('/me/messages')).filter(
        (message) => message.type === type && message.ride_id === ride.id,
      ),
  };
}

export type Fare = Awaited<ReturnType<typeof fareDue>>;
