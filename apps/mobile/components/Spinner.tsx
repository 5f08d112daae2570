import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors, type Color } from '@/theme/colors';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: Color;
}

export function Spinner({ size = 'small', color = 'primary' }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} size={size} color={colors[color]} />;
}
