import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser, type Page } from 'playwright-core';
import type { ScenarioParams } from '../../dev/preview/scenario';
import type { Size } from '../../src/domain/types';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const ACTION_TIMEOUT_MS = 30_000;

export interface PreviewPage {
  page: Page;
  /** Uncaught exceptions and console errors, as they occur. */
  errors: string[];
}

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-background-networking'],
  });
}

/** Opens the app alone, in a new profile, past onboarding unless `params` says otherwise. */
export async function createPreviewPage(
  browser: Browser,
  baseUrl: string,
  params: ScenarioParams,
  viewport: Size,
  deviceScaleFactor = 1,
): Promise<PreviewPage> {
  const page = await browser.newPage({ viewport, deviceScaleFactor });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => message.type() === 'error' && errors.push(message.text()));
  const url = new URL(baseUrl);
  for (const [name, value] of Object.entries({ view: 'app', onboarding: 'done', ...params })) {
    url.searchParams.set(name, String(value));
  }
  await page.goto(url.href);
  await page
    .locator('#root > *')
    .first()
    .waitFor({ state: 'attached' })
    .catch(error => {
      throw new Error(`The preview did not start: ${errors.join('\n')}`, { cause: error });
    });
  return { page, errors };
}
