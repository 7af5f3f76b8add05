import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { useCurrentMonth } from '../../../shared/ui/hooks/useToday';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { NoFlatsState } from '../../flats';
import { AttentionSection } from '../components/AttentionSection';
import { CollectionBanner } from '../components/CollectionBanner';
import { FinancesSection } from '../components/FinancesSection';
import { HomeHeader } from '../components/HomeHeader';
import { LatestPaymentsSection } from '../components/LatestPaymentsSection';
import { QuickActions } from '../components/QuickActions';
import { SetupChecklist } from '../components/SetupChecklist';
import { useAdminHomeQuery } from '../hooks/useAdminHomeQuery';

export function AdminHomeScreen(): ReactElement {
  const { t } = useTranslation('buildings');
  const { formatDate } = useFormatters();
  const currentMonth = useCurrentMonth();
  const query = useAdminHomeQuery();
  const subtitle = joinDetails(
    t('roles.admin'),
    formatDate(query.data?.month ?? currentMonth, 'monthYear'),
  );

  return (
    <Screen header={<HomeHeader subtitle={subtitle} />}>
      <QueryBoundary query={query} skeleton={{ hasSummary: true, rowCount: 3 }}>
        {home =>
          home.collection.flatCount === 0 && home.recentPayments.length === 0 ? (
            <ScrollContent canRefresh>
              <NoFlatsState />
            </ScrollContent>
          ) : (
            <>
              <ScrollContent hasFloatingButton canRefresh>
                <CollectionBanner {...home.collection} />
                {home.setup && <SetupChecklist progress={home.setup} />}
                <AttentionSection home={home} />
                <FinancesSection finances={home.finances} />
                <LatestPaymentsSection payments={home.recentPayments} />
              </ScrollContent>
              <QuickActions />
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
