import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../../shared/ui/components/Text';
import { MeterIllustration } from '../../../shared/ui/illustrations/MeterIllustration';

/** Below this window height, the full-size display would push the keypad off the screen. */
const MIN_FULL_SIZE_HEIGHT = 720;

interface ReadingDisplayProps {
  flatLabel: string;
  previousReading: number | undefined;
  text: string;
}

export function ReadingDisplay({
  flatLabel,
  previousReading,
  text,
}: ReadingDisplayProps): ReactElement {
  const { t } = useTranslation('caretaker');
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;

  return (
    <View className={isCompact ? 'gap-1.5' : 'gap-3'}>
      <View
        className={`flex-row items-center gap-4 rounded-3xl bg-tile-blue px-4 ${isCompact ? 'py-0.5' : 'py-3.5'}`}
      >
        <MeterIllustration width={isCompact ? 52 : 96} />
        <View className="flex-1">
          <Text
            role="heading"
            aria-live="polite"
            size={isCompact ? 'title' : 'display'}
            weight="bold"
            maxFontSizeMultiplier={1.2}
          >
            {flatLabel}
          </Text>
          <Text size="large" maxFontSizeMultiplier={1.3}>
            {previousReading === undefined
              ? t('meter.noPrevious')
              : t('meter.previous', { previousReading })}
          </Text>
        </View>
      </View>
      <View
        accessible
        role="status"
        aria-label={t('meter.typedReading', { reading: text })}
        className={`items-center justify-center rounded-3xl border-2 border-primary bg-card px-2 ${isCompact ? 'min-h-14' : 'min-h-[88px]'}`}
      >
        {text ? (
          <Text size={isCompact ? 'display' : 'reading'} weight="bold" maxFontSizeMultiplier={1.1}>
            {text}
          </Text>
        ) : (
          <Text
            size="large"
            color="muted-foreground"
            className="text-center"
            maxFontSizeMultiplier={1.3}
          >
            {t('meter.prompt')}
          </Text>
        )}
      </View>
    </View>
  );
}
