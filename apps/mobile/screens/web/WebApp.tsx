import type { Profile } from '@dpr/domain/wire/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { signOut } from '@/lib/account';
import { WebFlow } from './WebFlow';

export function WebApp({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View
        role="banner"
        className="z-20 min-h-16 flex-row items-center gap-3 border-b border-line bg-white pl-5 pr-1"
      >
        <Logo size={32} />
        <Text aria-hidden variant="heading" tone="primary">
          {t('common.appName')}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={1} className="flex-1 text-right">
          {profile.name}
        </Text>
        <Button variant="plain" label={t('account.signOut')} onPress={signOut} />
      </View>
      <View role="main" className="flex-1">
        {profile.role === 'passenger' ? (
          <WebFlow />
        ) : (
          <EmptyState
            icon="phone-portrait-outline"
            title={t('web.driverTitle')}
            message={t('web.driverMessage')}
          />
        )}
      </View>
    </>
  );
}
