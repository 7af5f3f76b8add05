import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { formatAmount } from '../../../shared/domain/money';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { StatementEntry } from '../../../shared/infrastructure/api/generated';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { Text } from '../../../shared/ui/components/Text';
import { RowAmount, useDueLabel } from '../../payments';

interface StatementRowProps {
  flatId: string;
  entry: StatementEntry;
}

interface EntryDetails {
  title: string;
  note?: string;
  isCredit: boolean;
  onPress?: () => void;
}

function useEntryDetails({ flatId, entry }: StatementRowProps): EntryDetails {
  const { t } = useTranslation(['payments', 'dues']);
  const navigation = useNavigation();
  const getDueLabel = useDueLabel();
  const isAdmin = useBuilding().role === 'admin';
  const { id, kind, month, method, receiptNumber, isCancelled } = entry;

  if (kind === 'brought_forward') {
    return { title: t('dues:statement.broughtForward'), isCredit: entry.amount < 0 };
  }
  if (kind === 'opening_advance') {
    return { title: t('openingAdvance'), isCredit: true };
  }
  if (kind === 'payment') {
    return {
      title: t('receipt', { receiptNumber }),
      note: joinDetails(method && t(`methods.${method}`), isCancelled && t('void')),
      isCredit: true,
      onPress: () => navigation.navigate('Payment', { paymentId: id }),
    };
  }
  return {
    title: getDueLabel({ ...entry, kind }),
    note: isCancelled ? t('dues:waived') : undefined,
    isCredit: false,
    onPress: isAdmin
      ? () => navigation.navigate('EditDue', { flatId, month, dueId: id })
      : undefined,
  };
}

export function StatementRow(props: StatementRowProps): ReactElement {
  const { t } = useTranslation('dues');
  const { formatDate } = useFormatters();
  const { title, note, isCredit, onPress } = useEntryDetails(props);
  const { date, amount, balance, isCancelled } = props.entry;

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(formatDate(date), note)}
      trailing={
        <RowAmount
          amount={isCredit ? -Math.abs(amount) : amount}
          color={isCredit ? 'success' : 'foreground'}
          isCancelled={isCancelled}
        >
          <Text size="caption" color="muted-foreground">
            {t(balance < 0 ? 'statement.advanceAfter' : 'statement.balanceAfter', {
              amount: formatAmount(Math.abs(balance)),
            })}
          </Text>
        </RowAmount>
      }
      onPress={onPress}
    />
  );
}
