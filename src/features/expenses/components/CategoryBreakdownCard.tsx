import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Month } from '../../../shared/domain/calendar';
import { formatAmount } from '../../../shared/domain/money';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { ExpenseSummary } from '../../../shared/infrastructure/api/generated';
import { Card } from '../../../shared/ui/components/Card';
import { Overline } from '../../../shared/ui/components/Overline';
import { Text } from '../../../shared/ui/components/Text';
import { WrappingRow } from '../../../shared/ui/components/WrappingRow';
import { CATEGORY_STYLES } from './categoryStyles';

/** Fits the longest category name with its colour and its share. */
const MIN_LEGEND_WIDTH = 130;

function formatShare(amount: number, totalAmount: number): string {
  const percentage = Math.round((amount / totalAmount) * 100);
  return percentage === 0 ? '<1%' : `${percentage}%`;
}

export function CategoryBreakdownCard({
  month,
  summary,
}: {
  month: Month;
  summary: ExpenseSummary;
}): ReactElement {
  const { t } = useTranslation('expenses');
  const { formatDate } = useFormatters();
  const { categories, totalAmount } = summary;

  return (
    <Card>
      <View accessible>
        <Overline>{t('spentIn', { month: formatDate(month, 'month') })}</Overline>
        <Text size="hero" weight="bold" maxFontSizeMultiplier={1.3}>
          {formatAmount(totalAmount)}
        </Text>
      </View>
      <View aria-hidden className="h-3.5 flex-row gap-0.5 overflow-hidden rounded-full">
        {categories.map(({ category, amount }) => (
          <View
            key={category}
            className="min-w-1"
            style={{ flexGrow: amount, backgroundColor: CATEGORY_STYLES[category].chartColor }}
          />
        ))}
      </View>
      <View className="gap-1.5">
        {categories.map(({ category, amount }) => (
          <WrappingRow
            key={category}
            accessible
            className="justify-end"
            minTextWidth={MIN_LEGEND_WIDTH}
            trailing={<Text weight="medium">{formatAmount(amount)}</Text>}
          >
            <View className="flex-row items-center gap-2">
              <View
                className="h-2.5 w-2.5 rounded-full"
                style={{ backgroundColor: CATEGORY_STYLES[category].chartColor }}
              />
              <Text className="shrink">{t(`categories.${category}`)}</Text>
              <Text size="caption" color="muted-foreground">
                {formatShare(amount, totalAmount)}
              </Text>
            </View>
          </WrappingRow>
        ))}
      </View>
    </Card>
  );
}
