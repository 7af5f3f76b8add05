import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../shared/ui/components/Icon';
import { Text } from '../../../shared/ui/components/Text';
import { BACKSPACE_KEY } from '../domain/meter';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', BACKSPACE_KEY],
];

export function Keypad({ onKeyPress }: { onKeyPress: (key: string) => void }): ReactElement {
  const { t } = useTranslation('caretaker');
  const labelsByKey: Record<string, string> = {
    '.': t('meter.decimalPoint'),
    [BACKSPACE_KEY]: t('meter.backspace'),
  };

  return (
    <View className="grow gap-1.5">
      {KEY_ROWS.map(keys => (
        <View key={keys.join()} className="grow flex-row gap-1.5">
          {keys.map(key => (
            <Pressable
              key={key}
              role="button"
              aria-label={labelsByKey[key] ?? key}
              onPress={() => onKeyPress(key)}
              className="min-h-14 flex-1 items-center justify-center rounded-2xl border border-border bg-card active:bg-muted"
            >
              {key === BACKSPACE_KEY ? (
                <Icon source={Delete} size={32} />
              ) : (
                <Text size="display" weight="medium" maxFontSizeMultiplier={1.2}>
                  {key}
                </Text>
              )}
            </Pressable>
          ))}
        </View>
      ))}
    </View>
  );
}
