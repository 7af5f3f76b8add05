import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import type { HandoverSummary } from '../../../shared/infrastructure/api/generated';
import { Avatar } from '../../../shared/ui/components/Avatar';
import { RowGroup } from '../../../shared/ui/components/Card';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { FormLoader } from '../../../shared/ui/forms/FormLoader';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import type { QueryState } from '../../../shared/ui/states/QueryState';
import { HandoverOverview } from '../components/HandoverOverview';
import type { Successor } from '../domain/successors';
import { useHandoverSummaryQuery } from '../hooks/queries';
import { useHandoverForm } from '../hooks/useHandoverForm';

interface HandoverFormProps {
  successor: Successor;
  booksVersion: number;
  query: QueryState<HandoverSummary>;
}

function HandoverForm({ successor, booksVersion, query }: HandoverFormProps): ReactElement {
  const { t } = useTranslation('handover');
  const form = useHandoverForm(successor, booksVersion);

  return (
    <FormScreen
      hasOwnScrolling
      title={t('review.title')}
      form={form}
      submitLabel={t('review.submit')}
      offlineMessage={t('review.offline')}
    >
      <QueryBoundary query={query}>
        {summary => (
          <ScrollContent canRefresh>
            <RowGroup>
              <ListRow
                title={successor.name}
                subtitle={joinDetails(t('review.newAdmin'), successor.flatLabels.join(', '))}
                leading={<Avatar name={successor.name} />}
              />
            </RowGroup>
            <HandoverOverview summary={summary} />
          </ScrollContent>
        )}
      </QueryBoundary>
    </FormScreen>
  );
}

export function ReviewHandoverScreen({
  route,
}: StaticScreenProps<{ successor: Successor }>): ReactElement {
  const { t } = useTranslation('handover');
  const query = useHandoverSummaryQuery();

  return (
    <FormLoader title={t('review.title')} query={query} offlineMessage={t('review.offline')}>
      {({ booksVersion }) => (
        <HandoverForm
          successor={route.params.successor}
          booksVersion={booksVersion}
          query={query}
        />
      )}
    </FormLoader>
  );
}
