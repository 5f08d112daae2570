import { useId, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '@/theme/colors';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface FieldProps extends TextInputProps {
  label: string;
  icon?: IconName;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  icon,
  hint,
  error,
  secureTextEntry = false,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const { t } = useTranslation();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const border = error ? 'border-error' : focused ? 'border-primary' : 'border-line';
  const note = error ?? hint;

  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <View
        className={`min-h-field flex-row items-center gap-3 rounded-control border bg-surface pl-4 pr-2 ${border}`}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          aria-describedby={note ? noteId : undefined}
          placeholderTextColor={colors.muted}
          secureTextEntry={secureTextEntry && !revealed}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 self-stretch text-[16px] text-ink web:outline-none ${input.multiline ? 'min-h-28 py-4' : ''}`}
          {...input}
        />
        {secureTextEntry && (
          <IconButton
            variant="bare"
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {note ? (
        <Text
          id={noteId}
          role={error ? 'alert' : undefined}
          variant="small"
          tone={error ? 'error' : 'muted'}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}
