import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { useResidentHomeQuery } from '../hooks/useResidentHomeQuery';
import { ClaimNotice } from './ClaimNotice';
import { FinancesSection } from './FinancesSection';
import { FlatDuesBanner } from './FlatDuesBanner';
import { FlatPaymentsSection } from './FlatPaymentsSection';
import { NoOwnFlatState } from './NoOwnFlatState';

interface ResidentOverviewProps {
  flatId?: string;
  /** Rendered below the dues. */
  children?: ReactNode;
}

/** The dues and payments of the user's flats, or only of `flatId`, and the building's finances. */
export function ResidentOverview({ flatId, children }: ResidentOverviewProps): ReactElement {
  const { t } = useTranslation('home');
  const query = useResidentHomeQuery();
  const flats = query.data?.flats.filter(flat => !flatId || flat.flatId === flatId) ?? [];
  const hasSeveralFlats = flats.length > 1;

  return (
    <QueryBoundary query={query} skeleton={{ hasSummary: true, rowCount: 2 }}>
      {home => (
        <ScrollContent canRefresh>
          {flats.length === 0 && <NoOwnFlatState />}
          {flats.map(flat => (
            <Fragment key={flat.flatId}>
              <FlatDuesBanner flat={flat} hasFlatLabel={hasSeveralFlats} />
              {flat.claims.map(claim => (
                <ClaimNotice key={claim.id} claim={claim} />
              ))}
            </Fragment>
          ))}
          {children}
          {flats.map(flat => (
            <FlatPaymentsSection
              key={flat.flatId}
              title={joinDetails(t('yourPayments'), hasSeveralFlats && flat.flatLabel)}
              flat={flat}
            />
          ))}
          <FinancesSection finances={home.finances} />
        </ScrollContent>
      )}
    </QueryBoundary>
  );
}
