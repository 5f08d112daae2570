import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Buttons, below the text. */
  children?: ReactNode;
}

/** A tinted note in the flow of a screen: a refusal, a warning, money owed. */
export function Notice({
  tone = 'info',
  icon,
  title,
  message,
  children,
}: NoticeProps): ReactElement {
  const look = TONES[tone];
  return (
    <View className={`gap-3 rounded-control p-3.5 ${look.ground}`}>
      <View
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        className="flex-row gap-2.5"
      >
        <Icon name={icon ?? look.icon} color={look.color} />
        <View className="flex-1 gap-0.5">
          {title ? <Text variant="label">{title}</Text> : null}
          {message ? <Text variant="small">{message}</Text> : null}
        </View>
      </View>
      {children}
    </View>
  );
}
