import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export interface Figure {
  label: string;
  value: string;
  testID?: string;
}

/** A row of captioned figures, such as distance, time and fare. It wraps before it truncates. */
export function Figures({ items }: { items: Figure[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
      {items.map(({ label, value, testID }) => (
        <View key={label} className="gap-0.5">
          <Text variant="caps" tone="muted">
            {label}
          </Text>
          <Text variant="action" tabular testID={testID}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
