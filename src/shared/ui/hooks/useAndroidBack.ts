import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the action of Android's back button while the caller's screen has the focus. */
export function useAndroidBack(onBack: () => void, isEnabled = true): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !isEnabled) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack, isEnabled]),
  );
}
