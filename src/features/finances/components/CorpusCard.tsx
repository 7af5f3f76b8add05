import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAmount } from '../../../shared/domain/money';
import type { Finances } from '../../../shared/infrastructure/api/generated';
import { Card } from '../../../shared/ui/components/Card';
import { Text } from '../../../shared/ui/components/Text';
import { CHART_COLORS } from '../../../shared/ui/theme/tokens';
import { MonthlyBarChart, type ChartSeries } from './MonthlyBarChart';

/** The corpus balance, with a chart of each series that has an amount in the recent months. */
export function CorpusCard({ finances }: { finances: Finances }): ReactElement {
  const { t } = useTranslation('finances');
  const allSeries: ChartSeries[] = [
    { field: 'incomeAmount', label: t('income'), color: CHART_COLORS[0] },
    { field: 'expenseAmount', label: t('expenses'), color: CHART_COLORS[1] },
  ];
  const series = allSeries.filter(({ field }) =>
    finances.recentMonths.some(totals => totals[field] > 0),
  );

  return (
    <Card>
      <View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text color="muted-foreground" className="grow">
            {t('corpusBalance')}
          </Text>
          {series.map(({ field, label, color }) => (
            <View key={field} aria-hidden className="flex-row items-center gap-1">
              <View className="h-2 w-2 rounded-full" style={{ backgroundColor: color }} />
              <Text size="caption" color="muted-foreground">
                {label}
              </Text>
            </View>
          ))}
        </View>
        <Text size="heading" weight="bold">
          {formatAmount(finances.corpusBalance)}
        </Text>
      </View>
      {series.length > 0 && <MonthlyBarChart months={finances.recentMonths} series={series} />}
    </Card>
  );
}
