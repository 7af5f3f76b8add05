import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Building from 'lucide-react-native/icons/building';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { Block } from '../../../shared/infrastructure/api/generated';
import { Button } from '../../../shared/ui/components/Button';
import { IconButton } from '../../../shared/ui/components/IconButton';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { StatusChip } from '../../../shared/ui/components/StatusChip';
import { CardList } from '../../../shared/ui/layout/CardList';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { useBlocksQuery } from '../hooks/queries';
import { useBlockRemoval } from '../hooks/useBlockRemoval';

function BlockRow({ block }: { block: Block }): ReactElement {
  const { t } = useTranslation('flats');
  const navigation = useNavigation();
  const confirmRemoval = useBlockRemoval();
  const label = useFormatters().formatBlockName(block.name);

  if (block.archived) {
    return (
      <ListRow
        title={label}
        subtitle={t('blocks.restoreHint')}
        trailing={<StatusChip tone="neutral" icon={Archive} label={t('archived')} />}
      />
    );
  }

  return (
    <ListRow
      title={label}
      subtitle={t('flatCount', { count: block.flatCount })}
      trailing={
        <View className="flex-row gap-2">
          <IconButton
            hasOutline
            icon={Pencil}
            label={t('blocks.renameLabel', { label })}
            onPress={() => navigation.navigate('BlockForm', { block })}
          />
          <IconButton
            hasOutline
            icon={Archive}
            label={t('blocks.removeLabel', { label })}
            onPress={() => confirmRemoval(block)}
          />
        </View>
      }
    />
  );
}

export function BlocksScreen(): ReactElement {
  const { t } = useTranslation('flats');
  const navigation = useNavigation();
  const query = useBlocksQuery();

  return (
    <Screen
      header={<ScreenHeader title={t('blocks.title')} />}
      footer={
        <Button
          icon={Plus}
          label={t('blocks.add')}
          onPress={() => navigation.navigate('BlockForm', {})}
        />
      }
    >
      <QueryBoundary query={query} skeleton={{ rowCount: 2 }}>
        {blocks => (
          <CardList
            items={blocks}
            getKey={block => block.id}
            renderRow={block => <BlockRow block={block} />}
            emptyState={
              <EmptyState
                icon={Building}
                title={t('blocks.emptyTitle')}
                message={t('blocks.emptyMessage')}
              />
            }
            canRefresh
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
