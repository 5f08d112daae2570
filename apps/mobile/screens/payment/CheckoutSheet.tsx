import { TEST_CARDS, type TestCard } from '@dpr/domain/wire/payment';
import type { Ride } from '@dpr/domain/wire/ride';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, GuardedButton } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import type { IconName } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { errorMessage, hasCode } from '@/lib/errors';
import { startPayment } from '@/lib/payment/commands';
import { pendingCard } from '@/lib/payment/state';
import { useServiceArea } from '@/lib/queries';
import { OptionRow } from './OptionRow';
import { formatDue, PaymentStatus } from './PaymentStatus';

const ICONS: Record<TestCard, IconName> = {
  approved: 'checkmark-circle-outline',
  declined: 'close-circle-outline',
  slow: 'hourglass-outline',
};

interface CheckoutSheetProps {
  ride: Ride;
  method: 'credit' | 'debit';
  /** Closes the sheet and cancels its attempt. */
  onCancel: () => void;
}

export function CheckoutSheet({ ride, method, onCancel }: CheckoutSheetProps): ReactElement {
  const { t } = useTranslation();
  const isTest = useServiceArea().data?.test_cards ?? false;
  const [testCard, setTestCard] = useState<TestCard>('approved');
  const pay = useMutation({
    mutationFn: () => startPayment(ride.id, { method, test_card: isTest ? testCard : undefined }),
  });

  return (
    <Dialog visible title={t(`payment.method.${method}`)} onClose={onCancel}>
      {pendingCard(ride) ? (
        <>
          <PaymentStatus ride={ride} />
          <CancelCard onPress={onCancel} />
        </>
      ) : (
        <>
          {isTest && (
            <>
              <Notice
                icon="flask"
                title={t('payment.checkout.testTitle')}
                message={t('payment.checkout.testMessage')}
              />
              <View
                role="radiogroup"
                aria-label={t('payment.checkout.testCards')}
                className="gap-2"
              >
                {TEST_CARDS.map((card) => (
                  <OptionRow
                    key={card}
                    icon={ICONS[card]}
                    label={t(`payment.checkout.${card}`)}
                    hint={t(`payment.checkout.${card}Hint`)}
                    checked={card === testCard}
                    onPress={() => setTestCard(card)}
                  />
                ))}
              </View>
            </>
          )}
          {hasCode(pay.error, 'no_answer') ? (
            <Notice
              tone="warning"
              title={t('payment.checkout.unknown')}
              message={t('payment.checkout.unknownMessage')}
            />
          ) : (
            pay.isError && <Notice tone="danger" message={errorMessage(pay.error)} />
          )}
          <GuardedButton
            label={t('payment.checkout.pay', { amount: formatDue(ride) })}
            busy={pay.isPending}
            onPress={pay.mutate}
          />
        </>
      )}
    </Dialog>
  );
}

/** The hint lies where Pay was, so that a double tap on Pay cancels nothing. */
export function CancelCard(props: { onPress: () => void; busy?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Button variant="outline" label={t('payment.checkout.cancel')} {...props} />
      <View className="min-h-14 justify-center">
        <Text variant="small" tone="muted" className="text-center">
          {t('payment.checkout.cancelHint')}
        </Text>
      </View>
    </View>
  );
}
