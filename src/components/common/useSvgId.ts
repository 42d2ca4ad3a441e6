import { useId } from 'react';

/** An ID for an SVG definition that is unique across mounted screens and valid in `url(#id)`. */
export function useSvgId(): string {
  return `svg${useId().replace(/\W/g, '')}`;
}
