import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import type { Page } from 'playwright-core';
import { openPreview, readLastSavedOutput } from './openPreview';
import {
  SHOWCASE_ITEMS,
  openEditor,
  openSection,
  pressControl,
  saveOverlay,
  waitForOverlay,
} from './overlayFlows';
import {
  averageBlocks,
  computeCentroid,
  computeColorDifference,
  filterByColor,
  readPixels,
  type Rgb,
} from './pixels';

const PRO = { pro: 'monthly' } as const;
/** At a tablet’s real pixel count, font hinting barely moves the preview’s glyph edges. */
const TABLET_PIXEL_SIZE = { width: 2360, height: 1640 };
const BRAND_ICON_COLOR: Rgb = [0x9b, 0xdc, 0x96];
const WHITE: Rgb = [255, 255, 255];

/** Inside the default panel, whose dark fill leaves the icon as the only bright green. */
async function countBrandPixels(page: Page) {
  const pixels = await readPixels(page, {
    file: await readLastSavedOutput(page),
    size: { width: 1000, height: 750 },
    area: { x: 325, y: 480, width: 200, height: 225 },
  });
  return filterByColor(pixels, BRAND_ICON_COLOR, 20).length;
}

async function readVideoProperties(file: Buffer) {
  const input = new Input({ source: new BufferSource(file), formats: ALL_FORMATS });
  const video = (await input.getPrimaryVideoTrack())!;
  const audio = await input.getPrimaryAudioTrack();
  const { packetCount, averagePacketRate } = await video.computePacketStats();
  return {
    size: { width: await video.getDisplayWidth(), height: await video.getDisplayHeight() },
    codec: await video.getCodec(),
    frameCount: packetCount,
    frameRate: Math.round(averagePacketRate),
    audioCodec: await audio?.getCodec(),
    audioDurationS: audio && Math.round(await audio.computeDuration()),
  };
}

test('acceptance check 5: a free user’s saved image has the brand mark’s pixels', async () => {
  const page = await openPreview();
  await openEditor(page, SHOWCASE_ITEMS.photo);
  await pressControl(page, 'button', 'Save');
  await pressControl(page, 'button', 'Unlock workout');
  await pressControl(page, 'button', 'Save to library');

  expect(await countBrandPixels(page)).toBeGreaterThan(100);
});

test('acceptance check 6: the mark’s pixels are absent under Pro, and return when it expires', async () => {
  const page = await openPreview(PRO);
  await openEditor(page, SHOWCASE_ITEMS.photo);
  await openSection(page, 'Metrics');
  await pressControl(page, 'switch', 'Show Pacepin name');
  await saveOverlay(page);
  expect(await countBrandPixels(page)).toBe(0);

  await page.evaluate(() => window.fakes.billing.expireSubscription());
  await page.getByRole('switch', { name: 'Show Pacepin name' }).waitFor({ state: 'detached' });
  await pressControl(page, 'button', 'Save');
  await pressControl(page, 'button', 'Unlock workout');
  await pressControl(page, 'button', 'Save to library');
  await page.waitForFunction(() => window.fakes.mediaLibrary.savedOutputs.length === 2);
  expect(await countBrandPixels(page)).toBeGreaterThan(100);
});

test.each([
  ['Full Route', 'Muted', 'Rounded'],
  ['Follow Me', 'Standard', 'Circle'],
])('a saved photo matches its preview in %s, %s and %s', async (...choices) => {
  const page = await openPreview(PRO, TABLET_PIXEL_SIZE);
  await openEditor(page, SHOWCASE_ITEMS.photo);
  for (const choice of choices) {
    await pressControl(page, 'radio', choice);
  }
  await waitForOverlay(page);
  await page.waitForFunction(() => Array.from(document.images).every(image => image.complete));
  const screenshot = await page.getByLabel('Overlay preview').screenshot();
  await saveOverlay(page);

  // The default overlay lies in this area of a 4:3 photo.
  const frame = {
    size: { width: 1200, height: 900 },
    area: { x: 20, y: 525, width: 800, height: 360 },
  };
  const readBlocks = async (file: Buffer) =>
    averageBlocks(await readPixels(page, { ...frame, file }), 5);
  const preview = await readBlocks(screenshot);
  const saved = await readBlocks(await readLastSavedOutput(page));
  const differingPixels = saved.filter(
    (pixel, index) => computeColorDifference(pixel.color, preview[index].color) > 48,
  );
  expect(filterByColor(saved, WHITE, 40).length).toBeGreaterThan(100);
  expect(differingPixels.length / saved.length).toBeLessThan(0.01);
});

test('an exported video keeps its format and audio, and its marker moves', async () => {
  const page = await openPreview(PRO);
  await openEditor(page, undefined, 'short-ride');
  await saveOverlay(page);
  const file = await readLastSavedOutput(page);

  const size = { width: 1280, height: 720 };
  expect(await readVideoProperties(file)).toEqual({
    size,
    codec: 'avc',
    frameCount: 300,
    frameRate: 30,
    audioCodec: 'aac',
    audioDurationS: 10,
  });
  // Inside the map's frame and above its attribution, only the marker's ring is white.
  const area = { x: 49, y: 459, width: 212, height: 180 };
  const findMarker = async (timeS: number) =>
    computeCentroid(filterByColor(await readPixels(page, { file, timeS, size, area }), WHITE, 30));
  const [first, last] = [await findMarker(0.1), await findMarker(9.9)];
  expect(Math.hypot(last.x - first.x, last.y - first.y)).toBeGreaterThan(5);
}, 180_000);

test('field case 12: a video stored sideways exports upright, with the map at the top right', async () => {
  const page = await openPreview(PRO);
  await openEditor(page, SHOWCASE_ITEMS.rotatedVideo);
  await openSection(page, 'Shape');
  await pressControl(page, 'radio', 'Top right');
  await waitForOverlay(page);
  await saveOverlay(page);
  const file = await readLastSavedOutput(page);

  const { size } = await readVideoProperties(file);
  const area = { x: 460, y: 50, width: 210, height: 180 };
  const mapPixels = await readPixels(page, { file, timeS: 1, size, area });
  expect(size).toEqual({ width: 720, height: 1280 });
  expect(filterByColor(mapPixels, [30, 41, 38], 40).length / mapPixels.length).toBeGreaterThan(0.7);
}, 180_000);

test('dragging moves the overlay and stops inside the media', async () => {
  const page = await openPreview();
  await openEditor(page, SHOWCASE_ITEMS.photo);
  const media = (await page.getByLabel('Overlay preview').boundingBox())!;

  await page.mouse.move(media.x + 40, media.y + media.height - 40);
  await page.mouse.down();
  await page.mouse.move(media.x + media.width + 10, media.y - 40, { steps: 30 });
  await page.mouse.up();

  await openSection(page, 'Shape');
  await page.getByRole('radio', { name: 'Top right', checked: true }).waitFor();
  const map = (await page.getByTestId('overlay-map-group').boundingBox())!;
  const margin = 0.04 * media.height;
  expect(map.y - media.y).toBeCloseTo(margin, 0);
  expect(media.x + media.width - map.x - map.width).toBeCloseTo(margin, 0);
});

test('playing a video advances the overlay’s metrics', async () => {
  const page = await openPreview();
  await openEditor(page, undefined, 'short-ride');
  const preview = page.getByLabel('Overlay preview');
  expect(await preview.textContent()).toContain('2:00');

  await pressControl(page, 'button', 'Play');

  await page.getByText('0:10 / 0:10').waitFor();
  expect(await preview.textContent()).toContain('2:10');
});
