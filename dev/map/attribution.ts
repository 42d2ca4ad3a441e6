import type { BaseMapStyle, Rect } from '../../src/domain/types';
import type { DrawingContext } from './drawTerrain';

/** In points; about the size of the provider's logo. */
export const ATTRIBUTION_SIZE = { width: 76, height: 20 };

const FONT_SIZE = 12;

export function drawAttribution(context: DrawingContext, style: BaseMapStyle, rect: Rect): void {
  const scale = rect.height / ATTRIBUTION_SIZE.height;
  const [x, y] = [rect.x + rect.width / 2, rect.y + rect.height / 2];
  const isLight = style === 'standard';
  context.save();
  context.font = `500 ${FONT_SIZE * scale}px Roboto`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineJoin = 'round';
  context.lineWidth = 2.5 * scale;
  context.strokeStyle = isLight ? '#ffffff' : 'rgb(16 20 20 / 70%)';
  context.fillStyle = isLight ? '#4c5550' : '#d5dcd8';
  context.strokeText('Sample map', x, y);
  context.fillText('Sample map', x, y);
  context.restore();
}
