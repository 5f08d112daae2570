import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { onKeys } from './on-keys';
import { Text } from './Text';

interface ToggleProps {
  label: string;
  /** A fuller accessible name, where several toggles share a label. */
  name?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A small switch whose label is part of its target. */
export function Toggle({ label, name = label, value, onChange }: ToggleProps): ReactElement {
  const toggle = (): void => onChange(!value);
  return (
    <Pressable
      role="switch"
      aria-label={name}
      aria-checked={value}
      onPress={toggle}
      className="min-h-11 max-w-full flex-row items-center gap-2 active:opacity-60"
      {...onKeys({ ' ': toggle })}
    >
      <View
        className={`w-9 rounded-full p-0.5 ${value ? 'items-end bg-primary' : 'items-start bg-idle'}`}
      >
        <View className="h-[18px] w-[18px] rounded-full bg-white" />
      </View>
      <Text variant="small" tone={value ? 'ink' : 'muted'} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
