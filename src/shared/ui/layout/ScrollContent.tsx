import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';

interface ScrollContentProps {
  children: ReactNode;
  canRefresh?: boolean;
  /** Adds bottom padding, so that the last card scrolls clear of the button. */
  hasFloatingButton?: boolean;
  /** Each change to a defined value scrolls to the top, without remounting `children`. */
  scrollToTopKey?: number;
}

export function ScrollContent({
  children,
  canRefresh,
  hasFloatingButton,
  scrollToTopKey,
}: ScrollContentProps): ReactElement {
  const refreshControl = usePullToRefresh();
  const scrollProps = useScrollToFocusedInput();

  useEffect(() => {
    if (scrollToTopKey !== undefined) {
      scrollProps.ref.current?.scrollTo({ y: 0, animated: false });
    }
  }, [scrollProps.ref, scrollToTopKey]);

  return (
    <ScrollView
      {...scrollProps}
      keyboardShouldPersistTaps="handled"
      refreshControl={canRefresh ? refreshControl : undefined}
      contentContainerClassName={`grow gap-3 px-5 ${hasFloatingButton ? 'pb-24' : 'pb-5'}`}
    >
      {children}
    </ScrollView>
  );
}
