import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, View } from 'react-native';
import { RowGroup } from '../components/Card';

export interface SkeletonShape {
  /** A banner or summary card above the rows. */
  hasSummary?: boolean;
  rowCount?: number;
}

const PULSE_TIMING = { duration: 800, useNativeDriver: true, isInteraction: false };

/** Stays at 1 with reduced motion. */
function usePulsingOpacity(): Animated.Value {
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    let isMounted = true;
    const pulse = Animated.loop(
      Animated.sequence([
        Animated.timing(opacity, { ...PULSE_TIMING, toValue: 0.5 }),
        Animated.timing(opacity, { ...PULSE_TIMING, toValue: 1 }),
      ]),
    );
    AccessibilityInfo.isReduceMotionEnabled().then(isMotionReduced => {
      if (isMounted && !isMotionReduced) {
        pulse.start();
      }
    });

    return () => {
      isMounted = false;
      pulse.stop();
    };
  }, [opacity]);

  return opacity;
}

export function Skeleton({ hasSummary, rowCount = 6 }: SkeletonShape): ReactElement {
  const { t } = useTranslation();
  const opacity = usePulsingOpacity();

  return (
    <Animated.View style={{ opacity }}>
      <View accessible role="progressbar" aria-label={t('loading')} className="gap-3">
        {hasSummary && (
          <View className="gap-4 rounded-2xl border border-border bg-card p-5">
            <View className="h-3 w-2/5 rounded-full bg-border" />
            <View className="h-8 w-3/5 rounded-lg bg-border" />
            <View className="h-3 rounded-full bg-border" />
          </View>
        )}
        <RowGroup>
          {Array.from({ length: rowCount }, (_, index) => (
            <View key={index} className="h-[68px] flex-row items-center gap-3 px-4">
              <View className="h-10 w-10 rounded-xl bg-border" />
              <View className="flex-1 gap-2">
                <View className="h-3.5 w-2/5 rounded-full bg-border" />
                <View className="h-3 w-3/4 rounded-full bg-border" />
              </View>
              <View className="h-3.5 w-16 rounded-full bg-border" />
            </View>
          ))}
        </RowGroup>
      </View>
    </Animated.View>
  );
}
