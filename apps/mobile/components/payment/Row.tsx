import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';

interface RowProps {
  label: string;
  /** Follows the label, such as the distance that a line charges for. */
  detail?: string;
  value: string;
  strong?: boolean;
}

/** One line of a bill. A long label wraps, and the figure stays whole. */
export function Row({ label, detail, value, strong = false }: RowProps): ReactElement {
  return (
    <View accessible className="flex-row items-baseline justify-between gap-3">
      <Text
        variant={strong ? 'action' : 'small'}
        tone={strong ? 'ink' : 'muted'}
        className="flex-1"
      >
        {detail ? `${label} · ${detail}` : label}
      </Text>
      <Text variant={strong ? 'action' : 'label'} tabular className="max-w-[64%] text-right">
        {value}
      </Text>
    </View>
  );
}
