import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatAmount } from '../../../shared/domain/money';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { Levy } from '../../../shared/infrastructure/api/generated';
import { Button } from '../../../shared/ui/components/Button';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { Text } from '../../../shared/ui/components/Text';
import { PagedCardList } from '../../../shared/ui/layout/PagedCardList';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { DUE_STYLES } from '../components/dueStyles';
import { LevyProgress } from '../components/LevyProgress';
import { useLeviesQuery } from '../hooks/queries';

function LevyRow({ levy }: { levy: Levy }): ReactElement {
  const { t } = useTranslation('dues');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Levy', { levyId: levy.id })}
      className="active:bg-muted"
    >
      <ListRow
        hasChevron
        title={levy.name}
        subtitle={joinDetails(
          t('levies.perFlat', { amount: formatAmount(levy.amount) }),
          t('dueOn', { date: formatDate(levy.dueDate) }),
        )}
        leading={<IconTile {...DUE_STYLES.levy} />}
      />
      <View className="gap-2 px-4 pb-4">
        <Text size="row" weight="bold">
          {t('levies.progress', {
            collected: formatAmount(levy.collectedAmount),
            raised: formatAmount(levy.raisedAmount),
          })}
        </Text>
        <LevyProgress levy={levy} />
      </View>
    </Pressable>
  );
}

export function LeviesScreen(): ReactElement {
  const { t } = useTranslation(['dues', 'navigation']);
  const navigation = useNavigation();

  return (
    <Screen
      header={<ScreenHeader title={t('navigation:menu.Levies')} subtitle={t('levies.subtitle')} />}
      footer={
        <Button
          icon={Plus}
          label={t('levies.add')}
          onPress={() => navigation.navigate('AddLevy')}
        />
      }
    >
      <PagedCardList
        query={useLeviesQuery()}
        getKey={levy => levy.id}
        renderRow={levy => <LevyRow levy={levy} />}
        emptyState={
          <EmptyState
            icon={HandCoins}
            title={t('levies.emptyTitle')}
            message={t('levies.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
