import { useState } from 'react';
import { Keyboard } from 'react-native';

export interface FormStep<Name = string> {
  name: Name;
  /** Starts at 1. */
  number: number;
  count: number;
  goForward: () => void;
  goBack: () => void;
}

export function useFormSteps<Name>(
  names: readonly [Name, ...Name[]],
  onStepChange: () => void,
): FormStep<Name> {
  const [name, setName] = useState(names[0]);
  const index = names.indexOf(name);

  function goToIndex(nextIndex: number): void {
    Keyboard.dismiss();
    setName(names[nextIndex] ?? name);
    onStepChange();
  }

  return {
    name,
    number: index + 1,
    count: names.length,
    goForward: () => goToIndex(index + 1),
    goBack: () => goToIndex(index - 1),
  };
}
