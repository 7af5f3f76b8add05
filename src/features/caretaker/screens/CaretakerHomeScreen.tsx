import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBuilding } from '../../../shared/application/buildingContext';
import { LanguageSelector } from '../../../shared/ui/components/LanguageSelector';
import { Text } from '../../../shared/ui/components/Text';
import { useDisclosure } from '../../../shared/ui/hooks/useDisclosure';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { useProfileQuery } from '../../profile';
import { AccountSheet } from '../components/AccountSheet';
import { HomeTiles } from '../components/HomeTiles';
import { RoundButton } from '../components/RoundButton';
import { SyncBanner } from '../components/SyncBanner';
import { useSnapshotRefresh } from '../hooks/useSnapshotRefresh';

export function CaretakerHomeScreen(): ReactElement {
  const { t } = useTranslation('caretaker');
  const building = useBuilding();
  const name = useProfileQuery().data?.name;
  const accountSheet = useDisclosure();
  useSnapshotRefresh();

  const header = (
    <View className="flex-row items-center gap-3 px-5 py-3">
      <View className="flex-1">
        <Text
          role="heading"
          size="title"
          weight="bold"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {t('home.greeting', { name })}
        </Text>
        <Text size="large" color="muted-foreground" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {building.name}
        </Text>
      </View>
      <RoundButton icon={User} label={t('account.title')} onPress={accountSheet.open} />
    </View>
  );

  return (
    <Screen header={header}>
      <ScrollContent canRefresh>
        <LanguageSelector />
        <HomeTiles />
        <SyncBanner />
      </ScrollContent>
      {accountSheet.isOpen && <AccountSheet onClose={accountSheet.close} />}
    </Screen>
  );
}
