import { useState } from 'react';
import { Keyboard } from 'react-native';

export interface Disclosure {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** The visibility of a sheet or picker. */
export function useDisclosure(isInitiallyOpen = false): Disclosure {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);

  return {
    isOpen,
    open: () => {
      Keyboard.dismiss();
      setIsOpen(true);
    },
    close: () => setIsOpen(false),
  };
}
