import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, withOpacity } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { useLayoutSize } from '../common/useLayoutSize';
import { useSvgId } from '../common/useSvgId';

/** In a narrower card, an action leaves no room for the message. */
const MIN_FULL_WIDTH = 320;
/** The width that the text keeps beside the action, at a font scale of 1. */
const MIN_TEXT_WIDTH = 150;

export interface HeroCardProps {
  eyebrow: string;
  title: string;
  message: string;
  /** It moves below the text when space is short. */
  action?: ReactNode;
}

export function HeroCard({ eyebrow, title, message, action }: HeroCardProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const gradientId = useSvgId();
  const { fontScale } = useWindowDimensions();
  const isCompact =
    action !== undefined && size !== null && size.width / fontScale < MIN_FULL_WIDTH;
  return (
    <View onLayout={handleLayout} style={[styles.card, isCompact && styles.compact]}>
      {size && (
        <View style={StyleSheet.absoluteFill}>
          <Svg {...size}>
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
                <Stop offset="0" stopColor={colors.card} />
                <Stop offset="1" stopColor={colors.actionTint} />
              </LinearGradient>
            </Defs>
            <Rect {...size} fill={`url(#${gradientId})`} />
          </Svg>
        </View>
      )}
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="eyebrow" color={colors.action}>
          {eyebrow}
        </AppText>
        <AppText variant={isCompact ? 'heading' : 'title'} style={styles.title}>
          {title}
        </AppText>
        {!isCompact && (
          <AppText variant="caption" color={colors.body}>
            {message}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: withOpacity(colors.action, 0.3),
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  compact: { padding: spacing.md },
  // Yoga ignores the `flexBasis` of a row's only flexible child if it also has `flexShrink`.
  text: { flexGrow: 1, maxWidth: '100%' },
  title: { marginTop: spacing.xs, fontVariant: ['tabular-nums'] },
});
