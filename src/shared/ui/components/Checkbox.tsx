import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { TouchTarget } from './TouchTarget';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onToggle: () => void;
}

/** The touch target fills the height of its row. */
export function Checkbox({ label, isChecked, onToggle }: CheckboxProps): ReactElement {
  const colorClass = isChecked ? 'border-primary bg-primary' : 'border-muted-foreground bg-card';
  return (
    <TouchTarget
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onToggle}
      className="w-[52px] justify-center self-stretch pl-4"
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded-[7px] border-[1.5px] ${colorClass}`}
      >
        {isChecked && <Icon source={Check} size={16} strokeWidth={3} color="primary-foreground" />}
      </View>
    </TouchTarget>
  );
}
