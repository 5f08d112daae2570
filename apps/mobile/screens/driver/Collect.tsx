import { formatMoney, isZero } from '@dpr/domain/money';
import { amountPaid, confirmedPayments } from '@dpr/domain/payment-rules';
import type { Ride } from '@dpr/domain/wire/ride';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, GuardedButton } from '@/components/Button';
import { QuestionDialog } from '@/components/Dialog';
import { MenuButton } from '@/components/MenuButton';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Bill } from '@/components/payment/Bill';
import { MoneyHero, type HeroLook } from '@/components/payment/MoneyHero';
import { i18n } from '@/i18n';
import {
  collectState,
  figuresOf,
  type CollectKind,
  type CollectState,
} from '@/lib/driver/progress';
import { enqueue } from '@/lib/queue/sender';
import { useIsOffline } from '@/stores/connection';
import { useQueue } from '@/stores/queue';
import { continueToRating } from '@/stores/ride';
import type { RideProps } from '../passenger/RideParts';
import { QueueNotices } from './QueueNotices';

const LOOKS: Record<CollectKind, HeroLook> = {
  unsent: { icon: 'flag-outline' },
  choosing: { icon: 'time-outline' },
  cash: { icon: 'cash-outline' },
  card: { icon: 'card-outline', tone: 'warning' },
  cash_waiting: { icon: 'cloud-upload-outline' },
  unpaid_waiting: { icon: 'cloud-upload-outline' },
  unpaid: { icon: 'alert-circle', tone: 'danger' },
  refund: { icon: 'arrow-undo', tone: 'warning' },
  paid: { icon: 'checkmark-circle', tone: 'success' },
};

const OPEN_KINDS: readonly CollectKind[] = ['unsent', 'choosing', 'cash', 'card'];

export function Collect({ ride }: RideProps): ReactElement {
  const { t } = useTranslation();
  const offline = useIsOffline();
  const commands = useQueue((queue) => queue.commands);
  const state = collectState(ride, commands);
  const { kind } = state;
  const { fare, ...reading } = figuresOf(ride, commands);

  return (
    <Page
      title={t('driver.collect.title')}
      left={<MenuButton />}
      footer={
        OPEN_KINDS.includes(kind) ? (
          <TakeCash ride={ride} state={state} />
        ) : kind === 'refund' ? (
          <Button
            label={t('payment.refund.handedBack')}
            onPress={() => enqueue(ride, { type: 'refunded' })}
          />
        ) : (
          <Button label={t('payment.continue')} onPress={() => continueToRating(ride.id)} />
        )
      }
    >
      <MoneyHero
        {...LOOKS[kind]}
        title={titleOf(ride, kind)}
        amount={formatMoney(state.amount, ride.currency)}
        message={messageOf(ride, kind, offline)}
      />
      {offline && kind !== 'unsent' && OPEN_KINDS.includes(kind) && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title={t('driver.collect.blind')}
          message={t('driver.collect.blindMessage')}
        />
      )}
      <QueueNotices />
      <Bill ride={ride} fare={fare} reading={reading} />
    </Page>
  );
}

function titleOf(ride: Ride, kind: CollectKind): string {
  // The figure below is the whole fare, so a method is named only if it paid all of that.
  const [first, second] = confirmedPayments(ride.payments);
  return kind === 'paid' && first && !second
    ? i18n.t(`payment.paidBy.${first.at_desk ? 'desk' : first.method}`)
    : i18n.t(`driver.collect.${kind}.title`);
}

function messageOf(ride: Ride, kind: CollectKind, offline: boolean): string {
  const paid = amountPaid(ride.payments);
  if (kind === 'unsent' && offline) return i18n.t('driver.collect.unsentOffline');
  if (kind === 'paid' && ride.cash_received !== null) return i18n.t('driver.collect.paidInCash');
  if (kind === 'cash' && !isZero(paid)) {
    return i18n.t('driver.collect.remainder', { covered: formatMoney(paid, ride.currency) });
  }
  return i18n.t(`driver.collect.${kind}.message`);
}

function TakeCash({ ride, state }: RideProps & { state: CollectState }): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const amount = formatMoney(state.amount, ride.currency);

  function report(action: Parameters<typeof enqueue>[1]): void {
    // After a refused report, the outcome of this one has yet to be read.
    continueToRating(null);
    enqueue(ride, action);
  }

  return (
    <>
      <GuardedButton
        variant={state.kind === 'card' ? 'outline' : 'primary'}
        label={t('driver.collect.cashReceived', { amount })}
        onPress={() => report({ type: 'cash', amount: state.amount })}
      />
      <GuardedButton
        variant="plain-danger"
        label={t('driver.collect.left')}
        onPress={() => setAsking(true)}
      />
      <QuestionDialog
        destructive
        visible={asking}
        title={t('driver.collect.leftTitle')}
        message={t('driver.collect.leftMessage', { name: ride.passenger.name, amount })}
        confirmLabel={t('driver.collect.leftConfirm')}
        onConfirm={() => report({ type: 'unpaid' })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
