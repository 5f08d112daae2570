import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { onKeys } from '@/components/on-keys';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';

interface OptionRowProps {
  icon: IconName;
  label: string;
  hint?: string;
  onPress: () => void;
  /** Makes it a radio button. */
  checked?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

export function OptionRow(props: OptionRowProps): ReactElement {
  const { icon, label, hint, onPress, checked, disabled = false, busy = false } = props;
  const isRadio = checked !== undefined;
  const radio = checked ? 'radio-button-on' : 'radio-button-off';
  return (
    <Pressable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={checked}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`min-h-field flex-row items-center gap-3 rounded-control border px-3 py-2 active:bg-line ${checked ? 'border-primary bg-surface' : 'border-line bg-white'}`}
      {...(isRadio && onKeys({ ' ': onPress }))}
    >
      <View className="h-10 w-10 items-center justify-center rounded-xl bg-surface">
        <Icon name={icon} size={22} color={disabled ? 'idle' : 'primary'} />
      </View>
      <View className="flex-1">
        <Text variant="strong" tone={disabled ? 'muted' : 'ink'}>
          {label}
        </Text>
        {hint ? (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {busy ? (
        <Spinner />
      ) : (
        !disabled && (
          <Icon name={isRadio ? radio : 'chevron-forward'} color={checked ? 'primary' : 'muted'} />
        )
      )}
    </Pressable>
  );
}
