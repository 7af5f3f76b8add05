import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { BankStatementPreview } from '../../../shared/infrastructure/api/generated';
import { Checkbox } from '../../../shared/ui/components/Checkbox';
import { Icon, type IconSource } from '../../../shared/ui/components/Icon';
import { Text } from '../../../shared/ui/components/Text';
import type { ColorToken } from '../../../shared/ui/theme/tokens';
import type { ReviewRow } from '../domain/statementRows';
import { useTransactionText } from '../hooks/useTransactionText';

interface TransactionRowProps {
  row: ReviewRow;
  flats: BankStatementPreview['flats'];
  onToggle: () => void;
  onPress: () => void;
}

function getStatusStyle({ status, reason }: ReviewRow): { source: IconSource; color: ColorToken } {
  if (reason === 'ignored_before') {
    return { source: CircleMinus, color: 'muted-foreground' };
  }
  return status === 'recorded'
    ? { source: CircleCheck, color: 'success' }
    : { source: CircleDashed, color: 'warning' };
}

export function TransactionRow({
  row,
  flats,
  onToggle,
  onPress,
}: TransactionRowProps): ReactElement {
  const { t } = useTranslation('imports');
  const { formatDate } = useFormatters();
  const { title, amount, reason } = useTransactionText(row, flats);
  const statusStyle = getStatusStyle(row);
  const reasonColor = row.decision ? 'accent-foreground' : statusStyle.color;

  return (
    <View className={`flex-row ${row.isSelected ? 'bg-selection' : 'bg-card'}`}>
      {row.decision && (
        <Checkbox
          label={t('statement.select', { title, amount })}
          isChecked={row.isSelected}
          onToggle={onToggle}
        />
      )}
      <Pressable
        role="button"
        onPress={onPress}
        className="flex-1 flex-row items-center py-3 pr-4 active:opacity-60"
      >
        {!row.decision && (
          <View className="w-[52px] pl-4">
            <Icon {...statusStyle} size={24} />
          </View>
        )}
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text size="row" weight="bold" numberOfLines={1} className="shrink">
              {title}
            </Text>
            <Text size="row" weight="bold">
              {amount}
            </Text>
          </View>
          <Text size="detail" color="muted-foreground" numberOfLines={2}>
            {joinDetails(formatDate(row.date, 'dayMonth'), row.description.replace(/[/*]/g, ' '))}
          </Text>
          <Text size="detail" weight="medium" color={row.errorCode ? 'destructive' : reasonColor}>
            {reason}
          </Text>
        </View>
      </Pressable>
    </View>
  );
}
