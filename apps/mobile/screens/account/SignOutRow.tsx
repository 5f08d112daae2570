import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QuestionDialog } from '@/components/Dialog';
import { ListRow } from '@/components/ListRow';
import { signOut } from '@/lib/account';
import { useQueue } from '@/stores/queue';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const unsent = useQueue(({ commands }) => commands.some(({ refusal }) => !refusal));
  const leave = useMutation({ mutationFn: signOut });
  return (
    <>
      <ListRow
        icon="log-out-outline"
        label={t('account.signOut')}
        onPress={() => setAsking(true)}
      />
      <QuestionDialog
        visible={asking}
        title={t('account.signOutTitle')}
        message={t(unsent ? 'account.signOutUnsent' : 'account.signOutMessage')}
        confirmLabel={t('account.signOut')}
        busy={leave.isPending}
        onConfirm={leave.mutate}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
