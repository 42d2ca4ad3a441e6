import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OverlayPosition } from '../../../domain/overlay/prefs';
import type { Size } from '../../../domain/types';
import type { OverlayContent } from '../../../store/overlay/useOverlayContent';
import { colors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/layout';
import { Tag } from '../../common/Tag';
import { useLayoutSize } from '../../common/useLayoutSize';
import type { Playback } from '../../media/Playback';
import { OverlayCanvas } from './OverlayCanvas';

export interface OverlayPreviewProps {
  content: OverlayContent;
  position: OverlayPosition;
  outputSize: Size;
  playback: Playback;
  onPositionChange: (position: OverlayPosition) => void;
  /** A status `Tag`, shown on the edge that the overlay leaves free. */
  badge?: ReactNode;
  /** The media. It fills a box of the output's proportions. */
  children: ReactNode;
}

/** The media with its overlay, as large as the available space allows. */
export function OverlayPreview({
  content,
  badge,
  children,
  ...canvasProps
}: OverlayPreviewProps): ReactElement {
  const { outputSize, position } = canvasProps;
  const [areaSize, handleLayout] = useLayoutSize();
  const pointsPerPixel =
    areaSize && Math.min(areaSize.width / outputSize.width, areaSize.height / outputSize.height);
  return (
    <View onLayout={handleLayout} style={styles.area}>
      {pointsPerPixel !== null && (
        <View
          style={[
            styles.media,
            {
              width: outputSize.width * pointsPerPixel,
              height: outputSize.height * pointsPerPixel,
            },
          ]}
        >
          {children}
          <OverlayCanvas
            {...canvasProps}
            mapLayers={content.mapLayers}
            panel={content.panel}
            pointsPerPixel={pointsPerPixel}
          />
          <View style={[styles.badges, position.yPct > 50 ? styles.top : styles.bottom]}>
            {badge}
            {content.baseMap.status === 'loading' && (
              <Tag label="Loading map…" icon={MapIcon} color={colors.title} appearance="floating" />
            )}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  media: {
    position: 'absolute',
    borderRadius: radii.control,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  badges: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'flex-start',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
  top: { top: spacing.sm },
  bottom: { bottom: spacing.sm },
});
