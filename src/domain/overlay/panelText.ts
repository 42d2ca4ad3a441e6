import type { Quantity } from '../format/quantities';

export const BRAND_NAME = 'Pacepin';

/** In panel units. */
export const FONT_SIZES = {
  label: 64,
  headline: 280,
  headlineUnit: 104,
  value: 140,
  valueUnit: 78,
  brand: 88,
} as const;

export const LABEL_LETTER_SPACING = 6;
export const UNIT_SPACING = 16;
/** The brand's icon and the space after it. */
export const BRAND_ICON_ADVANCE = 104;

/**
 * SVG text cannot be measured, so widths are upper bounds on the advances of bold San Francisco and
 * Roboto, in ems. The first matching class applies.
 */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ .,:Iil]/, 0.3],
  [/[/tfr-]/, 0.47],
  [/[0-9]/, 0.66],
  [/[MWmw—]/, 1],
  [/[A-Z]/, 0.72],
];
const DEFAULT_CHARACTER_WIDTH = 0.62;

export function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const character of text) {
    const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    widthEm += match?.[1] ?? DEFAULT_CHARACTER_WIDTH;
  }
  return widthEm * fontSize;
}

export function estimateLabelWidth(text: string): number {
  return estimateTextWidth(text, FONT_SIZES.label) + text.length * LABEL_LETTER_SPACING;
}

export function estimateQuantityWidth(
  { value, unit }: Quantity,
  fontSize: number,
  unitFontSize: number,
): number {
  const unitWidth = unit === '' ? 0 : UNIT_SPACING + estimateTextWidth(unit, unitFontSize);
  return estimateTextWidth(value, fontSize) + unitWidth;
}
