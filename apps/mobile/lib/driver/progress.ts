import { calculateFare } from '@dpr/domain/fare';
import { applyEntries, NEW_METER, readMeter, type Meter } from '@dpr/domain/meter';
import { isZero, type Money } from '@dpr/domain/money';
import { pendingPayment } from '@dpr/domain/payment-rules';
import type { Fare } from '@dpr/domain/wire/fare';
import { isCard } from '@dpr/domain/wire/payment';
import type { Ride } from '@dpr/domain/wire/ride';
import { isWaiting, waitingFor, type Command } from '../queue/format';

// Where the driver is: the server's snapshot, carried forward by the commands still queued.

export type DriverStage =
  'home' | 'to_pickup' | 'at_pickup' | 'meter' | 'collect' | 'rate' | 'cancelled';

export interface Figures {
  seconds: number;
  distance_m: number;
  fare: Fare;
}

// A long trip with no signal queues thousands of entries, which need folding only once.
const folds = new WeakMap<Command, { before: Meter; after: Meter }>();

export function meterOf(ride: Ride, commands: readonly Command[]): Meter {
  return waitingFor(commands, ride.id).reduce((before, command) => {
    if (command.action.type !== 'meter') return before;
    const known = folds.get(command);
    if (known?.before === before) return known.after;
    const after = applyEntries(before, command.action.entries);
    folds.set(command, { before, after });
    return after;
  }, ride.meter ?? NEW_METER);
}

/** The server's figures once it has the whole log, and until then the same sums done here. */
export function figuresOf(ride: Ride, commands: readonly Command[], at?: number): Figures {
  if (ride.final_fare !== null && ride.fare) {
    return { seconds: ride.metered_seconds, distance_m: ride.metered_distance_m, fare: ride.fare };
  }
  const reading = readMeter(meterOf(ride, commands), at);
  return { ...reading, fare: calculateFare(ride.tariff, { ...reading, stops: ride.stops }) };
}

export function driverStage(
  { ride, continuedId }: { ride: Ride | null; continuedId: string | null },
  commands: readonly Command[],
): DriverStage {
  if (!ride || isWaiting(commands, ride.id, 'dismiss', 'rating')) return 'home';
  if (ride.status === 'cancelled') return 'cancelled';

  const { phase } = meterOf(ride, commands);
  if (ride.final_fare !== null || phase === 'ended') {
    const mayLeave = SETTLED_KINDS.includes(collectState(ride, commands).kind);
    return mayLeave && continuedId === ride.id ? 'rate' : 'collect';
  }
  if (phase !== 'idle') return 'meter';
  const hasArrived = ride.status === 'driver_arrived' || isWaiting(commands, ride.id, 'arrived');
  return hasArrived ? 'at_pickup' : 'to_pickup';
}

export type CollectKind =
  /** The server has not heard that the trip ended, so the passenger cannot choose yet. */
  | 'unsent'
  | 'choosing'
  | 'cash'
  | 'card'
  | 'cash_waiting'
  | 'unpaid_waiting'
  | 'unpaid'
  | 'refund'
  | 'paid';

export interface CollectState {
  kind: CollectKind;
  /** The sum that this state is about: to take, taken, owed or to hand back. */
  amount: Money;
}

const SETTLED_KINDS: readonly CollectKind[] = ['cash_waiting', 'unpaid_waiting', 'unpaid', 'paid'];

export function collectState(ride: Ride, commands: readonly Command[]): CollectState {
  const total = figuresOf(ride, commands).fare.total;
  const amount = ride.amount_due ?? total;

  for (const { action } of waitingFor(commands, ride.id)) {
    if (action.type === 'cash' && ride.cash_received === null) {
      return { kind: 'cash_waiting', amount: action.amount };
    }
  }
  if (ride.refund_due && !isZero(ride.refund_due) && !isWaiting(commands, ride.id, 'refunded')) {
    return { kind: 'refund', amount: ride.refund_due };
  }
  if (ride.status === 'completed') return { kind: 'paid', amount: total };
  if (ride.unpaid_at !== null) return { kind: 'unpaid', amount };
  if (isWaiting(commands, ride.id, 'unpaid')) return { kind: 'unpaid_waiting', amount };
  if (ride.status !== 'awaiting_payment') return { kind: 'unsent', amount };

  const pending = pendingPayment(ride.payments);
  if (!pending) return { kind: 'choosing', amount };
  return { kind: isCard(pending.method) ? 'card' : 'cash', amount };
}
