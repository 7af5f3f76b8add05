import { useNavigation } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getFirstDate, getMonthOfDate, type Month } from '../../../shared/domain/calendar';
import { Button } from '../../../shared/ui/components/Button';
import { FilterChips } from '../../../shared/ui/components/FilterChips';
import { MonthSelector } from '../../../shared/ui/components/MonthSelector';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { useMembersQuery } from '../../members';
import { JobHistory } from '../components/JobHistory';
import { VisitorList } from '../components/VisitorList';

const VIEWS = ['jobs', 'visitors'] as const;

export function CaretakerActivityScreen(): ReactElement {
  const { t } = useTranslation(['activity', 'caretaker', 'members']);
  const navigation = useNavigation();
  const members = useMembersQuery().data?.items;
  const canInvite = members?.every(member => member.role !== 'caretaker');
  const today = useToday();
  const [view, setView] = useState<(typeof VIEWS)[number]>('jobs');
  const [date, setDate] = useState(today);
  const month = getMonthOfDate(date);

  function selectMonth(nextMonth: Month): void {
    setDate(nextMonth === getMonthOfDate(today) ? today : getFirstDate(nextMonth));
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          action={view === 'jobs' && <MonthSelector value={month} onChange={selectMonth} />}
        />
      }
      footer={
        canInvite && (
          <Button
            icon={UserRoundPlus}
            label={t('members:invite.title.caretaker')}
            onPress={() => navigation.navigate('InviteMember', { role: 'caretaker' })}
          />
        )
      }
    >
      <FilterChips
        label={t('title')}
        options={VIEWS.map(value => ({ value, label: t(`caretaker:home.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'visitors' ? (
        <VisitorList scope="building" />
      ) : (
        <JobHistory date={date} onSelectDate={setDate} />
      )}
    </Screen>
  );
}
