import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Settings } from '../../../shared/infrastructure/api/generated';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { IntegerField } from '../../../shared/ui/forms/IntegerField';
import { ScheduleCalendar } from '../components/ScheduleCalendar';
import { useReminderForm } from '../hooks/useReminderForm';

export function ReminderSettingsScreen({
  route,
}: StaticScreenProps<{ settings: Settings }>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const form = useReminderForm(route.params.settings);
  const { control, schedule } = form;

  return (
    <FormScreen title={t('reminders.title')} form={form} submitLabel={t('common:save')}>
      <IntegerField
        control={control}
        name="dueDay"
        label={t('reminders.dueDay')}
        min={1}
        max={LIMITS.maxDueDay}
      />
      <IntegerField
        control={control}
        name="reminderStartDay"
        label={t('reminders.startDay')}
        min={1}
        max={LIMITS.maxDueDay}
      />
      <IntegerField
        control={control}
        name="reminderEveryDays"
        label={t('reminders.everyDays')}
        min={1}
        max={LIMITS.maxReminderEveryDays}
      />
      {schedule && <ScheduleCalendar schedule={schedule} />}
    </FormScreen>
  );
}
