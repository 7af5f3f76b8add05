import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/ui/components/Button';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { CaretakerList } from '../components/CaretakerList';
import { CommitteeList } from '../components/CommitteeList';
import { HouseholdList } from '../components/HouseholdList';
import { SectionTabs } from '../components/SectionTabs';
import { useHouseholdsQuery } from '../hooks/queries';

const SECTIONS = ['flats', 'committee', 'caretakers'] as const;

type MembersSection = (typeof SECTIONS)[number];

export function MembersScreen({
  route,
}: StaticScreenProps<{ section: MembersSection } | undefined>): ReactElement {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const section = route.params?.section ?? 'flats';
  const households = useHouseholdsQuery().data ?? [];
  const joinedCount = households.filter(({ residents }) => residents.length > 0).length;
  const subtitle =
    households.length > 0 ? t('joinedCount', { joinedCount, count: households.length }) : null;

  const footers = {
    flats: null,
    committee: (
      <Button
        icon={UserRoundPlus}
        label={t('committee.add')}
        onPress={() => navigation.navigate('AppointAdmin')}
      />
    ),
    caretakers: (
      <Button
        icon={UserRoundPlus}
        label={t('invite.title.caretaker')}
        onPress={() => navigation.navigate('InviteMember', { role: 'caretaker' })}
      />
    ),
  };

  return (
    <Screen
      header={<ScreenHeader title={t('title')} subtitle={subtitle} />}
      footer={footers[section]}
    >
      <SectionTabs
        label={t('title')}
        options={SECTIONS.map(value => ({ value, label: t(`sections.${value}`) }))}
        value={section}
        onChange={value => navigation.dispatch(CommonActions.setParams({ section: value }))}
      />
      {section === 'flats' && <HouseholdList />}
      {section === 'committee' && <CommitteeList />}
      {section === 'caretakers' && <CaretakerList />}
    </Screen>
  );
}
