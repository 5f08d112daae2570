import { formatMoney } from '@dpr/domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { i18n } from '@/i18n';
import type { Command } from '@/lib/queue/format';
import { useIsOffline } from '@/stores/connection';
import { removeCommand, useQueue } from '@/stores/queue';

const nameOf = ({ action, ride }: Command): string =>
  action.type === 'cash'
    ? i18n.t('driver.queue.cash', { amount: formatMoney(action.amount, ride.currency) })
    : i18n.t(`driver.queue.${action.type}`);

/** Commands that the server refused or the phone could not store. They stay until acknowledged. */
export function QueueNotices(): ReactElement {
  const { t } = useTranslation();
  const { commands, unsaved } = useQueue();
  return (
    <>
      {unsaved && (
        <Notice
          tone="danger"
          title={t('driver.queue.unsaved')}
          message={t('driver.queue.unsavedMessage')}
        />
      )}
      {commands.map((command) => {
        if (!command.refusal) return null;
        const why = t('driver.queue.refusedMessage', {
          reference: command.ride.reference,
          reason: command.refusal.message,
        });
        return (
          <Notice
            key={command.order}
            tone="danger"
            title={t('driver.queue.refused', { what: nameOf(command) })}
            message={
              command.action.type === 'cash' ? `${why} ${t('driver.queue.refusedCash')}` : why
            }
          >
            <Button
              variant="plain"
              className="-my-2"
              label={t('driver.queue.understood')}
              onPress={() => removeCommand(command)}
            />
          </Notice>
        );
      })}
    </>
  );
}

/** What the phone still has to send, while it has no signal. */
export function WaitingNotice(): ReactElement | null {
  const { t } = useTranslation();
  const offline = useIsOffline();
  const waiting = useQueue((queue) => queue.commands).filter(({ refusal }) => !refusal);
  if (!offline || waiting.length === 0) return null;
  const what = [...new Set(waiting.map(nameOf))].join(', ');
  return (
    <Notice
      icon="cloud-upload"
      title={t('driver.queue.waiting')}
      message={t('driver.queue.waitingMessage', { what })}
    />
  );
}
