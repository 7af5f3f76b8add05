import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Cog from 'lucide-react-native/icons/cog';
import Droplets from 'lucide-react-native/icons/droplets';
import LightbulbOff from 'lucide-react-native/icons/lightbulb-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../shared/ui/components/Icon';
import { Text } from '../../../shared/ui/components/Text';
import { TileGrid } from './TileGrid';

const PROBLEMS = [
  { name: 'leak', icon: Droplets },
  { name: 'lift', icon: ArrowUpDown },
  { name: 'light', icon: LightbulbOff },
  { name: 'motor', icon: Cog },
] as const;

interface CommonProblemsProps {
  note: string;
  onSelect: (note: string) => void;
}

/** Fills the note without typing. Hidden once the note is typed, so that a tap cannot replace it. */
export function CommonProblems({ note, onSelect }: CommonProblemsProps): ReactElement | null {
  const { t } = useTranslation('caretaker');
  const problems = PROBLEMS.map(({ name, icon }) => ({
    icon,
    label: t(`problem.suggestions.${name}`),
  }));

  if (note !== '' && problems.every(({ label }) => label !== note)) {
    return null;
  }
  return (
    <View role="radiogroup" aria-label={t('problem.commonProblems')}>
      <TileGrid>
        {problems.map(({ icon, label }) => {
          const isSelected = label === note;
          return (
            <Pressable
              key={label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(isSelected ? '' : label)}
              className={`grow items-center gap-1 rounded-2xl border-2 px-1 py-2.5 active:opacity-70 ${isSelected ? 'border-success bg-done' : 'border-border bg-card'}`}
            >
              <Icon source={icon} size={34} color={isSelected ? 'done-foreground' : 'primary'} />
              <Text
                size="large"
                weight="medium"
                color={isSelected ? 'done-foreground' : 'foreground'}
                className="text-center"
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </TileGrid>
    </View>
  );
}
