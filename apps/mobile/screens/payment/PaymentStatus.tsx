import { formatMoney, NO_MONEY } from '@dpr/domain/money';
import { amountPaid } from '@dpr/domain/payment-rules';
import type { Ride } from '@dpr/domain/wire/ride';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MoneyHero, type HeroLook } from '@/components/payment/MoneyHero';
import { cardFailure, paymentState, type PaymentState } from '@/lib/payment/state';

const LOOKS: Record<PaymentState, HeroLook> = {
  choosing: {},
  cash: { icon: 'cash-outline' },
  remainder: { icon: 'cash-outline' },
  card: { icon: 'busy' },
  checking: { icon: 'busy' },
  unpaid: { icon: 'alert-circle', tone: 'danger' },
};

export const formatDue = (ride: Ride): string =>
  formatMoney(ride.amount_due ?? NO_MONEY, ride.currency);

export function PaymentStatus({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const state = paymentState(ride);
  const failure = cardFailure(ride);
  if (failure && state === 'choosing') {
    return (
      <MoneyHero
        urgent
        icon="close-circle"
        tone={failure === 'cancelled' ? 'info' : 'danger'}
        title={t(`payment.failure.${failure}.title`)}
        amount={formatDue(ride)}
        message={t(`payment.failure.${failure}.message`)}
      />
    );
  }
  return (
    <MoneyHero
      {...LOOKS[state]}
      title={t(`payment.state.${state}.title`)}
      amount={formatDue(ride)}
      message={t(`payment.state.${state}.message`, {
        driver: ride.driver?.name ?? '',
        covered: formatMoney(amountPaid(ride.payments), ride.currency),
      })}
    />
  );
}
