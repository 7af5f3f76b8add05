import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import type { Visitor } from '../../../shared/infrastructure/api/generated';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { Text } from '../../../shared/ui/components/Text';
import { useInstantText } from '../../../shared/ui/hooks/useInstantText';
import { PagedCardList } from '../../../shared/ui/layout/PagedCardList';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { PURPOSE_ILLUSTRATIONS } from '../../caretaker';
import { useVisitorsQuery, type VisitorScope } from '../hooks/queries';
import { IllustrationTile } from './IllustrationTile';

export function VisitorList({ scope }: { scope: VisitorScope }): ReactElement {
  const { t } = useTranslation(['activity', 'caretaker']);
  const getInstantText = useInstantText();
  const query = useVisitorsQuery(scope);

  function renderRow({ flatLabel, name, purpose, at }: Visitor): ReactElement {
    const purposeLabel = t(`caretaker:visitors.purposes.${purpose}`);
    return (
      <ListRow
        title={name ?? purposeLabel}
        subtitle={joinDetails(name && purposeLabel, getInstantText(at))}
        leading={<IllustrationTile illustration={PURPOSE_ILLUSTRATIONS[purpose]} />}
        trailing={
          <Text size="row" weight="bold" numberOfLines={2} className="max-w-28 text-right">
            {flatLabel}
          </Text>
        }
      />
    );
  }

  return (
    <PagedCardList
      query={query}
      getKey={visitor => visitor.id}
      renderRow={renderRow}
      emptyState={
        <EmptyState
          icon={UserRoundCheck}
          title={t('noVisitors.title')}
          message={t(`noVisitors.${scope}`)}
        />
      }
    />
  );
}
