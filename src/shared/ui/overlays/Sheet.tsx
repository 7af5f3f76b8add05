import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';
import { useOverlayTransition } from './useOverlayTransition';

/** Slides the sheet out, then runs `action`. The sheet returns unless `action` unmounts it. */
export type SlideOut = (action: () => void) => void;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** A function, when a control in the sheet closes it. */
  children: ReactNode | ((slideOut: SlideOut) => ReactNode);
}

const styles = StyleSheet.create({ panel: { flexShrink: 1 } });

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollProps = useScrollToFocusedInput();
  const window = useWindowDimensions();
  const [exit, setExit] = useState<{ action: () => void } | null>(null);

  const progress = useOverlayTransition(exit === null, () => {
    setExit(null);
    exit?.action();
  });
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [window.height, 0] });

  // A second tap during the animation does not replace the first one's action.
  const slideOut: SlideOut = action => setExit(currentExit => currentExit ?? { action });
  const closeSheet = (): void => slideOut(onClose);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={closeSheet}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { opacity: progress }]}>
        <View className="flex-1 bg-scrim" />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        className="flex-1"
      >
        <Pressable aria-hidden tabIndex={-1} onPress={closeSheet} className="min-h-24 grow" />
        <Animated.View style={[styles.panel, { transform: [{ translateY }] }]}>
          <View
            onAccessibilityEscape={closeSheet}
            className="shrink rounded-t-3xl bg-card"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center gap-2 py-3 pl-5 pr-2.5">
              <Text role="heading" size="heading" weight="bold" className="flex-1">
                {title}
              </Text>
              <IconButton icon={X} label={t('close')} onPress={closeSheet} />
            </View>
            <ScrollView
              {...scrollProps}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 px-5 pb-5"
            >
              {typeof children === 'function' ? children(slideOut) : children}
            </ScrollView>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
