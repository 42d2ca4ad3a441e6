import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clampNumber } from '../../domain/math';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';

export interface HeroScrollViewProps {
  children: ReactNode;
  bounces?: boolean;
}

/** For content that starts under the status bar. A backdrop fades in behind the bar on scroll. */
export function HeroScrollView({ children, bounces }: HeroScrollViewProps): ReactElement {
  const height = useSafeAreaInsets().top;
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.value = event.contentOffset.y;
  });
  const backdropOpacity = useAnimatedStyle(() => ({
    opacity: clampNumber(scrollOffset.value / spacing.page, 0, 1),
  }));
  return (
    <View style={styles.frame}>
      <Animated.ScrollView
        bounces={bounces}
        onScroll={handleScroll}
        contentContainerStyle={styles.content}
      >
        {children}
      </Animated.ScrollView>
      <Animated.View style={[styles.backdrop, { height }, backdropOpacity]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1 },
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
});
