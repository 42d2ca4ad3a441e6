import type { Page } from 'playwright-core';
import type { Point, Rect, Size } from '../../src/domain/types';

export type Rgb = [number, number, number];

export interface Pixel extends Point {
  color: Rgb;
}

export interface PixelRequest {
  /** An image, or an MP4 when `timeS` is set. */
  file: Buffer;
  timeS?: number;
  /** The picture is scaled to this size before `area` is read. */
  size: Size;
  area: Rect;
}

/** Decodes in the page, so that tests need no image or video library. */
export async function readPixels(page: Page, { file, ...request }: PixelRequest): Promise<Pixel[]> {
  const encodedChannels = await page.evaluate(
    async ({ base64, timeS, size, area }) => {
      let source: HTMLVideoElement | HTMLImageElement;
      if (timeS === undefined) {
        source = Object.assign(new Image(), { src: `data:image/*;base64,${base64}` });
        await source.decode();
      } else {
        const video = document.createElement('video');
        video.src = `data:video/mp4;base64,${base64}`;
        await new Promise(resolve => (video.onloadeddata = resolve));
        video.currentTime = timeS;
        await new Promise(resolve => (video.onseeked = resolve));
        source = video;
      }
      const context = new OffscreenCanvas(size.width, size.height).getContext('2d')!;
      context.imageSmoothingQuality = 'high';
      context.drawImage(source, 0, 0, size.width, size.height);
      return context.getImageData(area.x, area.y, area.width, area.height).data.join();
    },
    { ...request, base64: file.toString('base64') },
  );
  const channels = encodedChannels.split(',').map(Number);
  const { x, y, width, height } = request.area;
  return Array.from({ length: width * height }, (_, index) => ({
    x: x + (index % width),
    y: y + Math.floor(index / width),
    color: channels.slice(index * 4, index * 4 + 3) as Rgb,
  }));
}

/** The largest difference in any channel. */
export function computeColorDifference(a: Rgb, b: Rgb): number {
  return Math.max(...a.map((channel, index) => Math.abs(channel - b[index])));
}

export function filterByColor(pixels: Pixel[], color: Rgb, tolerance: number): Pixel[] {
  return pixels.filter(pixel => computeColorDifference(pixel.color, color) <= tolerance);
}

export function computeCentroid(pixels: Pixel[]): Point {
  return {
    x: pixels.reduce((sum, { x }) => sum + x, 0) / pixels.length,
    y: pixels.reduce((sum, { y }) => sum + y, 0) / pixels.length,
  };
}

/** The mean colour of each square block. A canvas aliases when it shrinks a picture this much. */
export function averageBlocks(pixels: Pixel[], blockSize: number): Pixel[] {
  const blocks = new Map<string, Pixel>();
  for (const pixel of pixels) {
    const [x, y] = [Math.floor(pixel.x / blockSize), Math.floor(pixel.y / blockSize)];
    const block = blocks.get(`${x},${y}`) ?? { x, y, color: [0, 0, 0] };
    pixel.color.forEach((channel, index) => (block.color[index] += channel / blockSize ** 2));
    blocks.set(`${x},${y}`, block);
  }
  return [...blocks.values()];
}
