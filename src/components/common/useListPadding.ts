import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme/layout';

/** The content style that gives a full-width list in a `Screen` the column of `ScreenScrollView`. */
export function useListPadding(): ViewStyle {
  const { left, right, bottom } = useSafeAreaInsets();
  const spareWidth = useWindowDimensions().width - left - right - sizes.contentMaxWidth;
  return {
    paddingHorizontal: Math.max(spareWidth, 0) / 2 + spacing.lg,
    paddingBottom: bottom + spacing.lg,
  };
}
