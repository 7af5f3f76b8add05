import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../shared/ui/components/Text';
import { RoundButton } from './RoundButton';

export function CaretakerHeader({ title, count }: { title: string; count?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="flex-row items-center gap-3 px-5 py-2.5">
      <RoundButton icon={ArrowLeft} label={t('back')} onPress={navigation.goBack} />
      <Text
        role="heading"
        size="tile"
        weight="bold"
        className="flex-1"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Text>
      {count ? (
        <Text size="heading" weight="bold" color="muted-foreground" maxFontSizeMultiplier={1.3}>
          {count}
        </Text>
      ) : null}
    </View>
  );
}
