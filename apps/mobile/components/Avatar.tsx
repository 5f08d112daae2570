import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

const initialsOf = (name: string): string =>
  name
    .split(/\s+/)
    .slice(0, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();

export function Avatar({ name, size = 48 }: { name: string; size?: number }): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-primary"
      style={{ width: size, height: size }}
    >
      <Text variant={size >= 80 ? 'title' : 'action'} tone="white" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
