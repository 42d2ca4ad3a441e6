import type { ReactElement } from 'react';
import { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { useSvgId } from '../common/useSvgId';
import { PICTURE_SIZE, type PinPicture } from './pinPictures';

const BORDER_WIDTH = 3;
const CORNER_RADIUS = 11;
/** From the picture's bottom edge to the point on the route. */
const POINTER_LENGTH = 18;

export interface PicturePinProps {
  picture: PinPicture;
}

/** SVG content: a framed picture that points at the origin. */
export function PicturePin({ picture: { skyColors, sun, shapes } }: PicturePinProps): ReactElement {
  const skyId = useSvgId();
  const clipId = useSvgId();
  const square = { width: PICTURE_SIZE, height: PICTURE_SIZE };
  const frameSize = PICTURE_SIZE + 2 * BORDER_WIDTH;
  return (
    <G stroke="none">
      <Circle r={5.5} fill={colors.title} stroke={colors.mapCasing} strokeWidth={2} />
      <Path d={`M-8 ${-POINTER_LENGTH + 1}H8L0 -7Z`} fill={colors.title} />
      <G transform={`translate(${-PICTURE_SIZE / 2} ${-PICTURE_SIZE - POINTER_LENGTH})`}>
        <Defs>
          <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="0.7">
            <Stop offset="0" stopColor={skyColors[0]} />
            <Stop offset="1" stopColor={skyColors[1]} />
          </LinearGradient>
          <ClipPath id={clipId}>
            <Rect {...square} rx={CORNER_RADIUS} />
          </ClipPath>
        </Defs>
        <Rect
          x={-BORDER_WIDTH}
          y={-BORDER_WIDTH}
          width={frameSize}
          height={frameSize}
          rx={CORNER_RADIUS + BORDER_WIDTH}
          fill={colors.title}
        />
        <G clipPath={`url(#${clipId})`}>
          <Rect {...square} fill={`url(#${skyId})`} />
          <Circle {...sun} r={sun.r * 1.9} fillOpacity={0.25} />
          <Circle {...sun} />
          {shapes.map(([fill, path]) => (
            <Path key={path} d={path} fill={fill} />
          ))}
        </G>
      </G>
    </G>
  );
}
