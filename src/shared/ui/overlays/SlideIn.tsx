import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Easing, StyleSheet } from 'react-native';

const DURATION_MS = 200;
const START_OFFSET = 32;

const styles = StyleSheet.create({ container: { flexShrink: 1 } });

/** Slides its children up on mount, unless the user has enabled reduced motion. */
export function SlideIn({ children }: { children: ReactNode }): ReactElement {
  const [translateY] = useState(() => new Animated.Value(START_OFFSET));

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(isMotionReduced =>
      Animated.timing(translateY, {
        toValue: 0,
        duration: isMotionReduced ? 0 : DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start(),
    );
    return () => translateY.stopAnimation();
  }, [translateY]);

  return (
    <Animated.View style={[styles.container, { transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
