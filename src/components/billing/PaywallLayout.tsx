import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';
import { IconButton } from '../common/IconButton';
import { RouteArtwork } from '../common/RouteArtwork';
import { useIsWideWindow } from '../common/useIsWideWindow';

const MIN_ARTWORK_HEIGHT = 110;

export interface PaywallLayoutProps {
  children: ReactNode;
  onClose: () => void;
}

/** The artwork takes the space that the content leaves: above it, or beside it in landscape. */
export function PaywallLayout({ children, onClose }: PaywallLayoutProps): ReactElement {
  const { top, right, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isSideBySide = useIsWideWindow() && width > height;
  const paddingBottom = Math.max(bottom, spacing.sm);
  return (
    <View style={styles.page}>
      {isSideBySide ? (
        <>
          <RouteArtwork routeColor={colors.pro} fadeEdge="right" style={styles.sideArtwork} />
          <ScrollView
            style={[styles.sidePane, { marginRight: right }]}
            contentContainerStyle={[
              styles.sideContent,
              { paddingTop: top + spacing.lg, paddingBottom },
            ]}
          >
            <View style={styles.column}>{children}</View>
          </ScrollView>
        </>
      ) : (
        <ScrollView bounces={false} contentContainerStyle={[styles.stack, { paddingBottom }]}>
          <RouteArtwork
            routeColor={colors.pro}
            topInset={top}
            style={[styles.stack, { minHeight: top + MIN_ARTWORK_HEIGHT }]}
          />
          <View style={styles.column}>{children}</View>
        </ScrollView>
      )}
      <View style={[styles.close, { top: top + spacing.sm, right: right + spacing.lg }]}>
        <IconButton icon={X} accessibilityLabel="Close" onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  stack: { flexGrow: 1 },
  sideArtwork: { flex: 1 },
  sidePane: { flex: 1, maxWidth: sizes.sheetMaxWidth },
  // The right padding keeps the content clear of the close button.
  sideContent: { flexGrow: 1, justifyContent: 'center', paddingRight: spacing.page + spacing.xs },
  column: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    alignSelf: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  close: { position: 'absolute' },
});
