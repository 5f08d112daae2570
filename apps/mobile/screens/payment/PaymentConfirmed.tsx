import { formatMoney } from '@dpr/domain/money';
import { amountPaid } from '@dpr/domain/payment-rules';
import type { Ride } from '@dpr/domain/wire/ride';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { MoneyHero } from '@/components/payment/MoneyHero';
import { Receipt } from '@/components/payment/Receipt';
import { RefundNotice } from '@/components/payment/RefundNotices';
import { continueToRating } from '@/stores/ride';
import { ReversalNotices } from './ReversalNotices';

/** Shown for a completed ride and for nothing else, until the passenger taps Continue. */
export function PaymentConfirmed({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const amount = formatMoney(amountPaid(ride.payments), ride.currency);
  const announcement = t('payment.confirmed.announcement', { amount });
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <Page
      footer={<Button label={t('payment.continue')} onPress={() => continueToRating(ride.id)} />}
    >
      {/* Leaves room for the banner that arrives with it. */}
      <View className="pt-24 short:pt-6">
        <MoneyHero
          urgent
          icon="checkmark-circle"
          tone="success"
          title={t('payment.confirmed.title')}
          amount={amount}
          message={t('payment.confirmed.message')}
        />
      </View>
      <RefundNotice ride={ride} />
      <ReversalNotices ride={ride} />
      <Receipt ride={ride} />
    </Page>
  );
}
