import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, type Color } from '@/theme/colors';
import { shadows } from '@/theme/shadows';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface StatusPillProps {
  label: string;
  dot?: Color;
  busy?: boolean;
}

export function StatusPill({ label, dot = 'accent', busy = false }: StatusPillProps): ReactElement {
  return (
    <View
      className="min-h-10 max-w-full flex-row items-center gap-2 rounded-full bg-white px-4 py-2"
      style={shadows.floating}
    >
      {busy ? (
        <Spinner color="accent" />
      ) : (
        <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: colors[dot] }} />
      )}
      <Text variant="label" tabular className="shrink">
        {label}
      </Text>
    </View>
  );
}
