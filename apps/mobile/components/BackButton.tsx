import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { useBack } from '@/lib/use-back';

interface BackButtonProps {
  variant?: 'floating';
  onBack: () => void;
}

/** While it is shown, the device's own way back does the same. */
export function BackButton({ variant, onBack }: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  useBack(onBack);
  return (
    <IconButton icon="chevron-back" variant={variant} label={t('common.back')} onPress={onBack} />
  );
}
