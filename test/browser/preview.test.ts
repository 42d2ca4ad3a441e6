import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { readFileSync } from 'node:fs';
import { openPreview, readLastSavedOutput } from './openPreview';

const ASSET_ID = 'showcase-hike/missing-1';
const LOCATION = { lat: 45.9, lon: 6.8 };

function writeLocation(pageOrFrame) {
  return pageOrFrame.evaluate(write => window.fakes.mediaLibrary.writeLocation([write]), {
    assetId: ASSET_ID,
    ...LOCATION,
  });
}

async function readLocation(pageOrFrame) {
  await pageOrFrame.waitForFunction(() => window.fakes);
  return pageOrFrame.evaluate(id => window.fakes.mediaLibrary.locations.getLocation(id), ASSET_ID);
}

/** Exports a sample item under a magenta square, 200 px wide, that moves right at 50 px a second. */
function exportSample(page, assetId, { abortsOnProgress = false } = {}) {
  return page.evaluate(
    async ([id, aborts]) => {
      const { mediaLibrary, overlayExporter, fileStorage } = window.fakes;
      const controller = new AbortController();
      const options = { signal: controller.signal, onProgress: () => aborts && controller.abort() };
      const [item] = await mediaLibrary.getAssets([id]);
      const original = await mediaLibrary.requestOriginal(id, { ...options, allowNetwork: true });
      const canvas = new OffscreenCanvas(10, 10);
      Object.assign(canvas.getContext('2d'), { fillStyle: '#f0f' }).fillRect(0, 0, 10, 10);
      const layer = {
        imageUri: fileStorage.createFile({
          fileName: 'layer.png',
          content: await canvas.convertToBlob(),
        }),
        sourceRect: { x: 0, y: 0, width: 10, height: 10 },
        destinationRect: { x: 0, y: 0, width: 200, height: 200 },
        startS: 0,
        endS: null,
        mask: null,
        keyframes: [
          { timeS: 0, x: 0, y: 0 },
          { timeS: 6, x: 300, y: 0 },
        ],
      };
      const plan = { outputSize: { width: item.width, height: item.height }, layers: [layer] };
      const request = {
        sourceUri: original.uri,
        mediaType: item.type,
        plan,
        outputBaseName: 'Pacepin-test',
        captureTime: item.captureTime,
        utcOffsetMinutes: 0,
      };
      const result = await overlayExporter.exportOverlay(request, options);
      if (result.status === 'completed') {
        await mediaLibrary.saveOutput(result.uri, { ...item, albumId: null }, controller.signal);
      }
      return result.status;
    },
    [assetId, abortsOnProgress],
  );
}

test('a written location survives a reload', async () => {
  const page = await openPreview();
  await writeLocation(page);
  await page.reload();
  expect(await readLocation(page)).toEqual(LOCATION);
});

test('the panel keeps a written location on Restart and discards it on Reset', async () => {
  const page = await openPreview({}, { width: 1400, height: 900 });
  await page.goto(process.env.PREVIEW_URL);
  const findAppFrame = async () => {
    const frame = await (await page.waitForSelector('iframe')).contentFrame();
    await frame.waitForSelector('#root > *');
    return frame;
  };
  await writeLocation(await findAppFrame());
  await page.getByRole('button', { name: 'Restart app' }).click();
  expect(await readLocation(await findAppFrame())).toEqual(LOCATION);
  await page.getByRole('button', { name: 'Reset' }).click();
  expect(await readLocation(await findAppFrame())).toBeNull();
});

test('a rotated video is exported upright, with every frame and its audio', async () => {
  const page = await openPreview();
  await exportSample(page, 'showcase-hike/rotated-video');
  const input = new Input({
    source: new BufferSource(await readLastSavedOutput(page)),
    formats: ALL_FORMATS,
  });
  const video = await input.getPrimaryVideoTrack();
  expect([video.codedWidth, video.codedHeight, video.rotation]).toEqual([720, 1280, 0]);
  expect((await video.computePacketStats()).packetCount).toBe(180);
  expect((await input.getPrimaryAudioTrack()).codec).toBe('aac');
});

test('aborting a video export cancels it', async () => {
  const page = await openPreview();
  expect(await exportSample(page, 'showcase-hike/local-video', { abortsOnProgress: true })).toBe(
    'cancelled',
  );
});

test('sharing a file downloads it', async () => {
  const page = await openPreview();
  const downloadEvent = page.waitForEvent('download');
  await page.evaluate(async () => {
    const { uri } = await window.fakes.fileStorage.writeTextFile('route.gpx', '<gpx/>');
    await window.fakes.shareService.shareFile({ uri, fileName: 'route.gpx', mimeType: 'text/xml' });
  });
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('route.gpx');
  expect(readFileSync(await download.path(), 'utf8')).toBe('<gpx/>');
});
