import { buildPhoto, buildVideo } from '../../../../test/fixtures';
import { buildClip } from '../../../../test/overlayFixtures';
import type { OriginalInfo } from '../../../services/MediaLibrary';
import { getOutputBaseName, getOutputSize, summarizeOutput } from '../output';

const IOS = { maxPhotoPixelCount: 50e6, keepsVideoHdr: true, keepsHeic: true };
const ANDROID = { maxPhotoPixelCount: 50e6, keepsVideoHdr: false, keepsHeic: false };
const ORIGINAL: OriginalInfo = {
  isCloudOnly: false,
  bytes: 3_000_000,
  codec: 'jpeg',
  frameRate: null,
  isHdr: false,
  isSlowMotion: false,
  isLivePhoto: false,
};

describe('getOutputSize', () => {
  it('reduces a 200-megapixel photo to the exporter’s limit, in proportion', () => {
    const photo = buildPhoto({ width: 16_320, height: 12_240 });

    expect(getOutputSize(photo, ANDROID)).toEqual({ width: 8164, height: 6123 });
  });

  it('keeps a video’s resolution', () => {
    const capabilities = { ...ANDROID, maxPhotoPixelCount: 1e6 };

    expect(getOutputSize(buildVideo(), capabilities)).toEqual({ width: 3840, height: 2160 });
  });
});

describe('summarizeOutput', () => {
  it.each([
    ['a JPEG', buildPhoto(), {}, ANDROID, []],
    ['a HEIC on iOS', buildPhoto(), { codec: 'heic' }, IOS, []],
    ['a HEIC on Android', buildPhoto(), { codec: 'heic' }, ANDROID, ['convertedToJpeg']],
    ['a huge photo', buildPhoto({ width: 16_000, height: 12_000 }), {}, IOS, ['downscaled']],
    [
      'an HDR Live Photo',
      buildPhoto(),
      { isHdr: true, isLivePhoto: true },
      IOS,
      ['convertedToSdr', 'stillImage'],
    ],
    ['HDR video on iOS', buildVideo(), { codec: 'hevc', isHdr: true }, IOS, []],
    [
      'HDR video on Android',
      buildVideo(),
      { codec: 'hevc', isHdr: true },
      ANDROID,
      ['convertedToSdr'],
    ],
    [
      'slow-motion ProRes',
      buildVideo(),
      { codec: 'other', isSlowMotion: true },
      IOS,
      ['convertedCodec', 'realSpeed'],
    ],
  ] as const)('lists the differences for %s', (_name, item, changes, capabilities, expected) => {
    const { differences } = summarizeOutput(item, { ...ORIGINAL, ...changes }, capabilities);

    expect(differences).toEqual(expected);
  });

  it('estimates the size from the pixels when the original’s is unknown', () => {
    const original = { ...ORIGINAL, bytes: null, codec: null };

    expect(summarizeOutput(buildVideo(), original, IOS).estimatedBytes).toBe(348_364_800);
  });
});

it('names the output after its capture time in the workout’s offset', () => {
  const clip = buildClip({ workout: { utcOffsetMinutes: 120 } });

  expect(getOutputBaseName(clip)).toBe('Pacepin-2025-06-01-103000');
});
