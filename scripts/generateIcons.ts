// Renders assets/icon.svg to the iOS app icon and launch mark, and Android's adaptive icon layer.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { launchChromium } from '../test/browser/previewPage';

const ICON_SVG = readFileSync('assets/icon.svg', 'utf8');
const ASSET_CATALOG_DIRECTORY = 'ios/Pacepin/Images.xcassets';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';

const APP_ICON_SIZE_PX = 1024;
const LAUNCH_MARK_SIZE_PT = 120;
const ADAPTIVE_ICON_SIZE_DP = 108;
/** A launcher shows the middle 72 dp. At this scale the mark is inside the 66 dp safe circle. */
const ADAPTIVE_ICON_SCALE = 72 / ADAPTIVE_ICON_SIZE_DP;
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

interface IconImage {
  filePath: string;
  sizePx: number;
  /** Of the SVG relative to the image. */
  scale: number;
  /** Chromium writes an opaque screenshot without an alpha channel, as the App Store requires. */
  hasBackground: boolean;
}

async function renderIcon(page: Page, image: IconImage): Promise<void> {
  const { filePath, sizePx, scale, hasBackground } = image;
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`
    <style>
      html { overflow: hidden; }
      svg { position: fixed; inset: 0; transform: scale(${scale}); }
      #background { display: ${hasBackground ? 'inline' : 'none'}; }
    </style>
    ${ICON_SVG}`);
  await page.screenshot({ path: filePath, omitBackground: !hasBackground });
}

function writeContents(directory: string, images: Record<string, string>[]): void {
  const contents = { images, info: { author: 'xcode', version: 1 } };
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, 'Contents.json'), `${JSON.stringify(contents, null, 2)}\n`);
}

async function generateAppIcon(page: Page): Promise<void> {
  const directory = path.join(ASSET_CATALOG_DIRECTORY, 'AppIcon.appiconset');
  const filename = 'AppIcon.png';
  const size = `${APP_ICON_SIZE_PX}x${APP_ICON_SIZE_PX}`;
  writeContents(directory, [{ filename, idiom: 'universal', platform: 'ios', size }]);
  const filePath = path.join(directory, filename);
  await renderIcon(page, { filePath, sizePx: APP_ICON_SIZE_PX, scale: 1, hasBackground: true });
}

async function generateLaunchMark(page: Page): Promise<void> {
  const directory = path.join(ASSET_CATALOG_DIRECTORY, 'LaunchMark.imageset');
  const variants = [1, 2, 3].map(density => ({ density, filename: `LaunchMark@${density}x.png` }));
  writeContents(
    directory,
    variants.map(({ density, filename }) => ({
      filename,
      idiom: 'universal',
      scale: `${density}x`,
    })),
  );
  for (const { density, filename } of variants) {
    const filePath = path.join(directory, filename);
    const sizePx = LAUNCH_MARK_SIZE_PT * density;
    await renderIcon(page, { filePath, sizePx, scale: 1.3, hasBackground: false });
  }
}

async function generateAdaptiveIcon(page: Page): Promise<void> {
  for (const [name, density] of Object.entries(ANDROID_DENSITIES)) {
    await renderIcon(page, {
      filePath: `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${name}/ic_launcher_foreground.png`,
      sizePx: ADAPTIVE_ICON_SIZE_DP * density,
      scale: ADAPTIVE_ICON_SCALE,
      hasBackground: false,
    });
  }
}

async function generateIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    await generateAppIcon(page);
    await generateLaunchMark(page);
    await generateAdaptiveIcon(page);
  } finally {
    await browser.close();
  }
}

generateIcons();
