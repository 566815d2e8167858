import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

export const ReducedMotionContext = createContext(false);

export function useIsMotionReduced(): boolean {
  return useContext(ReducedMotionContext);
}

/** Follows the phone's setting. App calls it once and provides the value. */
export function useSystemReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}

/** Returns a value that eases from `initialValue` to each new `toValue` on the native driver. */
export function useTimedValue(toValue: number, durationMs: number, initialValue = toValue) {
  const isMotionReduced = useIsMotionReduced();
  const [value] = useState(() => new Animated.Value(isMotionReduced ? toValue : initialValue));

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue,
      duration: isMotionReduced ? 0 : durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [value, toValue, durationMs, isMotionReduced]);

  return value;
}
