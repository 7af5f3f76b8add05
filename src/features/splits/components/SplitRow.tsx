import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { getCalendarDate } from '../../../shared/domain/calendar';
import { formatAmount } from '../../../shared/domain/money';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { Split } from '../../../shared/infrastructure/api/generated';
import { StatusChip } from '../../../shared/ui/components/StatusChip';
import { Text } from '../../../shared/ui/components/Text';
import { WrappingRow } from '../../../shared/ui/components/WrappingRow';
import { SettlementChip } from './SettlementChip';

export function SplitRow({ split }: { split: Split }): ReactElement {
  const { t } = useTranslation('splits');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { isCreator, myShare, unsettledAmount } = split;
  const isCollecting = isCreator && unsettledAmount > 0;
  const payerText = isCreator
    ? t('paidByYou')
    : t('paidByName', { name: split.creatorName ?? t('neighbour') });

  const shareSummary = (
    <View className="items-end gap-0.5">
      <Text size="caption" color="muted-foreground">
        {t('yourShare')}
      </Text>
      <Text size="row" weight="bold">
        {formatAmount(myShare?.amount ?? 0)}
      </Text>
      {isCollecting ? (
        <StatusChip tone="accent" icon={HandCoins} label={t('collecting')} />
      ) : (
        <SettlementChip isSettled={myShare?.settled ?? true} />
      )}
    </View>
  );

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Split', { splitId: split.id })}
      className="px-4 py-3 active:bg-muted"
    >
      <WrappingRow minTextWidth={72} trailing={shareSummary}>
        <Text size="row" weight="medium">
          {split.title}
        </Text>
        <Text size="detail" color="muted-foreground">
          {joinDetails(formatDate(getCalendarDate(split.createdAt), 'dayMonth'), payerText)}
        </Text>
        {isCollecting && (
          <Text size="detail" weight="medium" color="primary">
            {t('toCollect', { amount: formatAmount(unsettledAmount) })}
          </Text>
        )}
      </WrappingRow>
    </Pressable>
  );
}
