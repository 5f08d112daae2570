import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

export function Logo({ size }: { size: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Image
      accessibilityLabel={t('common.appName')}
      source={require('../assets/logo.png')}
      style={{ width: size, height: size }}
    />
  );
}
