import { openMethods } from '@dpr/domain/payment-rules';
import { isCard } from '@dpr/domain/wire/payment';
import type { Ride } from '@dpr/domain/wire/ride';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '@/components/MenuButton';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Bill } from '@/components/payment/Bill';
import { errorMessage } from '@/lib/errors';
import { cancelCard, useCardInDoubt } from '@/lib/payment/commands';
import { cardFailure, paymentState, pendingCard } from '@/lib/payment/state';
import { useIsOffline } from '@/stores/connection';
import { CancelCard, CheckoutSheet } from './CheckoutSheet';
import { Methods, type SheetMethod } from './Methods';
import { PaymentStatus } from './PaymentStatus';
import { ReversalNotices } from './ReversalNotices';
import { VoucherSheet } from './VoucherSheet';

const failedCards = (ride: Ride): number =>
  ride.payments.filter(({ method, status }) => isCard(method) && status === 'failed').length;

/** A ride that awaits payment. All but the open sheet is drawn from the ride. */
export function PaymentScreen({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const offline = useIsOffline();
  const [opened, setOpened] = useState<{ method: SheetMethod; failures: number } | null>(null);
  const cancel = useMutation({ mutationFn: () => cancelCard(ride.id) });

  const state = paymentState(ride);
  const card = pendingCard(ride);
  const inDoubt = useCardInDoubt(ride) && !card;
  const failure = cardFailure(ride);
  // A sheet closes when its card fails, or when its method is no longer on offer.
  const isOpen = (method: SheetMethod): boolean =>
    opened?.method === method &&
    opened.failures === failedCards(ride) &&
    (card ? isCard(method) : openMethods(ride).includes(method));

  const checkout = opened && isCard(opened.method) && isOpen(opened.method) ? opened.method : null;

  function open(method: SheetMethod): void {
    cancel.reset();
    setOpened({ method, failures: failedCards(ride) });
  }

  function closeCheckout(): void {
    setOpened(null);
    cancel.mutate();
  }

  return (
    <>
      {/* A new state starts at the top, where it says what has happened. */}
      <Page key={`${state}:${failure}`} title={t('payment.title')} left={<MenuButton />}>
        <PaymentStatus ride={ride} />
        {failure && state === 'unpaid' && (
          <Notice
            tone="danger"
            title={t(`payment.failure.${failure}.title`)}
            message={t(`payment.failure.${failure}.message`)}
          />
        )}
        <ReversalNotices ride={ride} />
        {inDoubt && !checkout && (
          <Notice
            tone="warning"
            title={t('payment.checkout.inDoubt')}
            message={t('payment.checkout.inDoubtMessage')}
          />
        )}
        {offline && !card && !inDoubt && (
          <Notice
            tone="warning"
            icon="cloud-offline"
            message={t(`payment.methods.${state === 'unpaid' ? 'offlineUnpaid' : 'offlineCash'}`)}
          />
        )}
        {card && cancel.isError && (
          <Notice
            tone="danger"
            title={t('payment.checkout.notCancelled')}
            message={errorMessage(cancel.error)}
          />
        )}
        {card && !checkout && <CancelCard busy={cancel.isPending} onPress={cancel.mutate} />}
        {ride.fare && (
          <Bill
            ride={ride}
            fare={ride.fare}
            reading={{ seconds: ride.metered_seconds, distance_m: ride.metered_distance_m }}
          />
        )}
        <Methods ride={ride} onOpen={open} />
      </Page>
      <VoucherSheet ride={ride} visible={isOpen('voucher')} onClose={() => setOpened(null)} />
      {checkout && <CheckoutSheet ride={ride} method={checkout} onCancel={closeCheckout} />}
    </>
  );
}
