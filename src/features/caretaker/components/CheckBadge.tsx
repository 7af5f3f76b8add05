import Check from 'lucide-react-native/icons/check';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Easing, View } from 'react-native';
import { Icon } from '../../../shared/ui/components/Icon';

const DURATION_MS = 260;
const OVERSHOOT = 3;

/** Scales in when `isChecked` becomes true, unless the user has enabled reduced motion. */
export function CheckBadge({ isChecked }: { isChecked: boolean }): ReactElement {
  const [scale] = useState(() => new Animated.Value(isChecked ? 1 : 0));

  useEffect(() => {
    if (!isChecked) {
      scale.setValue(0);
      return undefined;
    }
    AccessibilityInfo.isReduceMotionEnabled().then(isMotionReduced =>
      Animated.timing(scale, {
        toValue: 1,
        duration: isMotionReduced ? 0 : DURATION_MS,
        easing: Easing.out(Easing.back(OVERSHOOT)),
        useNativeDriver: true,
      }).start(),
    );
    return () => scale.stopAnimation();
  }, [isChecked, scale]);

  return (
    <View className="absolute right-2.5 top-2.5">
      {isChecked && (
        <Animated.View style={{ transform: [{ scale }] }}>
          <View className="h-9 w-9 items-center justify-center rounded-full bg-success">
            <Icon source={Check} size={22} strokeWidth={3} color="primary-foreground" />
          </View>
        </Animated.View>
      )}
    </View>
  );
}
