import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Text } from '../../../shared/ui/components/Text';
import { CheckBadge } from './CheckBadge';
import type { Illustration } from './illustrations';

interface CheckTileProps {
  role: 'checkbox' | 'radio';
  label: string;
  illustration: Illustration;
  illustrationWidth: number;
  isChecked: boolean;
  onPress: () => void;
}

export function CheckTile({
  role,
  label,
  illustration: Picture,
  illustrationWidth,
  isChecked,
  onPress,
}: CheckTileProps): ReactElement {
  const colorClass = isChecked ? 'border-success bg-done' : 'border-border bg-tile-neutral';

  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      onPress={() => onPress()}
      className={`grow items-center justify-center gap-1 rounded-3xl border-2 px-1 py-3 active:opacity-70 ${colorClass}`}
    >
      <Picture width={illustrationWidth} />
      <Text
        size="heading"
        weight="bold"
        color={isChecked ? 'done-foreground' : 'foreground'}
        className="text-center"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
      <CheckBadge isChecked={isChecked} />
    </Pressable>
  );
}
