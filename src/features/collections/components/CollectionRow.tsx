import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Month } from '../../../shared/domain/calendar';
import { formatAmount } from '../../../shared/domain/money';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { FlatCollection } from '../../../shared/infrastructure/api/generated';
import { Checkbox } from '../../../shared/ui/components/Checkbox';
import { Text } from '../../../shared/ui/components/Text';
import { WrappingRow } from '../../../shared/ui/components/WrappingRow';
import { PaymentStatusChip, RowAmount } from '../../payments';
import { isCollectable } from '../domain/statusFilter';

interface CollectionRowProps {
  flat: FlatCollection;
  month: Month;
  isSelected: boolean;
  onToggle: (flatId: string) => void;
}

function useRowSubtitle(flat: FlatCollection): string {
  const { t } = useTranslation(['collections', 'payments']);
  const { formatDate } = useFormatters();
  const { lastPaymentMethod, lastPaidOn } = flat;

  if (flat.status === 'partial') {
    return t('partlyPaid', {
      paid: formatAmount(flat.paidAmount),
      total: formatAmount(flat.totalDueAmount),
    });
  }
  return joinDetails(
    flat.ownerName,
    lastPaymentMethod &&
      lastPaidOn &&
      `${t(`payments:methods.${lastPaymentMethod}`)}, ${formatDate(lastPaidOn, 'dayMonth')}`,
  );
}

function CollectionAmount({ flat }: { flat: FlatCollection }): ReactElement {
  return (
    <RowAmount amount={isCollectable(flat) ? flat.remainingAmount : flat.paidAmount}>
      <PaymentStatusChip status={flat.totalDueAmount === 0 ? 'notBilled' : flat.status} />
    </RowAmount>
  );
}

export const CollectionRow = memo(
  ({ flat, month, isSelected, onToggle }: CollectionRowProps): ReactElement => {
    const { t } = useTranslation('collections');
    const navigation = useNavigation();
    const subtitle = useRowSubtitle(flat);
    const { flatId, flatLabel } = flat;

    return (
      <View className={`flex-row ${isSelected ? 'bg-selection' : 'bg-card'}`}>
        {isCollectable(flat) && (
          <Checkbox
            label={t('selectFlat', { flatLabel })}
            isChecked={isSelected}
            onToggle={() => onToggle(flatId)}
          />
        )}
        <Pressable
          role="button"
          onPress={() => navigation.navigate('RecordPayment', { flatId, month })}
          className={`min-h-[68px] flex-1 justify-center py-2.5 pr-4 active:opacity-60 ${isCollectable(flat) ? '' : 'pl-[52px]'}`}
        >
          <WrappingRow trailing={<CollectionAmount flat={flat} />}>
            <Text size="row" weight="bold" numberOfLines={1}>
              {flatLabel}
            </Text>
            {subtitle ? (
              <Text
                size="detail"
                color="muted-foreground"
                numberOfLines={flat.status === 'partial' ? undefined : 2}
              >
                {subtitle}
              </Text>
            ) : null}
            {flat.arrearsAmount > 0 && (
              <Text size="detail" color="destructive">
                {t('olderDues', { amount: formatAmount(flat.arrearsAmount) })}
              </Text>
            )}
          </WrappingRow>
        </Pressable>
      </View>
    );
  },
);
