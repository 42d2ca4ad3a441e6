import { useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';
import type { ReactVideoProps } from 'react-native-video';

/**
 * Stands in for react-native-video's native player. `seek` reports the new time at once; tests
 * simulate playback with `fireEvent(screen.getByTestId('video'), 'progress', { currentTime })`.
 */
export function FakeVideo({ ref, ...props }: ReactVideoProps & { ref?: Ref<object> }) {
  useImperativeHandle(ref, () => ({
    seek: (timeS: number) => props.onSeek?.({ currentTime: timeS, seekTime: timeS }),
    pause() {},
    resume() {},
  }));
  return <View testID="video" {...props} />;
}
