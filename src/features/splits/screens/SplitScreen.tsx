import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SplitDetail } from '../../../shared/infrastructure/api/generated';
import { Button } from '../../../shared/ui/components/Button';
import { IconButton } from '../../../shared/ui/components/IconButton';
import { Notice } from '../../../shared/ui/components/Notice';
import { CardList } from '../../../shared/ui/layout/CardList';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { ShareRow } from '../components/ShareRow';
import { SplitOverview } from '../components/SplitOverview';
import { useSplitQuery } from '../hooks/queries';
import { useSplitDeletion } from '../hooks/useSplitDeletion';

function CreatorFooter({ split }: { split: SplitDetail }): ReactElement {
  const { t } = useTranslation('splits');
  const { isPending, confirmDeletion } = useSplitDeletion(split.id);

  return (
    <View className="pt-3">
      {split.isLocked ? (
        <Notice icon={Lock} message={t('errors.split_locked')} />
      ) : (
        <Button
          variant="destructiveOutline"
          icon={Trash}
          label={t('delete.action')}
          isLoading={isPending}
          onPress={confirmDeletion}
        />
      )}
    </View>
  );
}

export function SplitScreen({ route }: StaticScreenProps<{ splitId: string }>): ReactElement {
  const { t } = useTranslation('splits');
  const navigation = useNavigation();
  const query = useSplitQuery(route.params.splitId);

  const editButton = query.data?.isCreator && !query.data.isLocked && (
    <IconButton
      hasOutline
      icon={Pencil}
      label={t('edit')}
      onPress={() => navigation.navigate('SplitForm', { split: query.data })}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('split')} action={editButton} />}>
      <QueryBoundary query={query} skeleton={{ hasSummary: true, rowCount: 3 }}>
        {split => (
          <CardList
            canRefresh
            items={split.shares}
            getKey={share => share.userId}
            header={<SplitOverview split={split} />}
            renderRow={share => <ShareRow splitId={split.id} share={share} />}
            footer={split.isCreator ? <CreatorFooter split={split} /> : null}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
