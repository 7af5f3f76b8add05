import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import type { ChoiceProps, Option } from '../components/options';
import { Text } from '../components/Text';
import { TouchTarget } from '../components/TouchTarget';
import { WrappingRow } from '../components/WrappingRow';
import { Sheet, type SlideOut } from './Sheet';

interface OptionSheetProps<Value> extends ChoiceProps<Value> {
  onClose: () => void;
  footer?: ReactNode;
}

export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
  footer,
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    onClose();
    onChange(selectedValue);
  }

  function renderOption(option: Option<Value>, slideOut: SlideOut): ReactElement {
    const isSelected = option.value === value;
    return (
      <TouchTarget
        key={String(option.value)}
        role="radio"
        aria-checked={isSelected}
        onPress={() => slideOut(() => selectValue(option.value))}
        minHeight={52}
        className={`flex-row items-center gap-3 rounded-xl px-3.5 py-2 ${isSelected ? 'bg-selection' : 'bg-card'}`}
      >
        {option.icon && <Icon source={option.icon} color="muted-foreground" />}
        <WrappingRow
          className="flex-1"
          trailing={
            option.description && <Text color="muted-foreground">{option.description}</Text>
          }
        >
          <Text size="row" weight={isSelected ? 'medium' : 'regular'}>
            {option.label}
          </Text>
        </WrappingRow>
        <View className="w-5">{isSelected && <Icon source={Check} color="primary" />}</View>
      </TouchTarget>
    );
  }

  return (
    <Sheet title={label} onClose={onClose}>
      {slideOut => (
        <>
          <View role="radiogroup" aria-label={label}>
            {options.map(option => renderOption(option, slideOut))}
          </View>
          {footer}
        </>
      )}
    </Sheet>
  );
}
