import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { clampNumber } from '../../domain/math';
import type { Size } from '../../domain/types';

const MAX_SCALE = 5;

export interface ZoomablePhotoProps {
  uri: string;
  pageSize: Size;
  accessibilityLabel: string;
}

/** Zooms around the fingers during a pinch, and returns to its fitted size afterwards. */
export function ZoomablePhoto({
  uri,
  pageSize: { width, height },
  accessibilityLabel,
}: ZoomablePhotoProps): ReactElement {
  const scale = useSharedValue(1);
  const focalPoint = useSharedValue({ x: 0, y: 0 });
  const pinch = Gesture.Pinch()
    .onUpdate(event => {
      scale.value = clampNumber(event.scale, 1, MAX_SCALE);
      if (event.numberOfPointers === 2) {
        focalPoint.value = { x: event.focalX - width / 2, y: event.focalY - height / 2 };
      }
    })
    .onFinalize(() => {
      scale.value = withTiming(1, { duration: 220 });
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focalPoint.value.x * (1 - scale.value) },
      { translateY: focalPoint.value.y * (1 - scale.value) },
      { scale: scale.value },
    ],
  }));
  return (
    <GestureDetector gesture={pinch} touchAction="pan-x">
      <View collapsable={false} style={styles.fill}>
        <Animated.Image
          accessible
          accessibilityLabel={accessibilityLabel}
          source={{ uri }}
          resizeMode="contain"
          style={[styles.fill, zoomStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
