import type { Browser, Page } from 'playwright-core';
import { DEVICE_SIZES } from '../../dev/preview/devices';
import type { ScenarioParams } from '../../dev/preview/scenario';
import type { Size } from '../../src/domain/types';
import { createPreviewPage, launchChromium, type PreviewPage } from './previewPage';

let browser: Browser | undefined;
const openPages: PreviewPage[] = [];

/** The page closes after the test, which fails if the page threw or logged an error. */
export async function openPreview(
  params: ScenarioParams = {},
  viewport: Size = DEVICE_SIZES.phone,
): Promise<Page> {
  browser ??= await launchChromium();
  const previewPage = await createPreviewPage(browser, process.env.PREVIEW_URL!, params, viewport);
  openPages.push(previewPage);
  return previewPage.page;
}

/** The bytes of the newest overlay that the app saved to the photo library. */
export async function readLastSavedOutput(page: Page): Promise<Buffer> {
  await page.waitForFunction(() => window.fakes.mediaLibrary.savedOutputs.length > 0);
  const dataUrl = await page.evaluate(async () => {
    const reader = new FileReader();
    reader.readAsDataURL(window.fakes.mediaLibrary.savedOutputs.at(-1)!.content as Blob);
    await new Promise(resolve => (reader.onload = resolve));
    return reader.result as string;
  });
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}

/** Resolves with the errors of the pages that it closed. */
export async function closePages(): Promise<string[]> {
  const pages = openPages.splice(0);
  const errors = pages.flatMap(previewPage => previewPage.errors);
  await Promise.all(pages.map(({ page }) => page.close()));
  return errors;
}

export async function closeBrowser() {
  await browser?.close();
}
