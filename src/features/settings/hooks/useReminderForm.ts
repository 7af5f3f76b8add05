import { useWatch } from 'react-hook-form';
import type { Settings } from '../../../shared/infrastructure/api/generated';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';
import type { FormModel } from '../../../shared/ui/forms/FormModel';
import type { Schedule } from './queries';
import { useSettingsForm } from './useSettingsForm';

type ScheduleValues = Record<keyof Schedule, string>;

interface ReminderFormModel extends FormModel<ScheduleValues> {
  /** The typed schedule, or null while it is invalid. */
  schedule: Schedule | null;
}

function parseSchedule(values: Partial<ScheduleValues>): Schedule {
  return {
    dueDay: Number(values.dueDay),
    reminderStartDay: Number(values.reminderStartDay),
    reminderEveryDays: Number(values.reminderEveryDays),
  };
}

function isValidSchedule(schedule: Schedule): boolean {
  return (
    Object.values(schedule).every(value => Number.isInteger(value) && value >= 1) &&
    Math.max(schedule.dueDay, schedule.reminderStartDay) <= LIMITS.maxDueDay &&
    schedule.reminderEveryDays <= LIMITS.maxReminderEveryDays
  );
}

export function useReminderForm(settings: Settings): ReminderFormModel {
  const initialValues: ScheduleValues = {
    dueDay: String(settings.dueDay),
    reminderStartDay: String(settings.reminderStartDay),
    reminderEveryDays: String(settings.reminderEveryDays),
  };
  const form = useSettingsForm<ScheduleValues>(initialValues, parseSchedule);
  const schedule = parseSchedule(useWatch({ control: form.control }));

  return { ...form, schedule: isValidSchedule(schedule) ? schedule : null };
}
