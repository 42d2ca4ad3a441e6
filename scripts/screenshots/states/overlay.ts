import type { Page } from 'playwright-core';
import {
  SHOWCASE_ITEMS,
  openEditor,
  openReview,
  openSection,
  pressControl,
  saveOverlay,
  waitForOverlay,
} from '../../../test/browser/overlayFlows';
import type { ScreenshotState } from '../ScreenshotState';

const PRO = { pro: 'lifetime' } as const;

function createEditorFlow(
  itemName: string,
  continueFlow?: (page: Page) => Promise<unknown>,
): (page: Page) => Promise<void> {
  return async page => {
    await openEditor(page, itemName);
    await continueFlow?.(page);
  };
}

function createSaveFlow(finalText: string): (page: Page) => Promise<void> {
  return createEditorFlow(SHOWCASE_ITEMS.cloudPhoto, async page => {
    await openReview(page);
    await pressControl(page, 'button', 'Save to library');
    await page.getByText(finalText).waitFor();
  });
}

export const states: ScreenshotState[] = [
  { name: 'overlay-photo', prepare: createEditorFlow(SHOWCASE_ITEMS.portraitPhoto) },
  { name: 'overlay-cloud-video', prepare: createEditorFlow(SHOWCASE_ITEMS.cloudVideo) },
  {
    name: 'overlay-shape',
    prepare: createEditorFlow(SHOWCASE_ITEMS.rotatedVideo, async page => {
      await pressControl(page, 'radio', 'Follow Me');
      await pressControl(page, 'radio', 'Satellite');
      await openSection(page, 'Shape');
      await pressControl(page, 'radio', 'Circle');
      await pressControl(page, 'radio', 'Top right');
      await waitForOverlay(page);
    }),
  },
  {
    name: 'overlay-metrics',
    params: PRO,
    prepare: createEditorFlow(SHOWCASE_ITEMS.photo, async page => {
      await pressControl(page, 'radio', 'Standard');
      await openSection(page, 'Metrics');
      for (const metric of ['Pace', 'Heart rate', 'Energy', 'Clock']) {
        await pressControl(page, 'checkbox', metric);
      }
      await waitForOverlay(page);
    }),
  },
  {
    name: 'overlay-hidden-position',
    prepare: createEditorFlow(SHOWCASE_ITEMS.photoBeforeStart, page =>
      openSection(page, 'Privacy'),
    ),
  },
  {
    name: 'overlay-no-tiles',
    params: { maps: 'noTiles' },
    prepare: createEditorFlow(SHOWCASE_ITEMS.photo),
  },
  {
    name: 'overlay-review',
    params: { ...PRO, network: 'cellular' },
    prepare: createEditorFlow(SHOWCASE_ITEMS.cloudVideo, openReview),
  },
  {
    name: 'overlay-review-offline',
    params: { ...PRO, network: 'offline' },
    prepare: createEditorFlow(SHOWCASE_ITEMS.cloudVideo, openReview),
  },
  {
    name: 'overlay-saving',
    params: { ...PRO, exports: 'slow' },
    prepare: createSaveFlow('Downloading the original'),
  },
  {
    name: 'overlay-failed',
    params: { ...PRO, exports: 'storageFull' },
    prepare: createSaveFlow('Not saved yet'),
  },
  {
    name: 'overlay-saved',
    params: PRO,
    prepare: createEditorFlow(SHOWCASE_ITEMS.photo, saveOverlay),
  },
  {
    name: 'overlay-defaults',
    prepare: async page => {
      await page.getByLabel('Settings').filter({ visible: true }).first().click();
      await pressControl(page, 'button', 'Overlay defaults');
      await waitForOverlay(page);
    },
  },
];
