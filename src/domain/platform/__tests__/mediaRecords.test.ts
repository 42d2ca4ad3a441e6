import { isExcludedAsset } from '../assetExclusion';
import { getCameraKey } from '../cameraKey';
import { convertAsset } from '../mediaRecords';
import { createAssetPayload, createSummaryPayload } from './payloads';

describe('exclusion', () => {
  it.each([
    { isScreenshot: true, fileName: null },
    { fileName: 'Pacepin-2025-06-01-103000.jpg' },
    { fileName: 'Screenshot_20250601-103000.png' },
    { relativePath: 'Pictures/Screenshots/' },
    { relativePath: 'DCIM/Screen recordings/' },
    { relativePath: 'DCIM/ScreenRecorder/' },
  ])('excludes %j', overrides => {
    expect(isExcludedAsset(createSummaryPayload(overrides))).toBe(true);
  });

  it.each([
    { fileName: null },
    { relativePath: 'DCIM/Camera/' },
    { fileName: 'Sunscreen shot.jpg' },
    { fileName: 'My Pacepin-route.jpg' },
  ])('keeps %j', overrides => {
    expect(isExcludedAsset(createSummaryPayload(overrides))).toBe(false);
  });
});

describe('camera key', () => {
  it.each([
    ['Apple', 'iPhone 15', 'Apple iPhone 15'],
    ['NIKON CORPORATION', 'NIKON Z 6', 'NIKON Z 6'],
    ['OLYMPUS  \0\0', 'E-M5  ', 'OLYMPUS E-M5'],
    ['GoPro', null, 'GoPro'],
    [null, 'Pixel 8', 'Pixel 8'],
    [' ', null, '4032x3024'],
  ])('of make %j and model %j is %p', (make, model, expected) => {
    expect(getCameraKey(make, model, { width: 3024, height: 4032 })).toBe(expected);
  });
});

describe('assets', () => {
  it('converts a located iOS photo whose cloud state is not known yet', () => {
    expect(convertAsset(createAssetPayload({ lat: -30.5, lon: 0 }), 'ios')).toEqual({
      assetId: 'asset-1',
      type: 'photo',
      captureTime: '2025-06-01T08:30:00.000Z',
      localCaptureTime: null,
      durationS: null,
      width: 3024,
      height: 4032,
      lat: -30.5,
      lon: 0,
      isCloudOnly: null,
      originalBytes: null,
      cameraKey: '4032x3024',
      locationAccess: 'writable',
      locationRestriction: null,
    });
  });

  it("reads an Android video's location from its ISO 6709 string", () => {
    const payload = createAssetPayload({ iso6709Location: '-30.5000-060.2500/' });

    expect(convertAsset(payload, 'android')).toMatchObject({ lat: -30.5, lon: -60.25 });
  });

  it('reads a NaN position as no location', () => {
    const payload = createAssetPayload({ lat: NaN, lon: NaN });

    expect(convertAsset(payload, 'android')).toMatchObject({ lat: null, lon: null });
  });

  it.each([
    ['permissionDenied', 'unreadable'],
    ['unreadableFile', 'unreadable'],
    ['unsupportedFormat', 'readOnly'],
    ['sharedOrSynced', 'readOnly'],
  ])('maps the restriction %s to %s', (locationRestriction, expected) => {
    const payload = createAssetPayload({ locationRestriction });

    expect(convertAsset(payload, 'android').locationAccess).toBe(expected);
  });
});
