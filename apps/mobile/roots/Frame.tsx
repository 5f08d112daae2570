import type { Profile } from '@dpr/domain/wire/account';
import { QueryClientProvider } from '@tanstack/react-query';
import { Fragment, useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { ErrorState, LoadingState } from '@/components/States';
import { Text } from '@/components/Text';
import { queryClient } from '@/lib/query-client';
import { useIsOffline } from '@/stores/connection';
import { keepDraft } from '@/stores/draft';
import { useSession } from '@/stores/session';
import { Banners } from './Banners';

interface FrameProps {
  /** Sign in and Sign up. */
  entrance: ReactElement;
  /** What a signed-in user sees. */
  app: (profile: Profile) => ReactElement;
  /** Recovers from a screen that failed to load or draw. By default it is drawn again. */
  onRecover?: () => void;
}

/** What surrounds every screen of every build. */
export function Frame({ entrance, app, onRecover }: FrameProps): ReactElement {
  const { t } = useTranslation();
  const { status, profile } = useSession();
  const offline = useIsOffline();
  useEffect(keepDraft, []);

  return (
    <QueryClientProvider client={queryClient}>
      <SafeAreaProvider>
        <KeyboardAvoidingView behavior="padding" className="flex-1 overflow-hidden bg-white">
          {profile && offline && <ConnectionBar />}
          {/* Measures the insets again, since the bar may have taken the top one. */}
          <SafeAreaProvider>
            <ErrorBoundary
              onReset={onRecover}
              fallbackRender={({ resetErrorBoundary }) => (
                <ErrorState message={t('common.crashed')} onRetry={resetErrorBoundary} />
              )}
            >
              {status === 'loading' ? (
                <LoadingState />
              ) : profile ? (
                <Fragment key={profile.id}>{app(profile)}</Fragment>
              ) : (
                entrance
              )}
            </ErrorBoundary>
            <Banners />
          </SafeAreaProvider>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </QueryClientProvider>
  );
}

function ConnectionBar(): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View role="alert" aria-live="polite" className="bg-star-soft" style={{ paddingTop: top }}>
      <View className="flex-row flex-wrap items-center justify-center gap-x-2 px-4 py-2">
        <Icon name="cloud-offline-outline" size={18} />
        <Text variant="label">{t('common.noConnection')}</Text>
        <Text variant="small">{t('common.reconnecting')}</Text>
      </View>
    </View>
  );
}
