import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAmount } from '../../../shared/domain/money';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { MonthBalance } from '../../../shared/infrastructure/api/generated';
import { AmountRow } from '../../../shared/ui/components/DetailRow';
import { Text } from '../../../shared/ui/components/Text';

export function MonthBalanceRow({ balance }: { balance: MonthBalance }): ReactElement {
  const { t } = useTranslation('finances');
  const { formatDate } = useFormatters();
  const netAmount = balance.incomeAmount - balance.expenseAmount;

  return (
    <View className="gap-1 px-4 py-3">
      <View accessible className="flex-row flex-wrap justify-between gap-x-3">
        <Text size="row" weight="bold">
          {formatDate(balance.month, 'monthYear')}
        </Text>
        {netAmount !== 0 && (
          <Text size="row" weight="bold" color={netAmount > 0 ? 'success' : 'destructive'}>
            {`${netAmount > 0 ? '+' : ''}${formatAmount(netAmount)}`}
          </Text>
        )}
      </View>
      <AmountRow label={t('income')} amount={balance.incomeAmount} />
      <AmountRow label={t('expenses')} amount={balance.expenseAmount} />
      <AmountRow label={t('balance')} amount={balance.closingBalance} />
    </View>
  );
}
