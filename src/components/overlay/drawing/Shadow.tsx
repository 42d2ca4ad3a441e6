import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';
import { SHADOW_EXTENT } from '../../../domain/overlay/mapMetrics';
import { expandRect } from '../../../domain/overlay/rects';
import type { Rect as Rectangle } from '../../../domain/types';
import { colors } from '../../../theme/colors';

/** Fractions of the shadow's extent. More of the rings overlap near the edge. */
const RING_WIDTHS = [0.12, 0.22, 0.34, 0.47, 0.62, 0.8, 1];
const RING_OPACITY = 0.03;

export interface ShadowProps {
  rect: Rectangle;
  cornerRadius: number;
}

/** A soft shadow outside `rect`, made of strokes because blur filters differ between platforms. */
export function Shadow({ rect, cornerRadius }: ShadowProps): ReactElement {
  return (
    <G>
      {RING_WIDTHS.map(fraction => {
        const width = fraction * SHADOW_EXTENT;
        return (
          <Rect
            key={fraction}
            {...expandRect(rect, width / 2)}
            rx={cornerRadius + width / 2}
            fill="none"
            stroke={colors.black}
            strokeOpacity={RING_OPACITY}
            strokeWidth={width}
          />
        );
      })}
    </G>
  );
}
