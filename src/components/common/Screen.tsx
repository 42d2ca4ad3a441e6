import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';

export interface ScreenProps {
  children: ReactNode;
}

/** The page, inside the top and side safe areas. Its content handles the bottom one. */
export function Screen({ children }: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

/** A scrolling, centred column of content. */
export function ScreenScrollView({ children }: ScreenProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <ScrollView contentContainerStyle={[styles.column, styles.scrollContent, { paddingBottom }]}>
      {children}
    </ScrollView>
  );
}

/** The screen's main actions, fixed above the home indicator. */
export function ScreenFooter({ children }: ScreenProps): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <View style={[styles.column, styles.footerContent]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  scrollContent: { gap: spacing.md },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.page,
  },
  footerContent: { gap: spacing.sm },
});
