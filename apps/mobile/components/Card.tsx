import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return (
    <View
      className={`gap-3 rounded-card border border-line bg-surface p-4 ${className}`}
      {...props}
    />
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-line" />;
}
