import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../shared/ui/components/Icon';
import { Text } from '../../../shared/ui/components/Text';
import { ToneSurface } from '../../../shared/ui/components/ToneSurface';

export function MeterCompleteBanner(): ReactElement {
  const { t } = useTranslation('caretaker');

  return (
    <ToneSurface
      accessible
      role="alert"
      aria-live="polite"
      tone="success"
      className="min-h-14 flex-row items-center justify-center gap-3 rounded-2xl px-4 py-2"
    >
      <Icon source={CircleCheck} size={26} color="success" />
      <Text
        maxFontSizeMultiplier={1.3}
        size="large"
        weight="bold"
        color="success"
        className="shrink"
      >
        {t('meter.complete')}
      </Text>
    </ToneSurface>
  );
}
