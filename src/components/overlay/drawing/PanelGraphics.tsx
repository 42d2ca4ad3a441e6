import type { ReactElement } from 'react';
import { G, Path, Rect, Text, TSpan } from 'react-native-svg';
import {
  BRAND_ICON_ADVANCE,
  BRAND_NAME,
  FONT_SIZES,
  LABEL_LETTER_SPACING,
  UNIT_SPACING,
} from '../../../domain/overlay/panelText';
import { expandRect } from '../../../domain/overlay/rects';
import type { Point } from '../../../domain/types';
import { colors } from '../../../theme/colors';
import type { GraphicOf } from './MapGraphics';
import { GLASS, OVERLAY_TEXT_COLORS } from './overlayColors';
import { Shadow } from './Shadow';

const FONT = { fontFamily: 'System', fontWeight: '700' } as const;
const EDGE_WIDTH = 5;
/** A map pin with a round hole. Its origin is on the brand name's baseline. */
const PIN_PATH =
  'M37 17C37 17 0-14 0-43A37 37 0 0 1 74-43C74-14 37 17 37 17Z' +
  'M23-43A14 14 0 0 0 51-43A14 14 0 0 0 23-43Z';

export function PanelGraphic(panel: GraphicOf<'panel'>): ReactElement {
  const { size, cornerRadius, labels, brandOrigin } = panel;
  const rect = { x: 0, y: 0, ...size };
  return (
    <G>
      <Shadow rect={rect} cornerRadius={cornerRadius} />
      <Rect {...rect} rx={cornerRadius} fill={GLASS.color} fillOpacity={GLASS.opacity} />
      <Rect
        {...expandRect(rect, -EDGE_WIDTH / 2)}
        rx={Math.max(cornerRadius - EDGE_WIDTH / 2, 0)}
        fill="none"
        stroke={colors.title}
        strokeOpacity={0.2}
        strokeWidth={EDGE_WIDTH}
      />
      {labels.map(({ text, origin }) => (
        <Text
          key={text}
          {...origin}
          {...FONT}
          fontSize={FONT_SIZES.label}
          letterSpacing={LABEL_LETTER_SPACING}
          fill={OVERLAY_TEXT_COLORS.label}
        >
          {text}
        </Text>
      ))}
      {brandOrigin && <BrandMark origin={brandOrigin} />}
    </G>
  );
}

export function ValueGraphic(value: GraphicOf<'value'>): ReactElement {
  const { quantity, origin, fontSize, unitFontSize } = value;
  return (
    <Text {...origin} {...FONT} fontSize={fontSize} fill={OVERLAY_TEXT_COLORS.value}>
      <TSpan>{quantity.value}</TSpan>
      {quantity.unit !== '' && (
        <TSpan dx={UNIT_SPACING} fontSize={unitFontSize} fill={OVERLAY_TEXT_COLORS.label}>
          {quantity.unit}
        </TSpan>
      )}
    </Text>
  );
}

function BrandMark({ origin }: { origin: Point }): ReactElement {
  return (
    <G transform={`translate(${origin.x} ${origin.y})`}>
      <Path d={PIN_PATH} fill={OVERLAY_TEXT_COLORS.brandIcon} fillRule="evenodd" />
      <Text
        x={BRAND_ICON_ADVANCE}
        y={0}
        {...FONT}
        fontSize={FONT_SIZES.brand}
        fill={OVERLAY_TEXT_COLORS.value}
      >
        {BRAND_NAME}
      </Text>
    </G>
  );
}
