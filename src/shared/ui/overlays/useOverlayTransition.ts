import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

const ENTER_TIMING = { toValue: 1, duration: 260, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { toValue: 0, duration: 160, easing: Easing.in(Easing.quad) };

/**
 * Returns a value that animates to 1 while `isVisible` and to 0 otherwise, and calls `onHidden` at 0.
 * With reduced motion it changes at once.
 */
export function useOverlayTransition(isVisible: boolean, onHidden?: () => void): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  const notifyHidden = useEffectEvent(() => onHidden?.());

  useEffect(() => {
    const timing = isVisible ? ENTER_TIMING : EXIT_TIMING;
    let isCurrent = true;

    function finishTransition(): void {
      if (isCurrent && !isVisible) {
        notifyHidden();
      }
    }

    AccessibilityInfo.isReduceMotionEnabled().then(isMotionReduced => {
      if (!isCurrent) {
        return;
      }
      if (isMotionReduced) {
        progress.setValue(timing.toValue);
        finishTransition();
      } else {
        Animated.timing(progress, { ...timing, useNativeDriver: true }).start(finishTransition);
      }
    });

    return () => {
      isCurrent = false;
      progress.stopAnimation();
    };
  }, [isVisible, progress]);

  return progress;
}
