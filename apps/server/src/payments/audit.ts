import type { Connection } from '@dpr/db';
import { sql } from 'drizzle-orm';

const SILENT_METER_MS = 30 * 60_000;

export type FindingKind = 'books' | 'reversal' | 'refund' | 'unpaid' | 'silent';

export interface Finding {
  kind: FindingKind;
  ride_id: string;
  number: number;
  currency: string;
  amount: string | null;
  detail: string | null;
}

/** Every ride that needs the operator, read from the tables alone and in one statement. */
export async function auditPayments(db: Connection, now: Date): Promise<Finding[]> {
  const quietSince = new Date(now.getTime() - SILENT_METER_MS);
  const { rows } = await db.execute<Finding & Record<string, unknown>>(sql`
    with taken as (
      select ride_id,
        coalesce(sum(amount) filter (where status = 'confirmed'), 0) as paid,
        coalesce(sum(amount) filter (where status = 'confirmed' and method = 'cash' and not at_desk), 0) as by_driver,
        sum(amount) filter (where reversal_owed) as to_reverse,
        bool_or(status = 'pending') as pending,
        bool_or(voucher_id is not null
          and ride_id is distinct from (select used_by_ride from vouchers where id = voucher_id)) as voucher_astray
      from payments group by ride_id
    ), accounts as (
      select rides.*, coalesce(paid, 0) as paid, coalesce(by_driver, 0) as by_driver, to_reverse, pending,
        voucher_astray, confirmations.ride_id is not null as told
      from rides
      left join taken on taken.ride_id = rides.id
      left join messages confirmations on confirmations.ride_id = rides.id and type = 'payment.confirmed'
    )
    select kind, id as ride_id, number, tariff->>'currency' as currency, amount, detail
    from accounts, lateral (values
      ('books', null, 'its confirmed payments are ' || paid || ', and its fare is ' || coalesce(final_fare, 0),
        case status when 'completed' then paid <> final_fare when 'awaiting_payment' then paid >= final_fare else paid > 0 end),
      ('books', null, 'the cash that its driver took is not all accounted for',
        coalesce(cash_received, 0) <> by_driver + refund_due + refunded),
      ('books', null, 'it has a pending payment, but is ' || status, pending and status <> 'awaiting_payment'),
      ('books', null, 'its voucher is not marked as used by it', voucher_astray),
      ('books', null, 'it is ' || status || case when told then ' with' else ' without' end || ' a confirmation message',
        told <> (status = 'completed')),
      ('reversal', to_reverse, null, to_reverse is not null),
      ('refund', refund_due, null, refund_due > 0),
      ('unpaid', final_fare - paid, case when unpaid_at is null then 'the driver has not reported it' end,
        status = 'awaiting_payment' and (unpaid_at is not null or meter_heard_at <= ${quietSince})),
      ('silent', null, null, status = 'in_progress' and meter_heard_at <= ${quietSince})
    ) as finding (kind, amount, detail, applies)
    where applies
    order by number`);
  return rows;
}
