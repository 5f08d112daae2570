import type { ViewStyle } from 'react-native';

export const shadows = {
  floating: { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.12)' },
  sheet: { boxShadow: '0 -4px 24px rgba(0, 0, 0, 0.08)' },
} satisfies Record<string, ViewStyle>;
