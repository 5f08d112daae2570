import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ListRowProps {
  icon: IconName;
  label: string;
  /** A quieter second line. */
  detail?: string;
  onPress: () => void;
  selected?: boolean;
  destructive?: boolean;
  testID?: string;
}

export function ListRow({
  icon,
  label,
  detail,
  onPress,
  selected = false,
  destructive = false,
  testID,
}: ListRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      testID={testID}
      aria-label={detail ? `${label}, ${detail}` : label}
      onPress={() => onPress()}
      className={`min-h-[52px] flex-row items-center gap-3.5 rounded-control px-3 py-2 active:bg-line web:hover:bg-surface ${selected ? 'bg-surface' : ''}`}
    >
      <Icon name={icon} size={22} color={destructive ? 'error' : 'accent'} />
      <View className="flex-1">
        <Text variant="strong" tone={destructive ? 'error' : 'ink'} numberOfLines={2}>
          {label}
        </Text>
        {detail ? (
          <Text variant="small" tone="muted" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
