import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { DEVICE_SIZES, type DeviceName } from '../../dev/preview/devices';
import { createPreviewPage, launchChromium } from '../../test/browser/previewPage';
import { startPreviewServer } from '../../test/browser/previewServer';
import type { ScreenshotState } from './ScreenshotState';

const STATES_DIRECTORY = join(__dirname, 'states');
const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const ANIMATION_SETTLE_MS = 700;

const { values: options } = parseArgs({
  options: {
    name: { type: 'string', default: '' },
    size: { type: 'string', default: Object.keys(DEVICE_SIZES).join(',') },
    scale: { type: 'string', default: '2' },
  },
});

function parseDeviceNames(list: string): DeviceName[] {
  return list.split(',').map(name => {
    if (!(name in DEVICE_SIZES)) {
      throw new Error(`--size takes ${Object.keys(DEVICE_SIZES).join(', ')}; got "${name}"`);
    }
    return name as DeviceName;
  });
}

function loadStates(namePattern: RegExp): ScreenshotState[] {
  const fileNames = existsSync(STATES_DIRECTORY) ? readdirSync(STATES_DIRECTORY) : [];
  const states = fileNames
    .flatMap((fileName): ScreenshotState[] => require(join(STATES_DIRECTORY, fileName)).states)
    .filter(state => namePattern.test(state.name));
  if (states.length === 0) {
    throw new Error(`No state name matches --name ${namePattern}`);
  }
  return states;
}

/** Resolves with the errors. A state that fails is still captured, to show where it stopped. */
async function captureState(
  browser: Browser,
  url: string,
  state: ScreenshotState,
  deviceName: DeviceName,
): Promise<string[]> {
  const size = DEVICE_SIZES[deviceName];
  const { page, errors } = await createPreviewPage(
    browser,
    url,
    state.params ?? {},
    size,
    Number(options.scale),
  );
  await state.prepare?.(page).catch(error => errors.push(String(error)));
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  await page.waitForFunction(() => [...document.images].every(image => image.complete));
  await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${state.name}-${deviceName}.png`) });
  await page.close();
  const { expectedError } = state;
  return errors.filter(error => expectedError === undefined || !error.includes(expectedError));
}

async function captureScreenshots(): Promise<void> {
  const deviceNames = parseDeviceNames(options.size);
  const states = loadStates(new RegExp(options.name));
  const browser = await launchChromium();
  const server = await startPreviewServer();
  try {
    for (const state of states) {
      for (const deviceName of deviceNames) {
        const errors = await captureState(browser, server.url, state, deviceName);
        console.log([`screenshots/${state.name}-${deviceName}.png`, ...errors].join('\n  error: '));
        process.exitCode ||= errors.length > 0 ? 1 : 0;
      }
    }
  } finally {
    await browser.close();
    server.stop();
  }
}

captureScreenshots();
