import MapIcon from 'lucide-react-native/icons/map';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import type { OverlayPosition } from '../../../domain/overlay/prefs';
import type { Size } from '../../../domain/types';
import type { OverlayContent } from '../../../store/overlay/useOverlayContent';
import { colors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/layout';
import { Tag } from '../../common/Tag';
import { useLayoutSize } from '../../common/useLayoutSize';
import type { Playback } from '../../media/Playback';
import { OverlayCanvas } from './OverlayCanvas';

const AMBIENT_BLUR_RADIUS = 24;

export interface OverlayPreviewProps {
  content: OverlayContent;
  position: OverlayPosition;
  /** Null gives the media the proportions of the available space. */
  outputSize: Size | null;
  playback: Playback;
  onPositionChange: (position: OverlayPosition) => void;
  /** A status `Tag`, shown on the edge that the overlay leaves free. */
  badge?: ReactNode;
  /** Blurred and dimmed behind the media, where its proportions leave space. */
  ambientImageUri?: string;
  /** The media. It fills a box of the output's proportions. */
  children: ReactNode;
}

/** The media with its overlay, as large as the available space allows. */
export function OverlayPreview({
  content,
  badge,
  ambientImageUri,
  children,
  outputSize: fixedOutputSize,
  ...canvasProps
}: OverlayPreviewProps): ReactElement {
  const [areaSize, handleLayout] = useLayoutSize();
  const outputSize = useMemo(
    () =>
      fixedOutputSize ??
      (areaSize && {
        width: areaSize.width * PixelRatio.get(),
        height: areaSize.height * PixelRatio.get(),
      }),
    [fixedOutputSize, areaSize],
  );
  const pointsPerPixel =
    areaSize &&
    outputSize &&
    Math.min(areaSize.width / outputSize.width, areaSize.height / outputSize.height);
  return (
    <View onLayout={handleLayout} style={styles.area}>
      {ambientImageUri !== undefined && (
        <Image
          source={{ uri: ambientImageUri }}
          blurRadius={AMBIENT_BLUR_RADIUS}
          style={[StyleSheet.absoluteFill, styles.ambient]}
        />
      )}
      {outputSize && pointsPerPixel !== null && (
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
            outputSize={outputSize}
            mapLayers={content.mapLayers}
            panel={content.panel}
            pointsPerPixel={pointsPerPixel}
          />
        </View>
      )}
      <View style={[styles.badges, canvasProps.position.yPct > 50 ? styles.top : styles.bottom]}>
        {badge}
        {content.baseMap.status === 'loading' && (
          <Tag label="Loading map…" icon={MapIcon} color={colors.title} appearance="floating" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.mapCasing,
    overflow: 'hidden',
  },
  ambient: { opacity: 0.24 },
  media: { position: 'absolute', backgroundColor: colors.card, overflow: 'hidden' },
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
