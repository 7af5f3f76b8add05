import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/domain/money';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { AdminHome } from '../../../shared/infrastructure/api/generated';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';

export function OverdueRow({ flatCount, amount, oldestMonth }: AdminHome['overdue']): ReactElement {
  const { t } = useTranslation('home');
  const { formatDate } = useFormatters();
  const navigation = useNavigation();

  if (!oldestMonth) {
    return (
      <ListRow
        title={t('nothingOverdue')}
        subtitle={t('nothingOverdueHint')}
        leading={<IconTile icon={CircleCheck} tone="success" />}
      />
    );
  }
  return (
    <ListRow
      title={t('overdue', { count: flatCount })}
      subtitle={t('overdueSince', {
        amount: formatAmount(amount),
        month: formatDate(oldestMonth, 'shortMonthYear'),
      })}
      leading={<IconTile icon={ClockAlert} tone="destructive" />}
      onPress={() => navigation.navigate('Overdue')}
    />
  );
}
