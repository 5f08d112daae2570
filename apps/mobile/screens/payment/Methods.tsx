import { openMethods } from '@dpr/domain/payment-rules';
import { isCard, type PaymentMethod } from '@dpr/domain/wire/payment';
import type { Ride } from '@dpr/domain/wire/ride';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { QueryError } from '@/components/QueryError';
import { Text } from '@/components/Text';
import { errorMessage } from '@/lib/errors';
import { startPayment } from '@/lib/payment/commands';
import { paymentState } from '@/lib/payment/state';
import { useServiceArea } from '@/lib/queries';
import { useSettled } from '@/lib/use-settled';
import { useIsOffline } from '@/stores/connection';
import { OptionRow } from './OptionRow';

export type SheetMethod = Exclude<PaymentMethod, 'cash'>;

const ICONS: Record<PaymentMethod, IconName> = {
  credit: 'card-outline',
  debit: 'wallet-outline',
  cash: 'cash-outline',
  voucher: 'ticket-outline',
};

interface MethodsProps {
  ride: Ride;
  onOpen: (method: SheetMethod) => void;
}

/** The ways to pay that are open now. Draws nothing while a card or a remainder is pending. */
export function Methods({ ride, onOpen }: MethodsProps): ReactElement | null {
  const { t } = useTranslation();
  const offline = useIsOffline();
  const area = useServiceArea();
  const cash = useMutation({ mutationFn: () => startPayment(ride.id, { method: 'cash' }) });

  const state = paymentState(ride);
  const cashChosen = state === 'cash' || state === 'remainder';
  // Once cash is chosen, another method moves up under the finger.
  const shifting = !useSettled(state) && cashChosen;
  const methods = openMethods(ride).filter((method) => !(cashChosen && method === 'cash'));
  if (methods.length === 0) return null;

  // Until the server has said otherwise, only the cards are in doubt.
  const isOffered = (method: PaymentMethod): boolean =>
    area.data?.payment_methods.includes(method) ?? !isCard(method);

  return (
    <View className="gap-2">
      <Text role="heading" aria-level={2} variant="caps" tone="muted">
        {t(cashChosen ? 'payment.methods.change' : 'payment.methods.choose')}
      </Text>
      {cashChosen && <Text variant="small">{t('payment.methods.changeWarning')}</Text>}
      {cash.isError && !cashChosen && <Notice tone="danger" message={errorMessage(cash.error)} />}
      {!area.data && area.isError && !offline && <QueryError query={area} />}
      {[...methods.filter(isOffered), ...methods.filter((method) => !isOffered(method))].map(
        (method) => (
          <OptionRow
            key={method}
            icon={ICONS[method]}
            label={t(`payment.method.${method}`)}
            hint={area.data && !isOffered(method) ? t('payment.methods.unavailable') : undefined}
            disabled={
              offline || shifting || !isOffered(method) || (cash.isPending && method !== 'cash')
            }
            busy={cash.isPending && method === 'cash'}
            onPress={() => (method === 'cash' ? cash.mutate() : onOpen(method))}
          />
        ),
      )}
      {state === 'unpaid' && (
        <Notice
          icon="business"
          title={t(methods.some(isOffered) ? 'payment.desk.title' : 'payment.desk.only')}
          message={t('payment.desk.message', { reference: ride.reference })}
        />
      )}
    </View>
  );
}
