import { useState, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useIsMotionReduced, useTimedValue } from '../../hooks/useMotion';

const SWIPE_DISTANCE = 90;
const FLIP_DURATION_MS = 300;

export const SWIPE_GESTURE_ID = 'flashcard-swipe';

interface SwipeableCardProps {
  /** Turns the card in from its edge when it mounts. */
  isFlipping: boolean;
  isSwipeable: boolean;
  onSwipe: (isRightward: boolean) => void;
  children: ReactNode;
}

export function SwipeableCard({ isFlipping, isSwipeable, onSwipe, children }: SwipeableCardProps) {
  const isMotionReduced = useIsMotionReduced();
  const [translateX] = useState(() => new Animated.Value(0));
  const flipProgress = useTimedValue(1, FLIP_DURATION_MS, isFlipping ? 0 : 1);

  const swipe = Gesture.Pan()
    .withTestId(SWIPE_GESTURE_ID)
    .enabled(isSwipeable)
    .runOnJS(true)
    .activeOffsetX([-12, 12])
    .failOffsetY([-24, 24])
    .onUpdate(event => translateX.setValue(event.translationX))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_DISTANCE) onSwipe(translationX > 0);
      if (isMotionReduced) translateX.setValue(0);
      else Animated.spring(translateX, { toValue: 0, useNativeDriver: true }).start();
    });

  const transform = [
    { perspective: 900 },
    { translateX },
    { rotateZ: translateX.interpolate({ inputRange: [0, 200], outputRange: ['0deg', '8deg'] }) },
    { rotateY: flipProgress.interpolate({ inputRange: [0, 1], outputRange: ['-90deg', '0deg'] }) },
  ];
  return (
    <GestureDetector gesture={swipe}>
      {/* The touch area stays whole while the card is edge-on. */}
      <View collapsable={false}>
        <Animated.View style={{ transform }}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
