import { useEffect, useMemo } from 'react';
import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampNumber } from '../../../domain/math';
import { computePlacement, movePosition } from '../../../domain/overlay/placement';
import { MAX_SIZE_PCT, MIN_SIZE_PCT, type OverlayPosition } from '../../../domain/overlay/prefs';
import type { Size } from '../../../domain/types';

export interface OverlayGestureOptions {
  position: OverlayPosition;
  outputSize: Size;
  panelSize: Size;
  pointsPerPixel: number;
  /** Called when a gesture ends. */
  onChange: (position: OverlayPosition) => void;
}

export interface OverlayGesture {
  gesture: SimultaneousGesture;
  /** Follows the fingers on the UI thread, and `position` otherwise. */
  livePosition: SharedValue<OverlayPosition>;
}

export function useOverlayGesture(options: OverlayGestureOptions): OverlayGesture {
  const { outputSize, panelSize, pointsPerPixel, onChange } = options;
  const { xPct, yPct, sizePct } = options.position;
  const livePosition = useSharedValue({ xPct, yPct, sizePct });
  useEffect(() => livePosition.set({ xPct, yPct, sizePct }), [livePosition, xPct, yPct, sizePct]);

  const gesture = useMemo(() => {
    const commitPosition = (): void => {
      'worklet';
      const current = livePosition.get();
      const position = { ...current, sizePct: Math.round(current.sizePct) };
      livePosition.set(position);
      scheduleOnRN(onChange, position);
    };
    const pan = Gesture.Pan()
      .withTestId('overlay-pan')
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        'worklet';
        const current = livePosition.get();
        const { travel } = computePlacement(current, outputSize, panelSize);
        const offset = { x: changeX / pointsPerPixel, y: changeY / pointsPerPixel };
        livePosition.set(movePosition(current, offset, travel));
      })
      .onEnd(commitPosition);
    const pinch = Gesture.Pinch()
      .withTestId('overlay-pinch')
      .onChange(({ scaleChange }) => {
        'worklet';
        const current = livePosition.get();
        livePosition.set({
          ...current,
          sizePct: clampNumber(current.sizePct * scaleChange, MIN_SIZE_PCT, MAX_SIZE_PCT),
        });
      })
      .onEnd(commitPosition);
    return Gesture.Simultaneous(pan, pinch);
  }, [livePosition, onChange, outputSize, panelSize, pointsPerPixel]);

  return { gesture, livePosition };
}
