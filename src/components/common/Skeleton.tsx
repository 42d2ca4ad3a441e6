import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/layout';

export interface SkeletonProps {
  width: DimensionValue;
  height: number;
}

/** Holds the space of content that is loading. */
export function Skeleton({ width, height }: SkeletonProps): ReactElement {
  return <View aria-hidden style={[styles.block, { width, height }]} />;
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.input, backgroundColor: colors.raised },
});
