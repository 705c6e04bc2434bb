import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 64;

type ZoomViewProps = PropsWithChildren<{
  /** Called after a horizontal drag while not zoomed. */
  onSwipe?: (direction: 'left' | 'right') => void;
}>;

/** Pinch or double-tap to zoom, and drag to pan. */
export function ZoomView({ children, onSwipe }: ZoomViewProps) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const swipeOffset = useSharedValue(0);

  function clampOffset(offset: number, length: number): number {
    'worklet';
    const limit = (length * (scale.get() - 1)) / 2;
    return clamp(offset, -limit, limit);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width));
      offsetY.set(clampOffset(offsetY.get() + changeY, height));
    }),
    Gesture.Pan()
      .enabled(onSwipe !== undefined)
      .maxPointers(1)
      .onChange(({ translationX }) => swipeOffset.set(scale.get() === 1 ? translationX : 0))
      .onEnd(({ translationX }, isCompleted) => {
        const isSwipe = scale.get() === 1 && Math.abs(translationX) >= MIN_SWIPE_DISTANCE;
        if (onSwipe && isCompleted && isSwipe) {
          scheduleOnRN(onSwipe, translationX < 0 ? 'left' : 'right');
        }
        swipeOffset.set(withTiming(0));
      }),
    Gesture.Tap()
      .maxDistance(MIN_SWIPE_DISTANCE)
      .numberOfTaps(2)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
  );

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width) + swipeOffset.get() },
      { translateY: clampOffset(offsetY.get(), height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
