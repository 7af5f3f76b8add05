import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useBuilding } from '../../../shared/application/buildingContext';
import { Icon } from '../../../shared/ui/components/Icon';
import { Text } from '../../../shared/ui/components/Text';
import { InboxButton } from '../../notifications';

export function HomeHeader({ subtitle }: { subtitle: string }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { name } = useBuilding();

  return (
    <View className="min-h-[72px] flex-row items-center gap-3 px-5 py-2.5">
      <Pressable
        role="button"
        accessibilityHint={t('switchBuilding')}
        onPress={() => navigation.navigate('BuildingPicker')}
        className="flex-1 active:opacity-60"
      >
        <View className="flex-row items-center gap-1">
          <Text
            size="title"
            weight="bold"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="shrink"
          >
            {name}
          </Text>
          <Icon source={ChevronDown} />
        </View>
        <Text color="muted-foreground" numberOfLines={1}>
          {subtitle}
        </Text>
      </Pressable>
      <InboxButton />
    </View>
  );
}
