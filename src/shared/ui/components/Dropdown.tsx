import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useDisclosure } from '../hooks/useDisclosure';
import { OptionSheet } from '../overlays/OptionSheet';
import { Icon } from './Icon';
import type { ChoiceProps } from './options';
import { Text } from './Text';
import { TouchTarget } from './TouchTarget';

/** A compact filter. Its parent must wrap, because a long label takes a row of its own. */
export function Dropdown<Value>(props: ChoiceProps<Value>): ReactElement {
  const sheet = useDisclosure();
  const selectedLabel = props.options.find(option => option.value === props.value)?.label;

  return (
    <>
      <TouchTarget
        role="button"
        aria-label={`${props.label}: ${selectedLabel}`}
        onPress={sheet.open}
        className="max-w-full flex-row items-center gap-1 rounded-xl border border-border bg-card px-3.5"
      >
        <Text weight="medium" className="shrink">
          {selectedLabel}
        </Text>
        <Icon source={ChevronDown} size={16} />
      </TouchTarget>
      {sheet.isOpen && <OptionSheet {...props} onClose={sheet.close} />}
    </>
  );
}
