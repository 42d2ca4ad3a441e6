import type { ReactElement } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import Svg from 'react-native-svg';
import type { Size } from '../../src/domain/types';

const FONT_URLS = import.meta.glob<string>(
  '../../node_modules/@fontsource/roboto/files/roboto-latin-[4-9]00-normal.woff2',
  { query: '?inline', import: 'default' },
);

/** An SVG that is loaded as an image cannot use the page's fonts, so it carries its own. */
async function createFontStyle(): Promise<SVGStyleElement> {
  const rules = await Promise.all(
    Object.entries(FONT_URLS).map(async ([path, loadDataUrl]) => {
      const weight = /-(\d00)-/.exec(path)?.[1];
      return `@font-face{font-family:Roboto;font-weight:${weight};src:url(${await loadDataUrl()})}`;
    }),
  );
  const style = document.createElementNS('http://www.w3.org/2000/svg', 'style');
  style.textContent = `${rules.join('')}*{font-family:Roboto,sans-serif!important}`;
  return style;
}

function createSvgElement(content: ReactElement, { width, height }: Size): Element {
  const container = document.createElement('div');
  const root = createRoot(container);
  flushSync(() =>
    root.render(
      <Svg width={width} height={height} viewBox={`0 0 ${width} ${height}`}>
        {content}
      </Svg>,
    ),
  );
  const svg = container.firstElementChild!.cloneNode(true) as Element;
  root.unmount();
  return svg;
}

export async function renderSvg(content: ReactElement, sizePx: Size): Promise<Blob> {
  const svg = createSvgElement(content, sizePx);
  svg.prepend(await createFontStyle());
  const markup = new XMLSerializer().serializeToString(svg);
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
  await image.decode();
  const canvas = new OffscreenCanvas(sizePx.width, sizePx.height);
  canvas.getContext('2d')!.drawImage(image, 0, 0);
  return canvas.convertToBlob();
}
