import { Database, violates, voucherRefusals, vouchers } from '@dpr/db';
import { isZero, lesserOf, type Money } from '@dpr/domain/money';
import { appliedVoucher } from '@dpr/domain/payment-rules';
import type { Ride } from '@dpr/domain/wire/ride';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { Caller } from '../common/endpoint.js';
import { rateLimited } from '../common/rate-limit.js';
import { Refusal } from '../common/refusal.js';
import type { RideChange } from '../rides/ride-change.js';
import { RideStore } from '../rides/ride-store.js';
import { dueOn, failPending, requireOpen, settle } from './settlement.js';

type VoucherRow = typeof vouchers.$inferSelect;

const MAX_WRONG_CODES = 10;
const WRONG_CODE_WINDOW_MS = 10 * 60_000;

@Injectable()
export class VouchersService {
  constructor(
    private readonly database: Database,
    private readonly store: RideStore,
  ) {}

  async issue(voucher: { code: string; amount: Money; expires_at: Date }): Promise<void> {
    try {
      await this.database.use((db) => db.insert(vouchers).values(voucher));
    } catch (error) {
      if (!violates(error, 'vouchers_code')) throw error;
      throw new Refusal('id_taken', `A voucher with the code ${voucher.code} already exists.`);
    }
  }

  async redeem(passenger: Caller, rideId: string, code: string): Promise<Ride> {
    // A wrong code is counted in this transaction, so it is thrown only after the commit.
    let refusal: Refusal | undefined;
    const ride = await this.store.change(rideId, passenger, async (change) => {
      const { db, ride, now } = change;
      // Of two rides racing for a code, the second waits here and then finds it used.
      const [voucher] = await db
        .select()
        .from(vouchers)
        .where(eq(vouchers.code_key, code))
        .for('update');
      if (voucher && voucher.id === appliedVoucher(ride.payments)?.voucher_id) return;
      requireOpen(change, 'voucher');
      await requireTriesLeft(change);

      const checked = checkVoucher(voucher, now);
      if (!(checked instanceof Refusal)) return spend(change, checked);
      await db.insert(voucherRefusals).values({
        ride_id: rideId,
        passenger_id: passenger.id,
        reason: checked.code,
        created_at: now,
      });
      change.afterCommit(() => (refusal = checked));
    });
    if (refusal) throw refusal;
    return ride;
  }
}

function checkVoucher(voucher: VoucherRow | undefined, now: Date): VoucherRow | Refusal {
  if (!voucher)
    return new Refusal('voucher_unknown', 'No voucher has this code. Check it and try again.');
  if (voucher.used_by_ride)
    return new Refusal('voucher_used', 'This voucher has already been used.');
  if (voucher.expires_at <= now) return new Refusal('voucher_expired', 'This voucher has expired.');
  return voucher;
}

async function requireTriesLeft({ db, ride, now }: RideChange): Promise<void> {
  const windowStart = new Date(now.getTime() - WRONG_CODE_WINDOW_MS);
  const [oldestThatCounts] = await db
    .select({ at: voucherRefusals.created_at })
    .from(voucherRefusals)
    .where(
      and(
        eq(voucherRefusals.passenger_id, ride.passenger_id),
        gt(voucherRefusals.created_at, windowStart),
      ),
    )
    .orderBy(desc(voucherRefusals.created_at))
    .offset(MAX_WRONG_CODES - 1)
    .limit(1);
  if (oldestThatCounts)
    throw rateLimited('wrong codes', oldestThatCounts.at.getTime() - windowStart.getTime());
}

async function spend(change: RideChange, voucher: VoucherRow): Promise<void> {
  const { db, ride } = change;
  await db.update(vouchers).set({ used_by_ride: ride.id }).where(eq(vouchers.id, voucher.id));
  failPending(change, 'replaced');
  const amount = lesserOf(voucher.amount, dueOn(ride));
  settle(change, change.addPayment({ method: 'voucher', amount, voucher_id: voucher.id }));
  const remainder = dueOn(ride);
  if (!isZero(remainder) && !ride.unpaid_at)
    change.addPayment({ method: 'cash', amount: remainder });
}
