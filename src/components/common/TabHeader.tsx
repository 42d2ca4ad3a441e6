import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AppText } from './AppText';

export interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The large title above a tab's scrolling content. */
export function TabHeader({ title, trailing }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="eyebrow" color={colors.action}>
          Pacepin
        </AppText>
        <AppText role="heading" variant="display">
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
  titles: { flex: 1, gap: spacing.xxs },
});
