import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import QrCode from 'lucide-react-native/icons/qr-code';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/domain/money';
import { joinDetails } from '../../../shared/domain/text';
import type { Settings } from '../../../shared/infrastructure/api/generated';
import { RowGroup } from '../../../shared/ui/components/Card';
import { Section } from '../../../shared/ui/components/Section';
import { useScheduledRateText } from '../hooks/useScheduledRateText';
import { SettingRow } from './SettingRow';

export function DueSettingsSection({ settings }: { settings: Settings }): ReactElement {
  const { t } = useTranslation(['settings', 'dues']);
  const navigation = useNavigation();
  const getRateText = useScheduledRateText();
  const { currentDueAmount, dueDay, reminderStartDay, reminderEveryDays } = settings;

  return (
    <Section title={t('sections.dues')}>
      <RowGroup>
        <SettingRow
          icon={IndianRupee}
          title={t('dueAmount.title')}
          subtitle={joinDetails(
            t('dueAmount.summary', { amount: formatAmount(currentDueAmount) }),
            ...settings.scheduledRates.map(getRateText),
          )}
          onPress={() => navigation.navigate('DueAmount', { settings })}
        />
        <SettingRow
          icon={Tags}
          title={t('dues:rates.title')}
          subtitle={t('summaries.rates')}
          onPress={() => navigation.navigate('FlatRates')}
        />
        <SettingRow
          icon={BellRing}
          title={t('reminders.title')}
          subtitle={t('reminders.summary', { dueDay, reminderStartDay, count: reminderEveryDays })}
          onPress={() => navigation.navigate('ReminderSettings', { settings })}
        />
        <SettingRow
          icon={ClockAlert}
          title={t('lateFee.title')}
          subtitle={
            settings.lateFeeEnabled
              ? t('lateFee.summary', { amount: formatAmount(settings.lateFee), dueDay })
              : t('lateFee.off')
          }
          onPress={() => navigation.navigate('LateFeeSettings', { settings })}
        />
        <SettingRow
          icon={QrCode}
          title={t('upiId')}
          subtitle={settings.upiId ?? t('summaries.noUpiId')}
          onPress={() => navigation.navigate('UpiId')}
        />
      </RowGroup>
    </Section>
  );
}
