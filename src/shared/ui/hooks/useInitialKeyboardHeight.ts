import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

function getAndroidKeyboardHeight(): number {
  return Platform.OS === 'android' ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/**
 * The height of an Android keyboard that was open on mount, and 0 from the next keyboard event.
 * `KeyboardAvoidingView` reacts only to events, and Android sends none when the focus moves to
 * another screen's input. The height excludes the navigation bar.
 */
export function useInitialKeyboardHeight(): number {
  const [height, setHeight] = useState(getAndroidKeyboardHeight);

  useEffect(() => {
    const subscriptions = (['keyboardDidShow', 'keyboardDidHide'] as const).map(eventName =>
      Keyboard.addListener(eventName, () => setHeight(0)),
    );
    // The keyboard can close between the first render and the subscription.
    setHeight(getAndroidKeyboardHeight());
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return height;
}
