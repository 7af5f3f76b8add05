import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions } from 'react-native';
import { Text } from '../../../shared/ui/components/Text';
import type { Illustration } from './illustrations';

const MIN_ILLUSTRATION_WIDTH = 64;
const MAX_ILLUSTRATION_WIDTH = 132;
/** The height that Home needs besides its two rows of illustrations. */
const RESERVED_HEIGHT = 500;
/** Keeps a tile without a count aligned with its neighbour. */
const EMPTY_LINE = '\u00a0';

interface HomeTileProps {
  label: string;
  count?: string;
  illustration: Illustration;
  colorClass: string;
  onPress: () => void;
}

export function HomeTile({
  label,
  count = EMPTY_LINE,
  illustration: Picture,
  colorClass,
  onPress,
}: HomeTileProps): ReactElement {
  const availableHeight = (useWindowDimensions().height - RESERVED_HEIGHT) / 2;

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`flex-1 items-center justify-center gap-1 rounded-3xl px-1 py-2 active:opacity-70 ${colorClass}`}
    >
      <Picture
        width={Math.min(MAX_ILLUSTRATION_WIDTH, Math.max(MIN_ILLUSTRATION_WIDTH, availableHeight))}
      />
      <Text size="tile" weight="bold" className="text-center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      <Text size="large" weight="medium" color="muted-foreground" maxFontSizeMultiplier={1.2}>
        {count}
      </Text>
    </Pressable>
  );
}
