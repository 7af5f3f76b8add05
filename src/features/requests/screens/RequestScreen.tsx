import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { Button } from '../../../shared/ui/components/Button';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { RequestCard } from '../components/RequestCard';
import { RequestLinks } from '../components/RequestLinks';
import { RequestTimeline } from '../components/RequestTimeline';
import { useRequestQuery } from '../hooks/queries';

export function RequestScreen({ route }: StaticScreenProps<{ requestId: string }>): ReactElement {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const query = useRequestQuery(route.params.requestId);
  const isAdmin = useBuilding().role === 'admin';

  const updateButton = isAdmin && query.data && (
    <Button
      icon={Pencil}
      label={t('update.title')}
      onPress={() => navigation.navigate('UpdateRequest', { request: query.data })}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('request')} />} footer={updateButton}>
      <QueryBoundary query={query} skeleton={{ hasSummary: true, rowCount: 2 }}>
        {request => (
          <ScrollContent canRefresh>
            <RequestCard request={request} />
            <RequestLinks request={request} />
            <RequestTimeline events={request.events} />
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
