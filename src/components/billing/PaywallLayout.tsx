import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';
import { HeroScrollView } from '../common/HeroScrollView';
import { IconButton } from '../common/IconButton';
import { RouteArtwork } from '../common/RouteArtwork';
import { useIsWideWindow } from '../common/useIsWideWindow';

const MIN_ARTWORK_HEIGHT = 84;
/** The window height that the pitch and the offers need in one column. */
const SINGLE_COLUMN_MIN_HEIGHT = 520;

export interface PaywallLayoutProps {
  pitch: ReactNode;
  children: ReactNode;
  onClose: () => void;
}

/** One column under the artwork, or two panes in a wide landscape window. */
export function PaywallLayout({ pitch, children, onClose }: PaywallLayoutProps): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const hasTwoPanes = useIsWideWindow() && width > height;
  const isShort = height < SINGLE_COLUMN_MIN_HEIGHT;
  const sidePadding = { paddingTop: top + spacing.lg, paddingBottom: bottom };
  return (
    <View style={styles.page}>
      {!hasTwoPanes && (
        <ArtworkPane paddingLeft={left} paddingRight={right}>
          {pitch}
          {children}
        </ArtworkPane>
      )}
      {hasTwoPanes && (
        <>
          {isShort ? (
            <ArtworkPane paddingLeft={left} paddingRight={0}>
              {pitch}
            </ArtworkPane>
          ) : (
            <RouteArtwork routeColor={colors.pro} fadeEdge="right" style={styles.pane} />
          )}
          <ScrollView
            style={[styles.pane, styles.sidePane, { marginRight: right }]}
            contentContainerStyle={[styles.sideContent, sidePadding]}
          >
            <View style={styles.column}>
              {!isShort && pitch}
              {children}
            </View>
          </ScrollView>
        </>
      )}
      <View style={[styles.close, { top: top + spacing.sm, right: right + spacing.lg }]}>
        <IconButton icon={X} accessibilityLabel="Close" onPress={onClose} />
      </View>
    </View>
  );
}

interface ArtworkPaneProps {
  children: ReactNode;
  paddingLeft: number;
  paddingRight: number;
}

/** The artwork takes the height that `children` leave. */
function ArtworkPane({ children, ...sideInsets }: ArtworkPaneProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const paddingBottom = Math.max(bottom, spacing.sm);
  return (
    <HeroScrollView bounces={false}>
      <RouteArtwork
        routeColor={colors.pro}
        topInset={top}
        style={[styles.growing, { minHeight: top + MIN_ARTWORK_HEIGHT }]}
      />
      <View style={[sideInsets, { paddingBottom }]}>
        <View style={styles.column}>{children}</View>
      </View>
    </HeroScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  pane: { flex: 1 },
  growing: { flexGrow: 1 },
  sidePane: { maxWidth: sizes.sheetMaxWidth },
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
