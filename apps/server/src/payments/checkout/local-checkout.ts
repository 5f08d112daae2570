import { setTimeout as delay } from 'node:timers/promises';
import { localCheckouts, type Database } from '@dpr/db';
import type { Money } from '@dpr/domain/money';
import type { TestCard } from '@dpr/domain/wire/payment';
import { and, eq, gt, ne } from 'drizzle-orm';
import type { Clock } from '../../common/clock.js';
import {
  CheckoutService,
  isResult,
  type CardAttempt,
  type CheckoutResult,
  type CheckoutStatus,
} from './checkout-service.js';

const DECISION_MS: Record<TestCard, number> = { approved: 1000, declined: 1000, slow: 4000 };
const POLL_MS = 250;

/** Moves no money. The test card decides the answer, and `slow` ignores a cancel. */
export class LocalCheckout extends CheckoutService {
  override readonly offersTestCards = true;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {
    super();
  }

  async createCheckout(
    _rideId: string,
    amount: Money,
    attempt: CardAttempt,
  ): Promise<CheckoutResult> {
    const { id, currency, testCard = 'approved' } = attempt;
    const decided_at = new Date(this.clock.now() + DECISION_MS[testCard]);
    await this.database.use((db) =>
      db
        .insert(localCheckouts)
        .values({ attempt_id: id, amount, currency, test_card: testCard, decided_at })
        .onConflictDoNothing(),
    );
    for (;;) {
      const answer = await this.status(id);
      if (isResult(answer)) return answer;
      await delay(POLL_MS, undefined, { ref: false });
    }
  }

  async status(attemptId: string): Promise<CheckoutStatus> {
    const [row] = await this.database.use((db) =>
      db.select().from(localCheckouts).where(eq(localCheckouts.attempt_id, attemptId)),
    );
    if (!row) return { status: 'unknown' };
    const providerRef = `local-${attemptId}`;
    if (row.cancelled) return { status: 'cancelled', providerRef };
    if (row.decided_at.getTime() > this.clock.now()) return { status: 'pending' };
    if (row.test_card === 'declined') return { status: 'failed', providerRef };
    return { status: 'approved', providerRef, amount: row.amount, currency: row.currency };
  }

  async cancel(attemptId: string): Promise<void> {
    const { attempt_id, decided_at, test_card } = localCheckouts;
    await this.database.use((db) =>
      db
        .update(localCheckouts)
        .set({ cancelled: true })
        .where(
          and(
            eq(attempt_id, attemptId),
            gt(decided_at, new Date(this.clock.now())),
            ne(test_card, 'slow'),
          ),
        ),
    );
  }

  async reverse(attemptId: string): Promise<void> {
    await this.database.use((db) =>
      db
        .update(localCheckouts)
        .set({ reversed: true })
        .where(eq(localCheckouts.attempt_id, attemptId)),
    );
  }
}
