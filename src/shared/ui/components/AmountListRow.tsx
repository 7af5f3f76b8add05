import type { ReactElement, ReactNode } from 'react';
import { formatAmount } from '../../domain/money';
import { ListRow } from './ListRow';
import { Text } from './Text';

interface AmountListRowProps {
  title: string;
  subtitle: string;
  amount: number;
  leading?: ReactNode;
  /** Strikes the amount through, for a record that no longer counts. */
  isVoid?: boolean;
  onPress?: () => void;
}

export function AmountListRow({ amount, isVoid, ...rowProps }: AmountListRowProps): ReactElement {
  const amountText = isVoid ? (
    <Text size="row" color="muted-foreground" className="line-through">
      {formatAmount(amount)}
    </Text>
  ) : (
    <Text size="row" weight="bold">
      {formatAmount(amount)}
    </Text>
  );

  return <ListRow {...rowProps} trailing={amountText} />;
}
