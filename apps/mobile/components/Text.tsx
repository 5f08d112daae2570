import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  figure: 'text-figure font-bold',
  display: 'text-display font-bold',
  title: 'text-title font-bold',
  heading: 'text-heading font-bold',
  action: 'text-action font-semibold',
  strong: 'text-body font-semibold',
  body: 'text-body',
  label: 'text-small font-semibold',
  small: 'text-small',
  caps: 'text-caps font-semibold uppercase',
} as const;

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  primary: 'text-primary',
  accent: 'text-accent',
  error: 'text-error',
  white: 'text-white',
} as const;

export type TextTone = keyof typeof TONES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
  /** Digits of one width, so that a running figure does not jitter. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  tabular = false,
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      style={tabular ? [{ fontVariant: ['tabular-nums'] }, style] : style}
      maxFontSizeMultiplier={variant === 'figure' ? 1.2 : 2}
      {...props}
    />
  );
}
