import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconSource } from '../components/Icon';
import { Text } from '../components/Text';

interface PickerButtonProps {
  label: string;
  valueText: string;
  icon?: IconSource;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerButton({ label, valueText, icon, onPress }: PickerButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${valueText}`}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-2.5 rounded-xl border border-border bg-card px-4 py-2 active:opacity-60"
    >
      {icon && <Icon source={icon} size={18} />}
      <Text size="row" className="flex-1">
        {valueText}
      </Text>
      <Icon source={ChevronDown} size={18} color="muted-foreground" />
    </Pressable>
  );
}
