import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { Button } from '../../../shared/ui/components/Button';
import { PagedCardList } from '../../../shared/ui/layout/PagedCardList';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { HandoverRow } from '../components/HandoverRow';
import { useHandoversQuery } from '../hooks/queries';

export function HandoversScreen(): ReactElement {
  const { t } = useTranslation('handover');
  const navigation = useNavigation();
  const isAdmin = useBuilding().role === 'admin';

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={
        isAdmin && (
          <Button label={t('start')} onPress={() => navigation.navigate('ChooseSuccessor')} />
        )
      }
    >
      <PagedCardList
        query={useHandoversQuery()}
        getKey={handover => handover.id}
        renderRow={handover => <HandoverRow handover={handover} />}
        emptyState={
          <EmptyState
            icon={Handshake}
            title={t('emptyTitle')}
            message={t(isAdmin ? 'emptyAdminMessage' : 'emptyResidentMessage')}
          />
        }
      />
    </Screen>
  );
}
