import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const percentage = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-2 overflow-hidden rounded-full bg-border"
    >
      <View className="h-2 rounded-full bg-primary" style={{ width: `${percentage}%` }} />
    </View>
  );
}
