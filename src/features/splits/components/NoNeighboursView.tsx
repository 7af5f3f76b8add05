import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { EmptyState } from '../../../shared/ui/states/EmptyState';

/** Replaces the form of a new split while the user is the only possible participant. */
export function NoNeighboursView(): ReactElement {
  const { t } = useTranslation(['splits', 'buildings']);
  const navigation = useNavigation();
  const isAdmin = useBuilding().role === 'admin';
  const inviteAction = {
    label: t('buildings:setup.owners'),
    onPress: () => navigation.navigate('Members'),
  };

  return (
    <Screen header={<ScreenHeader title={t('create')} />}>
      <ScrollContent canRefresh>
        <EmptyState
          icon={Users}
          title={t('noNeighbours.title')}
          message={t('noNeighbours.message')}
          action={isAdmin ? inviteAction : undefined}
        />
      </ScrollContent>
    </Screen>
  );
}
