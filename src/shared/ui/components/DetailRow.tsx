import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatAmount } from '../../domain/money';
import { Text } from './Text';
import { WrappingRow } from './WrappingRow';

export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap gap-x-4">
      <Text color="muted-foreground">{label}</Text>
      <Text weight="medium" className="ml-auto">
        {value}
      </Text>
    </View>
  );
}

interface AmountRowProps {
  label: string;
  amount: number;
  isTotal?: boolean;
}

/** The label wraps and the amount does not. */
export function AmountRow({ label, amount, isTotal }: AmountRowProps): ReactElement {
  const size = isTotal ? 'row' : 'body';
  const amountText = (
    <Text size={size} weight={isTotal ? 'bold' : 'medium'}>
      {formatAmount(amount)}
    </Text>
  );

  return (
    <WrappingRow accessible className="justify-end" trailing={amountText}>
      <Text
        size={size}
        weight={isTotal ? 'bold' : 'regular'}
        color={isTotal ? 'foreground' : 'muted-foreground'}
      >
        {label}
      </Text>
    </WrappingRow>
  );
}
