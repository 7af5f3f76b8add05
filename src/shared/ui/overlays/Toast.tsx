import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { useOverlayTransition } from './useOverlayTransition';

const TOAST_ICONS = { success: CircleCheck, error: CircleAlert };
const DISPLAY_DURATION_MS = 4_000;
const HIDDEN_OFFSET = 24;
/** Clears the tab bar together with a floating button or a footer. */
const BOTTOM_OFFSET = 148;

export type ToastKind = keyof typeof TOAST_ICONS;

interface ToastProps {
  message: string;
  kind: ToastKind;
  onHidden: () => void;
}

export function Toast({ message, kind, onHidden }: ToastProps): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const [isVisible, setIsVisible] = useState(true);
  const progress = useOverlayTransition(isVisible, onHidden);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [HIDDEN_OFFSET, 0] });

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(false), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View
      className="pointer-events-none absolute bottom-0 left-3 right-3"
      style={{ marginBottom: insets.bottom + keyboardHeight + BOTTOM_OFFSET }}
    >
      <Animated.View style={{ opacity: progress, transform: [{ translateY }] }}>
        <View
          role="status"
          className="min-h-14 flex-row items-center gap-3 rounded-xl bg-foreground px-4 py-2"
        >
          <Icon source={TOAST_ICONS[kind]} color="background" />
          <Text weight="medium" color="background" className="flex-1">
            {message}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}
