import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnpaidFlat } from '../../../shared/infrastructure/api/generated';
import type { ApiQuery } from '../../../shared/infrastructure/query/useApiQuery';
import type { ChoiceProps } from '../../../shared/ui/components/options';
import { useConfirmation } from '../../../shared/ui/overlays/ConfirmationProvider';
import { useOverdueFlatsQuery } from './queries';
import { useReminders, type Reminders } from './useReminders';

const AGE_GROUPS = ['all', 'over90', 'over30', 'recent'] as const;

type AgeGroup = (typeof AGE_GROUPS)[number];

const DAY_RANGES: Record<AgeGroup, [min: number, max: number]> = {
  all: [0, Infinity],
  over90: [91, Infinity],
  over30: [31, 90],
  recent: [0, 30],
};

export interface OverdueViewModel {
  query: ApiQuery<UnpaidFlat[]>;
  visibleFlats: UnpaidFlat[];
  ageFilter: ChoiceProps<AgeGroup>;
  reminders: Reminders;
  confirmReminders: () => void;
}

function filterByAge(flats: UnpaidFlat[], group: AgeGroup): UnpaidFlat[] {
  const [min, max] = DAY_RANGES[group];
  return flats.filter(({ overdueDayCount }) => overdueDayCount >= min && overdueDayCount <= max);
}

export function useOverdueScreen(): OverdueViewModel {
  const { t } = useTranslation('dues');
  const requestConfirmation = useConfirmation();
  const query = useOverdueFlatsQuery();
  const reminders = useReminders();
  const [selectedGroup, setSelectedGroup] = useState<AgeGroup>('all');

  const flats = query.data ?? [];
  const groups = AGE_GROUPS.filter(group => filterByAge(flats, group).length > 0);
  const activeGroup = groups.includes(selectedGroup) ? selectedGroup : 'all';
  const visibleFlats = filterByAge(flats, activeGroup);
  const options = groups.map(group => ({
    value: group,
    label: `${t(`overdue.ages.${group}`)} · ${filterByAge(flats, group).length}`,
  }));

  function confirmReminders(): void {
    requestConfirmation({
      title: t('reminders.confirmTitle', { count: visibleFlats.length }),
      message: t('reminders.confirmMessage'),
      confirmLabel: t('reminders.send'),
      onConfirm: () => reminders.sendReminders(visibleFlats.map(flat => flat.flatId)),
    });
  }

  const ageFilter = {
    label: t('overdue.age'),
    options,
    value: activeGroup,
    onChange: setSelectedGroup,
  };
  return { query, visibleFlats, ageFilter, reminders, confirmReminders };
}
