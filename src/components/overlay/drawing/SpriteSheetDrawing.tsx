import type { ReactElement } from 'react';
import { ClipPath, Defs, G, Rect } from 'react-native-svg';
import type { Sprite, SpriteSheet } from '../../../domain/overlay/exportLayout';
import { OverlayGraphic } from './OverlayGraphic';

export interface SpriteSheetDrawingProps {
  sheet: SpriteSheet;
}

/** The content of one rasterized sheet, in its pixels. */
export function SpriteSheetDrawing({ sheet }: SpriteSheetDrawingProps): ReactElement {
  return (
    <G>
      {sheet.sprites.map((sprite, index) => (
        <SpriteDrawing key={index} sprite={sprite} clipId={`sprite-${index}`} />
      ))}
    </G>
  );
}

function SpriteDrawing({ sprite, clipId }: { sprite: Sprite; clipId: string }): ReactElement {
  const { graphic, rect, placement } = sprite;
  const { x, y, scale } = placement;
  const content = (
    <G transform={`matrix(${scale} 0 0 ${scale} ${x.toFixed(3)} ${y.toFixed(3)})`}>
      <OverlayGraphic graphic={graphic} />
    </G>
  );
  // Only a route continues beyond its rectangle, into the next tile.
  return graphic.kind === 'route' ? (
    <G>
      <Defs>
        <ClipPath id={clipId}>
          <Rect {...rect} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>{content}</G>
    </G>
  ) : (
    content
  );
}
