import { Database, rides } from '@dpr/db';
import { formatMoney, NO_MONEY, type Money } from '@dpr/domain/money';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import { Refusal } from '../common/refusal.js';
import { MeterService } from '../meter/meter.service.js';
import { auditPayments, type Finding, type FindingKind } from '../payments/audit.js';
import { CashService } from '../payments/cash.service.js';
import { referenceOf } from '../rides/ride-record.js';

const FINDING_TEXT: Record<FindingKind, string> = {
  books: 'books do not add up',
  reversal: 'card reversal owed',
  refund: 'refund owed',
  unpaid: 'unpaid',
  silent: 'meter silent for 30 minutes',
};

const describe = (finding: Finding): string =>
  [
    finding.ride_id,
    referenceOf(finding),
    FINDING_TEXT[finding.kind],
    finding.amount && formatMoney(finding.amount, finding.currency),
    finding.detail,
  ]
    .filter(Boolean)
    .join('  ');

/** The operator's commands about money. `ride` is an id or a reference. */
@Injectable()
export class DeskService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly cash: CashService,
    private readonly meter: MeterService,
  ) {}

  async check(): Promise<string> {
    const findings = await this.database.use((db) => auditPayments(db, new Date(this.clock.now())));
    const report = findings.map(describe).join('\n') || 'The books add up, and nothing is owed.';
    if (findings.some(({ kind }) => kind === 'books' || kind === 'reversal'))
      throw new Refusal('wrong_state', report);
    return report;
  }

  async settle(ride: string, fare: Money | undefined, reason = ''): Promise<string> {
    const settled = await this.cash.settleAtDesk(
      await this.idOf(ride),
      fare === undefined ? undefined : { fare, reason },
    );
    const taken = settled.payments.find((payment) => payment.at_desk)?.amount ?? NO_MONEY;
    return `Ride ${settled.reference} is paid. Cash at the desk: ${formatMoney(taken, settled.currency)}.`;
  }

  async refund(ride: string): Promise<string> {
    const { reference, refunded, currency } = await this.cash.recordRefund(
      'server',
      await this.idOf(ride),
    );
    return `${formatMoney(refunded ?? NO_MONEY, currency)} handed back for ride ${reference}.`;
  }

  async endRide(ride: string): Promise<string> {
    const { reference, final_fare, currency } = await this.meter.endAtLastEntry(
      await this.idOf(ride),
    );
    return `Ride ${reference} has ended. Fare: ${formatMoney(final_fare ?? NO_MONEY, currency)}.`;
  }

  private async idOf(ride: string): Promise<string> {
    if (!ride.startsWith('r')) return ride;
    const number = Number(ride.replace(/\D/g, ''));
    const [found] = await this.database.use((db) =>
      db.select({ id: rides.id }).from(rides).where(eq(rides.number, number)),
    );
    if (!found) throw new Refusal('not_found', 'There is no such ride.');
    return found.id;
  }
}
