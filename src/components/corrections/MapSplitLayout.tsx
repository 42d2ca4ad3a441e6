import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { useIsWideWindow } from '../common/useIsWideWindow';

export interface MapSplitLayoutProps {
  /** Must fill its parent. */
  map: ReactNode;
  /** The map's share of the window's height when it is above the panel. */
  mapHeightFraction: number;
  children: ReactNode;
}

/** A map that stays in view above a panel that scrolls itself, or beside it in a wide window. */
export function MapSplitLayout({
  map,
  mapHeightFraction,
  children,
}: MapSplitLayoutProps): ReactElement {
  const isWide = useIsWideWindow();
  const { height, fontScale } = useWindowDimensions();
  const marginBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  // Large text needs the space more than the map does.
  const topMapHeight = (height * mapHeightFraction) / Math.sqrt(Math.max(fontScale, 1));
  const mapStyle = isWide
    ? [styles.sideMap, { marginBottom }]
    : [styles.topMap, { height: topMapHeight }];
  return (
    <View style={[styles.panes, isWide && styles.row]}>
      <View style={[styles.map, mapStyle]}>{map}</View>
      <View style={isWide ? styles.sidePanel : styles.panes}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1 },
  row: { flexDirection: 'row' },
  map: {
    marginLeft: spacing.lg,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.hairline,
    overflow: 'hidden',
  },
  topMap: { marginRight: spacing.lg },
  sideMap: { flex: 1 },
  sidePanel: { width: '52%', maxWidth: sizes.sheetMaxWidth - spacing.page },
});
