import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { UnpaidFlat } from '../../../shared/infrastructure/api/generated';
import { IconButton } from '../../../shared/ui/components/IconButton';
import { StatusChip } from '../../../shared/ui/components/StatusChip';
import { Text } from '../../../shared/ui/components/Text';
import { WrappingRow } from '../../../shared/ui/components/WrappingRow';
import { RowAmount } from '../../payments';
import type { Reminders } from '../hooks/useReminders';

const MIN_TEXT_WIDTH = 80;

interface OverdueRowProps {
  flat: UnpaidFlat;
  reminders: Reminders;
}

function ReminderStatus({ flat, reminders }: OverdueRowProps): ReactElement | null {
  const { t } = useTranslation('dues');

  if (reminders.remindedFlatIds.includes(flat.flatId)) {
    return <StatusChip tone="success" icon={Check} label={t('overdue.reminded')} />;
  }
  if (flat.isCoveredByClaims) {
    return <StatusChip tone="accent" icon={BadgeCheck} label={t('overdue.claimPending')} />;
  }
  return flat.hasResident ? null : (
    <StatusChip tone="neutral" icon={BellOff} label={t('overdue.noResident')} />
  );
}

export function OverdueRow({ flat, reminders }: OverdueRowProps): ReactElement {
  const { t } = useTranslation('dues');
  const navigation = useNavigation();
  const { flatId, flatLabel, ownerName } = flat;
  const amount = (
    <RowAmount amount={flat.overdueAmount}>
      <ReminderStatus flat={flat} reminders={reminders} />
    </RowAmount>
  );

  return (
    <View className="flex-row items-center pr-3">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('FlatStatement', { flatId })}
        className="min-h-[68px] flex-1 justify-center py-2.5 pl-4 pr-3 active:opacity-60"
      >
        <WrappingRow minTextWidth={MIN_TEXT_WIDTH} trailing={amount}>
          <Text size="row" weight="bold" numberOfLines={1}>
            {flatLabel}
          </Text>
          {ownerName ? (
            <Text size="detail" color="muted-foreground" numberOfLines={1}>
              {ownerName}
            </Text>
          ) : null}
          <Text size="detail" color="destructive">
            {t('overdue.daysLate', { count: flat.overdueDayCount })}
          </Text>
        </WrappingRow>
      </Pressable>
      <IconButton
        hasOutline
        icon={Share2}
        label={t('reminders.shareForFlat', { flatLabel })}
        onPress={() => reminders.shareFlatReminder(flat)}
      />
    </View>
  );
}
