import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatAmount } from '../../../shared/domain/money';
import { Text } from '../../../shared/ui/components/Text';
import type { ColorToken } from '../../../shared/ui/theme/tokens';

/** Above this font scale the amount no longer fits beside a row's text, and wraps below it. */
const MAX_COLUMN_FONT_SCALE = 1.5;

interface RowAmountProps {
  amount: number;
  color?: ColorToken;
  isCancelled?: boolean;
  /** Rendered after the amount. */
  children?: ReactNode;
}

export function RowAmount({ amount, color, isCancelled, children }: RowAmountProps): ReactElement {
  const isWrapped = useWindowDimensions().fontScale > MAX_COLUMN_FONT_SCALE;

  return (
    <View className={isWrapped ? 'flex-row flex-wrap items-center gap-x-2' : 'items-end gap-0.5'}>
      <Text
        size="row"
        weight={isCancelled ? 'regular' : 'bold'}
        color={isCancelled ? 'muted-foreground' : color}
        className={isCancelled ? 'line-through' : ''}
      >
        {formatAmount(amount)}
      </Text>
      {children}
    </View>
  );
}
