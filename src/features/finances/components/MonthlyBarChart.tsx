import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { formatAmount } from '../../../shared/domain/money';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { MonthTotals } from '../../../shared/infrastructure/api/generated';
import { Text } from '../../../shared/ui/components/Text';
import { useThemeColors } from '../../../shared/ui/theme/useThemeColors';

const CHART_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;
const GROUP_WIDTH = 35;
const BAR_GAP = 3;

export interface ChartSeries {
  field: 'incomeAmount' | 'expenseAmount';
  label: string;
  color: string;
}

interface MonthlyBarChartProps {
  months: MonthTotals[];
  series: ChartSeries[];
}

export function MonthlyBarChart({ months, series }: MonthlyBarChartProps): ReactElement {
  const { formatDate } = useFormatters();
  const colors = useThemeColors();
  const maxAmount = Math.max(
    1,
    ...months.flatMap(totals => series.map(({ field }) => totals[field])),
  );
  const barStride = (GROUP_WIDTH + BAR_GAP) / series.length;

  function describeMonth(totals: MonthTotals): string {
    const amounts = series.map(({ field, label }) => `${label} ${formatAmount(totals[field])}`);
    return `${formatDate(totals.month, 'monthYear')}: ${amounts.join(', ')}`;
  }

  function renderBars(totals: MonthTotals): ReactElement[] {
    return series.map(({ field, color }, index) => {
      const height = Math.max(MIN_BAR_HEIGHT, (totals[field] / maxAmount) * CHART_HEIGHT);
      return (
        <Rect
          key={field}
          x={index * barStride}
          y={CHART_HEIGHT - height}
          width={barStride - BAR_GAP}
          height={height}
          rx={Math.min(4, height / 2)}
          fill={totals[field] > 0 ? color : colors.border}
        />
      );
    });
  }

  return (
    <View className="flex-row justify-between">
      {months.map(totals => (
        <View
          key={totals.month}
          accessible
          role="img"
          aria-label={describeMonth(totals)}
          className="items-center gap-1"
        >
          <Svg width={GROUP_WIDTH} height={CHART_HEIGHT}>
            {renderBars(totals)}
          </Svg>
          <Text size="caption" color="muted-foreground" maxFontSizeMultiplier={1.3}>
            {formatDate(totals.month, 'shortMonth')}
          </Text>
        </View>
      ))}
    </View>
  );
}
