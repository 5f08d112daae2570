import type { Color } from '@/theme/colors';
import type { IconName } from './Icon';

export type Tone = 'info' | 'success' | 'warning' | 'danger';

export const TONES: Record<Tone, { ground: string; color: Color; icon: IconName }> = {
  info: { ground: 'bg-accent-soft', color: 'accent', icon: 'information-circle' },
  success: { ground: 'bg-success-soft', color: 'success', icon: 'checkmark-circle' },
  warning: { ground: 'bg-star-soft', color: 'star', icon: 'warning' },
  danger: { ground: 'bg-danger-soft', color: 'danger', icon: 'alert-circle' },
};
