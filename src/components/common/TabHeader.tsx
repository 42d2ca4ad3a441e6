import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AppText } from './AppText';
import { useIsShortWindow } from './useIsShortWindow';

export interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The large title above a tab's scrolling content. */
export function TabHeader({ title, trailing }: TabHeaderProps): ReactElement {
  const isCompact = useIsShortWindow();
  return (
    <View style={[styles.header, isCompact && styles.compact]}>
      <View style={styles.titles}>
        {!isCompact && (
          <AppText variant="eyebrow" color={colors.action}>
            Pacepin
          </AppText>
        )}
        <AppText role="heading" variant={isCompact ? 'headline' : 'display'}>
          {title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  compact: { alignItems: 'center', paddingVertical: spacing.sm },
  titles: { flex: 1, gap: spacing.xxs },
});
