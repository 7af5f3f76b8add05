import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import Building from 'lucide-react-native/icons/building';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { formatAmount } from '../../../shared/domain/money';
import type { Settings } from '../../../shared/infrastructure/api/generated';
import { RowGroup } from '../../../shared/ui/components/Card';
import { Section } from '../../../shared/ui/components/Section';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { DueSettingsSection } from '../components/DueSettingsSection';
import { SettingRow } from '../components/SettingRow';
import { useSettingsQuery } from '../hooks/queries';

function OpeningSection({ settings }: { settings: Settings }): ReactElement {
  const { t } = useTranslation(['settings', 'dues']);
  const navigation = useNavigation();

  return (
    <Section title={t('sections.opening')}>
      <RowGroup>
        <SettingRow
          icon={Landmark}
          tone="success"
          title={t('corpusOpening.title')}
          subtitle={formatAmount(settings.corpusOpening)}
          onPress={() => navigation.navigate('CorpusOpening', { settings })}
        />
        <SettingRow
          icon={BookOpen}
          tone="success"
          title={t('dues:opening.title')}
          subtitle={t('summaries.openingBalances')}
          onPress={() => navigation.navigate('OpeningBalances')}
        />
      </RowGroup>
    </Section>
  );
}

function BuildingSection({ settings }: { settings: Settings }): ReactElement {
  const { t } = useTranslation(['settings', 'navigation']);
  const navigation = useNavigation();
  const links = [
    { route: 'Members', icon: Users },
    { route: 'Vendors', icon: Wrench },
    { route: 'Handovers', icon: ArrowLeftRight },
  ] as const;

  return (
    <Section title={t('navigation:sections.building')}>
      <RowGroup>
        <SettingRow
          icon={Building}
          tone="neutral"
          title={t('name')}
          subtitle={settings.name}
          onPress={() => navigation.navigate('BuildingName', { settings })}
        />
        <SettingRow
          icon={ShieldUser}
          tone="neutral"
          title={t('caretakerCode')}
          subtitle={t('summaries.caretakerCode')}
          onPress={() => navigation.navigate('Members', { section: 'caretakers' })}
        />
        {links.map(({ route, icon }) => (
          <SettingRow
            key={route}
            icon={icon}
            tone="neutral"
            title={t(`navigation:menu.${route}`)}
            subtitle={t(`summaries.${route}`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('navigation');

  return (
    <Screen header={<ScreenHeader title={t('menu.Settings')} subtitle={useBuilding().name} />}>
      <QueryBoundary query={useSettingsQuery()} skeleton={{ rowCount: 8 }}>
        {settings => (
          <ScrollContent canRefresh>
            <DueSettingsSection settings={settings} />
            <OpeningSection settings={settings} />
            <BuildingSection settings={settings} />
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
