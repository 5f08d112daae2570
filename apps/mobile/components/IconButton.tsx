import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { shadows } from '@/theme/shadows';
import { Icon, type IconName } from './Icon';

const FACES = {
  floating: 'h-12 w-12 rounded-full bg-white',
  square: 'h-10 w-10 rounded-xl bg-surface',
  bare: '',
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof FACES;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'square',
  disabled = false,
}: IconButtonProps): ReactElement {
  const color = variant === 'bare' ? 'muted' : 'ink';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 items-center justify-center rounded-full active:opacity-60"
    >
      <View
        className={`items-center justify-center ${FACES[variant]}`}
        style={variant === 'floating' ? shadows.floating : undefined}
      >
        <Icon name={icon} size={22} color={disabled ? 'idle' : color} />
      </View>
    </Pressable>
  );
}
