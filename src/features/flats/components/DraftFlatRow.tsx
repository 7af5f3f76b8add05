import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '../../../shared/ui/components/Text';
import type { DraftFlat } from '../domain/flatLayout';

export const DRAFT_COLUMN_COUNT = 4;

interface DraftFlatRowProps {
  flats: DraftFlat[];
  onPressFlat: (flat: DraftFlat) => void;
}

export function DraftFlatRow({ flats, onPressFlat }: DraftFlatRowProps): ReactElement {
  const { t } = useTranslation('flats');

  return (
    <View className="-mx-1 flex-row pb-2">
      {flats.map(flat => (
        <View key={flat.number} className="w-1/4 px-1">
          <Pressable
            role="button"
            onPress={() => onPressFlat(flat)}
            className={`min-h-12 grow items-center justify-center rounded-xl border px-1 active:opacity-60 ${flat.isOwnFlat ? 'border-primary bg-accent' : 'border-border bg-card'}`}
          >
            <Text
              size="row"
              weight="medium"
              color={flat.isOwnFlat ? 'accent-foreground' : 'foreground'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {flat.number}
            </Text>
            {flat.isOwnFlat && (
              <Text
                size="caption"
                color="accent-foreground"
                maxFontSizeMultiplier={1.4}
                className="text-center"
              >
                {t('preview.ownFlat')}
              </Text>
            )}
          </Pressable>
        </View>
      ))}
    </View>
  );
}
