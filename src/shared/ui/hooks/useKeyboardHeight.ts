import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = (['keyboardDidShow', 'keyboardDidHide'] as const).map(eventName =>
    Keyboard.addListener(eventName, listener),
  );
  return () => subscriptions.forEach(subscription => subscription.remove());
}

function getKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/** 0 while the keyboard is closed. On Android the height excludes the navigation bar. */
export function useKeyboardHeight(): number {
  return useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);
}
