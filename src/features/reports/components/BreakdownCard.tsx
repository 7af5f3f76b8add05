import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sumAmounts } from '../../../shared/domain/money';
import { Card } from '../../../shared/ui/components/Card';
import { AmountRow } from '../../../shared/ui/components/DetailRow';

interface BreakdownCardProps {
  title: string;
  color: string;
  parts: { label: string; amount: number }[];
}

export function BreakdownCard({ title, color, parts }: BreakdownCardProps): ReactElement | null {
  if (parts.length === 0) {
    return null;
  }
  const totalAmount = sumAmounts(parts, part => part.amount);

  return (
    <Card>
      <AmountRow isTotal label={title} amount={totalAmount} />
      {parts.map(({ label, amount }) => (
        <View key={label} className="gap-1.5">
          <AmountRow label={label} amount={amount} />
          <View aria-hidden className="rounded-full bg-muted">
            <View
              className="h-1.5 min-w-1.5 rounded-full"
              style={{ width: `${(amount / totalAmount) * 100}%`, backgroundColor: color }}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}
