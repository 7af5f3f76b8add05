import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatAmount } from '../../domain/money';
import { Text } from './Text';

export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="flex-row justify-between gap-4">
      <Text color="muted-foreground">{label}</Text>
      <Text weight="medium" className="flex-1 text-right">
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
  return (
    <View accessible className="flex-row items-center justify-between gap-4">
      <Text
        size={size}
        weight={isTotal ? 'bold' : 'regular'}
        color={isTotal ? 'foreground' : 'muted-foreground'}
        className="flex-1"
      >
        {label}
      </Text>
      <Text size={size} weight={isTotal ? 'bold' : 'medium'}>
        {formatAmount(amount)}
      </Text>
    </View>
  );
}
