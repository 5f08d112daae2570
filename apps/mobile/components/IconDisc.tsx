import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'info', size = 88 }: IconDiscProps): ReactElement {
  return (
    <View
      className={`items-center justify-center rounded-full ${TONES[tone].ground}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size / 2} color={TONES[tone].color} />
    </View>
  );
}
