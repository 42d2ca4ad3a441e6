import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { ScreenFooter } from '../common/Screen';
import { useIsWideWindow } from '../common/useIsWideWindow';

export interface MapPanelLayoutProps {
  /** Must fill its parent. */
  map: ReactNode;
  children: ReactNode;
  actions: ReactNode;
}

/** A map above its controls, taking the height that they leave, or beside them in a wide window. */
export function MapPanelLayout({ map, children, actions }: MapPanelLayoutProps): ReactElement {
  const isWide = useIsWideWindow();
  const marginBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <View style={styles.panes}>
      {isWide && <View style={[styles.map, styles.sideMap, { marginBottom }]}>{map}</View>}
      <View style={isWide ? styles.sidePanel : styles.panel}>
        <ScrollView contentContainerStyle={styles.content}>
          {!isWide && <View style={[styles.map, styles.topMap]}>{map}</View>}
          {children}
        </ScrollView>
        <ScreenFooter>{actions}</ScreenFooter>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', paddingTop: spacing.xs },
  panel: { flex: 1 },
  sidePanel: { width: '50%', maxWidth: sizes.sheetMaxWidth - spacing.page * 2 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  map: {
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.hairline,
    overflow: 'hidden',
  },
  topMap: { flexGrow: 1, minHeight: 170 },
  sideMap: { flex: 1, marginLeft: spacing.lg },
});
