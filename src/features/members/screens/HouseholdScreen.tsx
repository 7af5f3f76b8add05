import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/ui/components/IconButton';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { OwnFlatButton } from '../../flats';
import { HouseholdDetails } from '../components/HouseholdDetails';
import { OwnerActions } from '../components/OwnerActions';
import { useHouseholdQuery } from '../hooks/queries';

export function HouseholdScreen({ route }: StaticScreenProps<{ flatId: string }>): ReactElement {
  const { t } = useTranslation(['members', 'flats']);
  const navigation = useNavigation();
  const query = useHouseholdQuery(route.params.flatId);
  const flat = query.data;
  const title = flat ? t('household.title', { flatLabel: flat.label }) : t('title');

  const editButton = flat && !flat.archived && (
    <IconButton
      hasOutline
      icon={Pencil}
      label={t('flats:edit')}
      onPress={() => navigation.navigate('EditFlat', { flat })}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={flat?.ownerName} action={editButton} />}
      footer={flat && !flat.archived && <OwnerActions flat={flat} />}
    >
      <QueryBoundary query={query} skeleton={{ rowCount: 2 }}>
        {household => (
          <ScrollContent canRefresh>
            <HouseholdDetails household={household} />
            <OwnFlatButton flat={household} />
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
