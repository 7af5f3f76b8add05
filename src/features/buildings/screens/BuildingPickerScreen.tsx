import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../shared/application/sessionContext';
import { RowGroup } from '../../../shared/ui/components/Card';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { Section } from '../../../shared/ui/components/Section';
import { StatusChip } from '../../../shared/ui/components/StatusChip';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { CreateBuildingRow } from '../components/CreateBuildingRow';
import { AccountLinks } from '../components/AccountLinks';
import { useBuildingsQuery } from '../hooks/useBuildingsQuery';
import { useMembershipText } from '../hooks/useMembershipText';
import { useOpenBuilding } from '../hooks/useOpenBuilding';

export function BuildingPickerScreen(): ReactElement {
  const { t } = useTranslation('buildings');
  const navigation = useNavigation();
  const query = useBuildingsQuery();
  const openBuildingId = useSession()?.buildingId;
  const openBuilding = useOpenBuilding();
  const getMembershipText = useMembershipText();

  return (
    <Screen header={<ScreenHeader title={t('picker.title')} subtitle={t('picker.subtitle')} />}>
      <QueryBoundary query={query}>
        {buildings => (
          <ScrollContent canRefresh>
            <RowGroup>
              {buildings.map(building => (
                <ListRow
                  key={building.id}
                  title={building.name}
                  subtitle={getMembershipText(building)}
                  leading={<IconTile isLarge icon={Building} tone="accent" />}
                  trailing={
                    building.id === openBuildingId && (
                      <StatusChip tone="accent" icon={Check} label={t('picker.current')} />
                    )
                  }
                  onPress={() => openBuilding(building)}
                />
              ))}
            </RowGroup>
            <Section title={t('picker.addHeading')}>
              <RowGroup>
                <ListRow
                  title={t('picker.joinWithCode')}
                  subtitle={t('join.subtitle')}
                  leading={<IconTile icon={KeyRound} />}
                  onPress={() => navigation.navigate('Join')}
                />
                <CreateBuildingRow />
              </RowGroup>
            </Section>
            <AccountLinks />
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
