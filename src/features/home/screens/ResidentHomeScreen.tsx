import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import type { MemberFlat } from '../../../shared/infrastructure/api/generated';
import { Section } from '../../../shared/ui/components/Section';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { QueryPlaceholder } from '../../../shared/ui/states/QueryPlaceholder';
import { useMembershipText } from '../../buildings';
import { CorpusCard, useFinancesQuery } from '../../finances';
import { RecentFlatPayments, useFlatBalanceQuery } from '../../payments';
import { FlatDuesBanner } from '../components/FlatDuesBanner';
import { HomeHeader } from '../components/HomeHeader';

function FlatOverview({ flat }: { flat: MemberFlat }): ReactElement {
  const { t } = useTranslation('home');
  const query = useFlatBalanceQuery(flat.id);
  if (!query.data) {
    return <QueryPlaceholder query={query} skeleton={{ hasSummary: true, rowCount: 2 }} />;
  }

  return (
    <>
      <FlatDuesBanner balance={query.data} />
      <RecentFlatPayments title={t('yourPayments')} flat={flat} maxCount={2} />
    </>
  );
}

export function ResidentHomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const building = useBuilding();
  const getMembershipText = useMembershipText();
  const query = useFinancesQuery();

  return (
    <Screen header={<HomeHeader subtitle={getMembershipText(building)} />}>
      <QueryBoundary query={query} skeleton={{ hasSummary: true, rowCount: 2 }}>
        {finances => (
          <ScrollContent canRefresh>
            {building.flats.map(flat => (
              <FlatOverview key={flat.id} flat={flat} />
            ))}
            <Section title={t('buildingFinances')}>
              <CorpusCard finances={finances} />
            </Section>
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
