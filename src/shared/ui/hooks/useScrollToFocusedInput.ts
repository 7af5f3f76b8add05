import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

/** Leaves room for the hint or error under the input. */
const BOTTOM_MARGIN = 40;

type ScrollProps = Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> & {
  ref: RefObject<ScrollView | null>;
};

/**
 * Returns props that make a `ScrollView` reveal its focused input once the keyboard has opened.
 * iOS does not do this for a multiline input.
 */
export function useScrollToFocusedInput(): ScrollProps {
  const ref = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const viewport = ref.current?.getNativeScrollRef();
      const input = TextInput.State.currentlyFocusedInput();

      viewport?.measureInWindow((_x, _y, _width, viewportHeight) =>
        // `top` is relative to the content. The callback is not called for another view's input.
        input?.measureLayout(viewport, (_left, top, _inputWidth, height) => {
          const minOffset = Math.min(top, top + height + BOTTOM_MARGIN - viewportHeight);
          if (minOffset > scrollOffset.current) {
            ref.current?.scrollTo({ y: minOffset });
          }
        }),
      );
    });
    return () => subscription.remove();
  }, []);

  return {
    ref,
    scrollEventThrottle: 100,
    onScroll: event => {
      scrollOffset.current = event.nativeEvent.contentOffset.y;
    },
  };
}
