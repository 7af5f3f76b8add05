import type { ReactElement } from 'react';
import { useBuilding } from '../../../shared/application/buildingContext';
import { Screen } from '../../../shared/ui/layout/Screen';
import { LatestAnnouncementCard } from '../../announcements';
import { useMembershipText } from '../../buildings';
import { HomeHeader } from '../components/HomeHeader';
import { ResidentOverview } from '../components/ResidentOverview';

export function ResidentHomeScreen(): ReactElement {
  const building = useBuilding();
  const getMembershipText = useMembershipText();

  return (
    <Screen header={<HomeHeader subtitle={getMembershipText(building)} />}>
      <ResidentOverview>
        <LatestAnnouncementCard />
      </ResidentOverview>
    </Screen>
  );
}
