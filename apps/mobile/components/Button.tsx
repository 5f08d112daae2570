import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useSettled } from '@/lib/use-settled';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text, type TextTone } from './Text';

const VARIANTS = {
  primary: { box: 'min-h-14 bg-primary', off: 'min-h-14 bg-line', tone: 'white' },
  danger: { box: 'min-h-14 bg-error', off: 'min-h-14 bg-line', tone: 'white' },
  outline: {
    box: 'min-h-14 border-[1.5px] border-line bg-white',
    off: 'min-h-14 border-[1.5px] border-line bg-surface',
    tone: 'ink',
  },
  plain: { box: 'min-h-11', off: 'min-h-11', tone: 'primary' },
  'plain-danger': { box: 'min-h-11', off: 'min-h-11', tone: 'error' },
} satisfies Record<string, { box: string; off: string; tone: TextTone }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  /** Ignores taps, and looks as usual. */
  inert?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  busy = false,
  inert = false,
  className = '',
}: ButtonProps): ReactElement {
  const look = VARIANTS[variant];
  const tone = disabled ? 'muted' : look.tone;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy || inert}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control px-4 py-2 active:opacity-70 ${disabled ? look.off : look.box} ${className}`}
    >
      {busy ? <Spinner color={tone} /> : icon && <Icon name={icon} color={tone} />}
      <Text variant="action" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

/** For a button that appears, or changes its meaning, under a finger that is tapping another. */
export function GuardedButton(props: ButtonProps): ReactElement {
  return <Button {...props} inert={!useSettled(props.label)} />;
}
