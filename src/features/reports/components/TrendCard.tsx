import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { formatAmount } from '../../../shared/domain/money';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { MonthTotals } from '../../../shared/infrastructure/api/generated';
import { Card } from '../../../shared/ui/components/Card';
import { Text } from '../../../shared/ui/components/Text';
import { EXPENSE_COLOR, INCOME_COLOR } from './chartColors';

/** The width of a digit in a caption at a font scale of 1. */
const DIGIT_WIDTH = 6.5;

const SERIES = [
  { field: 'incomeAmount', labelKey: 'income', color: INCOME_COLOR },
  { field: 'expenseAmount', labelKey: 'expenses', color: EXPENSE_COLOR },
] as const;

function MonthBars({
  totals,
  maxAmount,
}: {
  totals: MonthTotals;
  maxAmount: number;
}): ReactElement {
  const { t } = useTranslation('finances');
  const { formatDate } = useFormatters();
  // Every amount gets the width of the largest, so that all bars have the same scale.
  const amountWidth =
    formatAmount(maxAmount).length * DIGIT_WIDTH * useWindowDimensions().fontScale;
  const amounts = SERIES.map(
    ({ field, labelKey }) => `${t(labelKey)} ${formatAmount(totals[field])}`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={[formatDate(totals.month, 'monthYear'), ...amounts].join(', ')}
      className="flex-row items-center gap-2"
    >
      <Text weight="medium" className="w-12" maxFontSizeMultiplier={1.3}>
        {formatDate(totals.month, 'shortMonth')}
      </Text>
      <View className="flex-1">
        {SERIES.map(({ field, color }) => (
          <View key={field} className="flex-row items-center gap-2">
            <View className="flex-1">
              <View
                className="h-2.5 min-w-0.5 rounded-full"
                style={{ width: `${(totals[field] / maxAmount) * 100}%`, backgroundColor: color }}
              />
            </View>
            <Text
              size="caption"
              color="muted-foreground"
              className="text-right"
              style={{ minWidth: amountWidth }}
            >
              {formatAmount(totals[field])}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/** Horizontal bars, so that twelve months fit with their amounts on a narrow screen. */
export function TrendCard({ months }: { months: MonthTotals[] }): ReactElement | null {
  const { t } = useTranslation('finances');
  const maxAmount = Math.max(
    ...months.flatMap(totals => [totals.incomeAmount, totals.expenseAmount]),
  );
  if (months.length < 2 || maxAmount === 0) {
    return null;
  }

  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text size="row" weight="bold" className="grow">
          {t('byMonth')}
        </Text>
        {SERIES.map(({ labelKey, color }) => (
          <Text
            key={labelKey}
            aria-hidden
            size="caption"
            color="muted-foreground"
            className="border-l-4 pl-1.5"
            style={{ borderColor: color }}
          >
            {t(labelKey)}
          </Text>
        ))}
      </View>
      {months.map(totals => (
        <MonthBars key={totals.month} totals={totals} maxAmount={maxAmount} />
      ))}
    </Card>
  );
}
