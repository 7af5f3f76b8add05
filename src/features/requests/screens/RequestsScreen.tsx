import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import type { RequestState } from '../../../shared/infrastructure/api/generated';
import { Button } from '../../../shared/ui/components/Button';
import { IconButton } from '../../../shared/ui/components/IconButton';
import { PagedCardList } from '../../../shared/ui/layout/PagedCardList';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { RequestRow } from '../components/RequestRow';
import { StateSelector } from '../components/StateSelector';
import { useRequestsQuery } from '../hooks/queries';

/** An admin sees one state of the whole building; a resident sees every state of their flats. */
export function RequestsScreen(): ReactElement {
  const { t } = useTranslation(['requests', 'navigation']);
  const navigation = useNavigation();
  const {
    role,
    flats: [flat],
  } = useBuilding();
  const isAdmin = role === 'admin';
  const [state, setState] = useState<RequestState>('open');
  const query = useRequestsQuery(isAdmin ? { state } : {});
  const residentEmptyKey = flat ? 'resident' : 'noFlat';
  const emptyKey = isAdmin ? state : residentEmptyKey;

  const raiseAction = flat && {
    icon: Plus,
    onPress: () => navigation.navigate('RaiseRequest', { flat }),
  };
  const headerAction = isAdmin && raiseAction && (
    <IconButton hasOutline {...raiseAction} label={t('raise.title')} />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('navigation:tabs.Requests')}
          subtitle={t('subtitle')}
          action={headerAction}
        />
      }
      footer={!isAdmin && raiseAction && <Button {...raiseAction} label={t('raise.title')} />}
    >
      {isAdmin && <StateSelector value={state} onChange={setState} />}
      <PagedCardList
        key={state}
        query={query}
        getKey={request => request.id}
        renderRow={request => <RequestRow request={request} />}
        emptyState={
          <EmptyState
            icon={Wrench}
            title={t(`empty.${emptyKey}.title`)}
            message={t(`empty.${emptyKey}.message`)}
          />
        }
      />
    </Screen>
  );
}
