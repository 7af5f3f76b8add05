import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { WrappingRow } from '../components/WrappingRow';
import { MAX_HEADER_FONT_SCALE } from '../theme/tokens';

const MIN_TITLE_WIDTH = 88;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string | null;
  action?: ReactNode;
}

/** A pushed screen has a back button. A tab, or the first screen of a stack, has a larger title. */
export function ScreenHeader({ title, subtitle, action }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isPushed = useNavigationState(
    state => state.type === 'stack' && state.routes[0]?.key !== route.key,
  );

  return (
    <View
      className={`min-h-[72px] flex-row items-center gap-1.5 py-2.5 pr-5 ${isPushed ? 'pl-2' : 'pl-5'}`}
    >
      {isPushed && <IconButton icon={ChevronLeft} label={t('back')} onPress={navigation.goBack} />}
      <WrappingRow className="flex-1" minTextWidth={MIN_TITLE_WIDTH} trailing={action}>
        <Text
          role="heading"
          size={isPushed ? 'heading' : 'title'}
          weight="bold"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            color="muted-foreground"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </WrappingRow>
    </View>
  );
}
