import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { useDensity } from '../theme/density';

interface TouchTargetProps extends Omit<PressableProps, 'style'> {
  role: PressableProps['role'];
  /** Receives no press event. */
  onPress: () => void;
  minHeight?: number;
}

/** The base of a control: at least the density's target size, and dimmed while it is pressed. */
export function TouchTarget({
  onPress,
  minHeight = 0,
  className = '',
  ...pressableProps
}: TouchTargetProps): ReactElement {
  const { minTargetSize } = useDensity();

  return (
    <Pressable
      {...pressableProps}
      onPress={() => onPress()}
      className={`active:opacity-70 ${className}`}
      style={{ minHeight: Math.max(minHeight, minTargetSize), minWidth: minTargetSize }}
    />
  );
}
