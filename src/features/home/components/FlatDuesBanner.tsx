import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAmount } from '../../../shared/domain/money';
import { joinDetails } from '../../../shared/domain/text';
import type { FlatBalance } from '../../../shared/infrastructure/api/generated';
import { AmountBanner } from '../../../shared/ui/components/AmountBanner';
import { Text } from '../../../shared/ui/components/Text';
import { useCurrentMonth } from '../../../shared/ui/hooks/useToday';
import { useDueLines } from '../../payments';

export function FlatDuesBanner({ balance }: { balance: FlatBalance }): ReactElement {
  const { t } = useTranslation(['home', 'payments']);
  const dueLines = useDueLines(balance.unpaidDues, useCurrentMonth());
  const advanceLine = {
    key: 'advance',
    label: t('payments:advance'),
    amount: balance.advanceAmount,
  };

  return (
    <AmountBanner label={joinDetails(t('youOwe'), balance.flatLabel)} amount={balance.unpaidAmount}>
      {(balance.advanceAmount > 0 ? [advanceLine] : dueLines).map(line => (
        <View key={line.key} className="flex-row gap-3">
          <Text color="banner-foreground" className="flex-1">
            {line.label}
          </Text>
          <Text color="banner-foreground">{formatAmount(line.amount)}</Text>
        </View>
      ))}
    </AmountBanner>
  );
}
