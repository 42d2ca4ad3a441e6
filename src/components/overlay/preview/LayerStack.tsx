import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import {
  getLayerRect,
  isLayerActive,
  type ImageCrop,
  type OverlayLayer,
} from '../../../domain/overlay/layers';
import { areRectsOverlapping } from '../../../domain/overlay/rects';
import type { Rect, Size } from '../../../domain/types';
import { OverlayGraphic } from '../drawing/OverlayGraphic';

export interface LayerStackProps {
  layers: OverlayLayer[];
  timeS: number;
  /** Points per unit of the layers' group. */
  scale: number;
}

/** Composites layers as an exporter does. Time changes only which layers show, and their offsets. */
export function LayerStack({ layers, timeS, scale }: LayerStackProps): ReactElement {
  return (
    <>
      {layers
        .filter(layer => isLayerActive(layer, timeS))
        .map(layer => (
          <LayerView key={layer.id} layer={layer} rect={getLayerRect(layer, timeS)} scale={scale} />
        ))}
    </>
  );
}

interface LayerContentProps {
  layer: OverlayLayer;
  scale: number;
}

function LayerView({
  layer,
  rect,
  scale,
}: LayerContentProps & { rect: Rect }): ReactElement | null {
  const { mask } = layer;
  if (mask && !areRectsOverlapping(rect, mask.rect)) {
    return null;
  }
  const transform = [
    { translateX: (rect.x - (mask?.rect.x ?? 0)) * scale },
    { translateY: (rect.y - (mask?.rect.y ?? 0)) * scale },
  ];
  const content = (
    <View testID={`overlay-${layer.id}`} style={[styles.layer, { transform }]}>
      <LayerContent layer={layer} scale={scale} />
    </View>
  );
  return mask ? (
    <View
      style={[
        styles.mask,
        toFrameStyle(mask.rect, scale),
        { borderRadius: mask.cornerRadius * scale },
      ]}
    >
      {content}
    </View>
  ) : (
    content
  );
}

const LayerContent = memo(function LayerContentView({ layer, scale }: LayerContentProps) {
  const { content, rect } = layer;
  const size = { width: rect.width * scale, height: rect.height * scale };
  if (content.kind === 'image') {
    return <CroppedImage crop={content} size={size} />;
  }
  // react-native-svg truncates its size to whole points, which would shrink the drawing.
  const width = Math.ceil(size.width);
  const height = Math.ceil(size.height);
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${rect.x} ${rect.y} ${width / scale} ${height / scale}`}
    >
      <OverlayGraphic graphic={content} />
    </Svg>
  );
});

function CroppedImage({ crop, size }: { crop: ImageCrop; size: Size }): ReactElement {
  const { uri, imageSize, sourceRect } = crop;
  const imageRect = { x: -sourceRect.x, y: -sourceRect.y, ...imageSize };
  return (
    <View style={[styles.crop, size]}>
      <Image
        source={{ uri }}
        resizeMode="stretch"
        fadeDuration={0}
        style={[styles.layer, toFrameStyle(imageRect, size.width / sourceRect.width)]}
      />
    </View>
  );
}

function toFrameStyle(
  { x, y, width, height }: Rect,
  scale: number,
): Pick<ViewStyle, 'left' | 'top' | 'width' | 'height'> {
  return { left: x * scale, top: y * scale, width: width * scale, height: height * scale };
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0 },
  mask: { position: 'absolute', overflow: 'hidden' },
  crop: { overflow: 'hidden' },
});
