import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Icon, type IconSource } from '../components/Icon';
import { Text } from '../components/Text';
import { TouchTarget } from '../components/TouchTarget';

interface PickerButtonProps {
  label: string;
  valueText: string;
  icon?: IconSource;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerButton({ label, valueText, icon, onPress }: PickerButtonProps): ReactElement {
  return (
    <TouchTarget
      role="button"
      aria-label={`${label}: ${valueText}`}
      onPress={onPress}
      minHeight={52}
      className="flex-row items-center gap-2.5 rounded-xl border border-border bg-card px-4 py-2"
    >
      {icon && <Icon source={icon} size={18} />}
      <Text size="row" className="flex-1">
        {valueText}
      </Text>
      <Icon source={ChevronDown} size={18} color="muted-foreground" />
    </TouchTarget>
  );
}
