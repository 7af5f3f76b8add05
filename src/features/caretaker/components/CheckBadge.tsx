import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { Icon } from '../../../shared/ui/components/Icon';
import { useOverlayTransition } from '../../../shared/ui/overlays/useOverlayTransition';

const SCALE_RANGE = { inputRange: [0, 0.8, 1], outputRange: [0, 1.3, 1] };

/** Scales in and out over a tile's corner. With reduced motion it changes at once. */
export function CheckBadge({ isChecked }: { isChecked: boolean }): ReactElement {
  const progress = useOverlayTransition(isChecked);
  const scale = progress.interpolate(SCALE_RANGE);

  return (
    <View className="absolute right-2.5 top-2.5">
      <Animated.View style={{ opacity: progress, transform: [{ scale }] }}>
        <View className="h-9 w-9 items-center justify-center rounded-full bg-success">
          <Icon source={Check} size={22} strokeWidth={3} color="primary-foreground" />
        </View>
      </Animated.View>
    </View>
  );
}
