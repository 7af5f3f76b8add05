import BellRing from 'lucide-react-native/icons/bell-ring';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBuilding } from '../../../shared/application/buildingContext';
import { getMonthOfDate } from '../../../shared/domain/calendar';
import { sumAmounts } from '../../../shared/domain/money';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { FlatBalance } from '../../../shared/infrastructure/api/generated';
import { AmountBanner } from '../../../shared/ui/components/AmountBanner';
import { PillButton } from '../../../shared/ui/components/PillButton';
import { Text } from '../../../shared/ui/components/Text';
import { useCurrentMonth, useToday } from '../../../shared/ui/hooks/useToday';
import { useReminders } from '../hooks/useReminders';

/** A reminder excludes dues whose date is in a later month. */
function ReminderButtons({ balance }: { balance: FlatBalance }): ReactElement | null {
  const { t } = useTranslation('dues');
  const { sendReminders, shareFlatReminder } = useReminders();
  const currentMonth = useCurrentMonth();
  const currentDues = balance.unpaidDues.filter(due => getMonthOfDate(due.dueDate) <= currentMonth);
  const unpaidAmount = sumAmounts(currentDues, due => due.remainingAmount);
  if (unpaidAmount === 0) {
    return null;
  }

  return (
    <View className="flex-row flex-wrap gap-x-2 pt-2">
      <PillButton
        icon={BellRing}
        label={t('reminders.send')}
        onPress={() => sendReminders([balance.flatId])}
      />
      <PillButton
        icon={Share2}
        label={t('reminders.share')}
        onPress={() => shareFlatReminder({ flatLabel: balance.flatLabel, unpaidAmount })}
      />
    </View>
  );
}

export function StatementHeader({ balance }: { balance: FlatBalance }): ReactElement {
  const { t } = useTranslation(['dues', 'payments']);
  const { formatDate } = useFormatters();
  const today = useToday();
  const isAdmin = useBuilding().role === 'admin';
  const { unpaidAmount, advanceAmount, unpaidDues } = balance;
  const [dueDate] = unpaidDues.map(due => due.dueDate).sort();

  return (
    <View>
      <AmountBanner
        label={advanceAmount > 0 ? t('payments:advance') : t('payments:record.totalDue')}
        amount={advanceAmount || unpaidAmount}
      >
        <Text color="banner-foreground">
          {dueDate
            ? t(dueDate < today ? 'statement.overdueSince' : 'dueOn', { date: formatDate(dueDate) })
            : t('payments:record.nothingDue')}
        </Text>
      </AmountBanner>
      {isAdmin && <ReminderButtons balance={balance} />}
      <Text size="detail" color="muted-foreground" className="pb-2 pt-3">
        {t(isAdmin ? 'statement.adminHint' : 'statement.hint')}
      </Text>
    </View>
  );
}
