import ImageOff from 'lucide-react-native/icons/image-off';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useThumbnail } from '../../store/thumbnails';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';

export interface ThumbnailProps {
  assetId: string;
  size: number;
  isVideo?: boolean;
  onLoad?: () => void;
}

/** A square crop. It is decorative: the control around it carries the label. */
export function Thumbnail({
  assetId,
  size,
  isVideo = false,
  onLoad,
}: ThumbnailProps): ReactElement {
  const { value: uri, errorCode } = useThumbnail(assetId);
  const [failedUri, setFailedUri] = useState<string>();
  const isMissing = errorCode !== undefined || (uri !== undefined && uri === failedUri);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {isMissing && <ImageOff size={Math.min(size / 2.4, 24)} color={colors.muted} />}
      {uri !== undefined && !isMissing && (
        <Image
          // A recycled row must not keep showing its previous image.
          key={uri}
          source={{ uri }}
          fadeDuration={0}
          onLoad={onLoad}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isVideo && (
        <View style={styles.videoMark}>
          <Play size={10} color={colors.title} fill={colors.title} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  videoMark: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.floatingControl,
  },
});
