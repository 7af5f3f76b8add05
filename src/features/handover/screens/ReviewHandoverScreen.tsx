import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import { Avatar } from '../../../shared/ui/components/Avatar';
import { RowGroup } from '../../../shared/ui/components/Card';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { HandoverOverview } from '../components/HandoverOverview';
import type { Successor } from '../domain/successors';
import { useHandoverSummaryQuery } from '../hooks/queries';
import { useHandoverForm } from '../hooks/useHandoverForm';

export function ReviewHandoverScreen({
  route,
}: StaticScreenProps<{ successor: Successor }>): ReactElement {
  const { t } = useTranslation('handover');
  const { successor } = route.params;
  const form = useHandoverForm(successor);
  const query = useHandoverSummaryQuery();

  return (
    <FormScreen
      hasOwnScrolling
      title={t('review.title')}
      form={form}
      submitLabel={t('review.submit')}
      offlineMessage={t('review.offline')}
    >
      <QueryBoundary query={query} skeleton={{ hasSummary: true, rowCount: 4 }}>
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
