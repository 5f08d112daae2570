import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shadows } from '@/theme/shadows';
import { IconButton } from './IconButton';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BannerProps {
  tone?: Tone;
  title: string;
  body: string;
  onClose: () => void;
}

/** A message that floats over the screen, as a notification would. */
export function Banner({ tone = 'info', title, body, onClose }: BannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      testID="banner"
      className="w-full max-w-page flex-row items-start gap-3 rounded-card border border-line bg-white pl-3"
      style={shadows.floating}
    >
      <View className="pt-3">
        <IconDisc icon={TONES[tone].icon} tone={tone} size={40} />
      </View>
      <View role="alert" aria-live="polite" className="flex-1 py-3">
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="muted">
          {body}
        </Text>
      </View>
      <IconButton variant="bare" icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}
