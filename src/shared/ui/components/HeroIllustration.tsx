import { useSyncExternalStore, type ReactElement } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { BuildingIllustration } from '../illustrations/BuildingIllustration';

const SHORT_WINDOW_HEIGHT = 720;
const SHORT_WINDOW_SCALE = 0.45;

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** Shrinks on a short screen and hides with the keyboard open, to keep the form below visible. */
export function HeroIllustration({ width }: { width: number }): ReactElement | null {
  const window = useWindowDimensions();
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  if (isKeyboardVisible) {
    return null;
  }

  const isShortWindow = window.height < SHORT_WINDOW_HEIGHT;
  return (
    <View className={`items-center ${isShortWindow ? '' : 'pb-1 pt-4'}`}>
      <BuildingIllustration width={isShortWindow ? width * SHORT_WINDOW_SCALE : width} />
    </View>
  );
}
