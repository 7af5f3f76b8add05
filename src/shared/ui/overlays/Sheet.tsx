import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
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
import { QuestionContent } from './QuestionContent';
import { useDiscardQuestion } from './useDiscardQuestion';
import { useOverlayTransition } from './useOverlayTransition';

/** Slides the sheet out, then runs `action`. The sheet returns unless `action` unmounts it. */
export type SlideOut = (action: () => void) => void;

interface SheetProps {
  title: string;
  /** Set while closing would lose typed input. The sheet then asks before it closes. */
  isDirty?: boolean;
  onClose: () => void;
  /** A function, when a control in the sheet closes it. */
  children: ReactNode | ((slideOut: SlideOut) => ReactNode);
}

const styles = StyleSheet.create({ panel: { flexShrink: 1 }, hidden: { display: 'none' } });

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, isDirty, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollProps = useScrollToFocusedInput();
  const window = useWindowDimensions();
  const [exit, setExit] = useState<{ action: () => void } | null>(null);
  const discardQuestion = useDiscardQuestion();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const visibleTitle = isConfirmingDiscard ? discardQuestion.title : title;

  const progress = useOverlayTransition(exit === null, () => {
    setExit(null);
    setIsConfirmingDiscard(false);
    exit?.action();
  });
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [window.height, 0] });

  // A second tap during the animation does not replace the first one's action.
  const slideOut: SlideOut = action => setExit(currentExit => currentExit ?? { action });

  function closeSheet(): void {
    if (isConfirmingDiscard) {
      setIsConfirmingDiscard(false);
    } else if (isDirty) {
      Keyboard.dismiss();
      setIsConfirmingDiscard(true);
    } else {
      slideOut(onClose);
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={visibleTitle}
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
                {visibleTitle}
              </Text>
              <IconButton icon={X} label={t('close')} onPress={closeSheet} />
            </View>
            <ScrollView
              {...scrollProps}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 px-5 pb-5"
            >
              {/* The inputs stay mounted behind the question, so that they keep their state. */}
              <View className="gap-3" style={isConfirmingDiscard && styles.hidden}>
                {typeof children === 'function' ? children(slideOut) : children}
              </View>
              {isConfirmingDiscard && (
                <QuestionContent
                  question={discardQuestion}
                  onConfirm={() => slideOut(onClose)}
                  onCancel={() => setIsConfirmingDiscard(false)}
                />
              )}
            </ScrollView>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
