import { formatMoney } from '@dpr/domain/money';
import type { Ride } from '@dpr/domain/wire/ride';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isWaiting } from '@/lib/queue/format';
import { enqueue } from '@/lib/queue/sender';
import { useQueue } from '@/stores/queue';
import { owesRefund, useRefunds } from '@/stores/refunds';
import { useSession } from '@/stores/session';
import { Button } from '../Button';
import { Notice } from '../Notice';

/** Every refund still owed to or by the user. Draws nothing when there is none. */
export function RefundNotices(): ReactElement {
  const rides = useRefunds((refunds) => refunds.rides);
  return (
    <>
      {rides.map((ride) => (
        <RefundNotice key={ride.id} ride={ride} />
      ))}
    </>
  );
}

export function RefundNotice({ ride }: { ride: Ride }): ReactElement | null {
  const { t } = useTranslation();
  const role = useSession(({ profile }) => profile?.role);
  const handedBack = useQueue(({ commands }) => isWaiting(commands, ride.id, 'refunded'));
  if (!role || !owesRefund(ride) || handedBack) return null;

  const other = role === 'driver' ? ride.passenger : ride.driver;
  const amount = formatMoney(ride.refund_due, ride.currency);
  return (
    <Notice
      tone="warning"
      icon="cash"
      title={t(`payment.refund.${role}Title`, { amount })}
      message={t(`payment.refund.${role}Message`, {
        name: other?.name ?? '',
        reference: ride.reference,
      })}
    >
      {role === 'driver' && (
        <Button
          variant="outline"
          label={t('payment.refund.handedBack')}
          onPress={() => enqueue(ride, { type: 'refunded' })}
        />
      )}
    </Notice>
  );
}
