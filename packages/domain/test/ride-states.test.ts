import { expect, it } from 'vitest';
import { canMove, isFinished, occupiesDriver, RIDE_STATUSES } from '../src/ride-states.js';

it.each([
  ['searching', []],
  ['accepted', ['searching']],
  ['driver_arrived', ['accepted']],
  ['in_progress', ['driver_arrived']],
  ['awaiting_payment', ['in_progress']],
  ['completed', ['awaiting_payment']],
  ['cancelled', ['searching', 'accepted', 'driver_arrived']],
  ['no_driver', ['searching']],
] as const)('reaches %s only from %j', (to, sources) => {
  expect(RIDE_STATUSES.filter((from) => canMove(from, to))).toEqual(sources);
});

it('finishes a ride in three ways', () => {
  expect(RIDE_STATUSES.filter(isFinished)).toEqual(['completed', 'cancelled', 'no_driver']);
});

it('keeps a driver busy from accepting until the ride is paid or reported unpaid', () => {
  const busy = RIDE_STATUSES.filter((status) => occupiesDriver({ status, unpaid_at: null }));
  expect(busy).toEqual(['accepted', 'driver_arrived', 'in_progress', 'awaiting_payment']);
  expect(occupiesDriver({ status: 'awaiting_payment', unpaid_at: new Date(0) })).toBe(false);
});
