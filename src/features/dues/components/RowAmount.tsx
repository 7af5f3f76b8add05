import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formatAmount } from '../../../shared/domain/money';
import { Text } from '../../../shared/ui/components/Text';
import type { ColorToken } from '../../../shared/ui/theme/tokens';

interface RowAmountProps {
  amount: number;
  color?: ColorToken;
  isCancelled?: boolean;
  /** Rendered below the amount. */
  children?: ReactNode;
}

export function RowAmount({ amount, color, isCancelled, children }: RowAmountProps): ReactElement {
  return (
    <View className="items-end gap-0.5">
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
