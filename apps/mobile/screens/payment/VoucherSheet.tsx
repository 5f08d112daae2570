import { voucherUseSchema } from '@dpr/domain/wire/payment';
import type { Ride } from '@dpr/domain/wire/ride';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { FormField } from '@/components/FormField';
import { Text } from '@/components/Text';
import { errorMessage } from '@/lib/errors';
import { applyVoucher } from '@/lib/payment/commands';
import { formatDue } from './PaymentStatus';

interface VoucherSheetProps {
  ride: Ride;
  visible: boolean;
  onClose: () => void;
}

/** Stays mounted while closed, so that a half-typed code is still there on return. */
export function VoucherSheet({ ride, visible, onClose }: VoucherSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(voucherUseSchema),
    defaultValues: { code: '' },
  });
  const submit = handleSubmit(({ code }) =>
    applyVoucher(ride.id, code).catch((error: unknown) =>
      setError('code', { message: errorMessage(error) }),
    ),
  );
  const rest = t(ride.unpaid_at ? 'payment.voucher.restLater' : 'payment.voucher.restInCash');

  return (
    <Dialog visible={visible} title={t('payment.method.voucher')} onClose={onClose}>
      <Text variant="small" tone="muted">
        {`${t('payment.voucher.terms', { amount: formatDue(ride) })} ${rest}`}
      </Text>
      <FormField
        control={control}
        name="code"
        label={t('payment.voucher.code')}
        icon="ticket-outline"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      <Button label={t('payment.voucher.apply')} busy={formState.isSubmitting} onPress={submit} />
    </Dialog>
  );
}
