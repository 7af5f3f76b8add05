import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';

const DEFAULT_MIN_TEXT_WIDTH = 108;

interface WrappingRowProps extends ViewProps {
  trailing: ReactNode;
  /** The width that `children` need at a font scale of 1. */
  minTextWidth?: number;
}

/** Text with an amount, a chip or an action beside it, which moves below when both do not fit. */
export function WrappingRow({
  trailing,
  minTextWidth = DEFAULT_MIN_TEXT_WIDTH,
  className = '',
  children,
  ...viewProps
}: WrappingRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <View {...viewProps} className={`flex-row flex-wrap items-center gap-x-3 gap-y-1 ${className}`}>
      <View className="shrink grow" style={{ flexBasis: minTextWidth * fontScale }}>
        {children}
      </View>
      {trailing ? <View className="max-w-full">{trailing}</View> : null}
    </View>
  );
}
