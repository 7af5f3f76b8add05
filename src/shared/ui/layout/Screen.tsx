import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useInitialKeyboardHeight } from '../hooks/useInitialKeyboardHeight';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned above the keyboard, the tab bar or the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The root of every screen. `padding` applies on Android too, which no longer resizes the window. */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const initialKeyboardHeight = useInitialKeyboardHeight();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      className="flex-1 bg-background"
    >
      <View style={{ paddingTop: insets.top }}>{header}</View>
      <View className="flex-1">{children}</View>
      <View
        className={footer ? 'border-t border-border bg-card' : ''}
        style={{ paddingBottom: bottomInset + initialKeyboardHeight }}
      >
        {footer ? <View className="gap-3 px-5 py-3">{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
