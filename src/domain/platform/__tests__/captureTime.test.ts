import fc from 'fast-check';
import { interpolatePosition } from '../../route/position';
import { buildTrackFromSamples } from '../../route/track';
import { getCaptureTimeMs } from '../../time';
import { convertRouteSamples, convertWorkout } from '../healthRecords';
import { convertAssetSummary } from '../mediaRecords';
import {
  createRoutePayload,
  createSummaryPayload,
  createWorkoutPayload,
  getTimeMs,
} from './payloads';

const workout = convertWorkout(createWorkoutPayload({ utcOffsetMinutes: 120 }), 'healthConnect');
const track = buildTrackFromSamples(convertRouteSamples(createRoutePayload(), 'healthConnect'));

const convertOnAndroid = overrides =>
  convertAssetSummary(createSummaryPayload(overrides), 'android');

const getLatitude = (summary, playheadS = 0) =>
  interpolatePosition(track, getCaptureTimeMs(summary, workout) + playheadS * 1000).lat;

describe('photos', () => {
  it("field case 1: a time without an offset is read in the workout's offset", () => {
    const photo = convertOnAndroid({
      exifDateTime: '2025:06:01 10:30:00',
      takenMs: getTimeMs('09:30:00'),
    });

    expect(photo.localCaptureTime).toBe('2025-06-01T10:30:00');
    expect(getLatitude(photo)).toBeCloseTo(10.018, 6);
  });

  it("field case 2: the photo's own offset overrides MediaStore's time", () => {
    const photo = convertOnAndroid({
      exifDateTime: '2025:06:01 15:30:00',
      exifOffset: '+07:00',
      takenMs: getTimeMs('20:30:00'),
    });

    expect(getLatitude(photo)).toBeCloseTo(10.018, 6);
  });

  it.each([
    ['-03:30', '2025:06:01 05:00:00'],
    ['+05:45', '2025:06:01 14:15:00'],
    ['-00:30', '2025:06:01 08:00:00'],
  ])('applies the minutes of offset %s with its sign', (exifOffset, exifDateTime) => {
    expect(convertOnAndroid({ exifDateTime, exifOffset }).captureTime).toBe(
      '2025-06-01T08:30:00.000Z',
    );
  });

  it('treats a blank offset as absent', () => {
    const photo = convertOnAndroid({ exifDateTime: '2025:06:01 10:30:00', exifOffset: '   :  ' });

    expect(photo.localCaptureTime).toBe('2025-06-01T10:30:00');
  });

  it("uses MediaStore's time when the EXIF time is unset", () => {
    expect(convertOnAndroid({ exifDateTime: '0000:00:00 00:00:00' })).toMatchObject({
      captureTime: '2025-06-01T08:30:00.000Z',
      localCaptureTime: null,
    });
  });

  it('omits a photo with no time', () => {
    expect(convertOnAndroid({ takenMs: null })).toBeNull();
  });
});

describe('videos', () => {
  const convertClip = (fileName, stamp) =>
    convertOnAndroid({ isVideo: true, durationS: 600, fileName, takenMs: getTimeMs(stamp) });

  it('field case 5: a clip stamped at its end starts at the time in its name', () => {
    const clip = convertClip('PXL_20250601_083000123.mp4', '08:40:00');

    expect(getLatitude(clip, 0)).toBeCloseTo(10.018, 6);
    expect(getLatitude(clip, 300)).toBeCloseTo(10.021, 6);
  });

  it.each([
    ['VID_20250601_103000.mp4', '08:40:00'],
    ['VID_20250601_103000.mp4', '08:30:00'],
    ['20250601_141500.mp4', '08:30:00'],
    ['2025-06-01 10.30.00.mp4', '08:30:00'],
    ['PXL_20250601_083000123.TS.mp4', '08:30:00'],
    ['clip.mp4', '08:40:00'],
  ])('starts %s stamped %s at 08:30', (fileName, stamp) => {
    expect(convertClip(fileName, stamp).captureTime).toBe('2025-06-01T08:30:00.000Z');
  });

  it('ignores a name from another day', () => {
    expect(convertClip('VID_20250610_084000.mp4', '08:40:00').captureTime).toBe(
      '2025-06-01T08:30:00.000Z',
    );
  });

  it('omits a clip dated 1904', () => {
    expect(
      convertOnAndroid({ isVideo: true, durationS: 5, takenMs: Date.UTC(1904, 0) }),
    ).toBeNull();
  });

  it('keeps the time of an iOS clip, which is its start', () => {
    const payload = createSummaryPayload({ isVideo: true, durationS: 600 });

    expect(convertAssetSummary(payload, 'ios').captureTime).toBe('2025-06-01T08:30:00.000Z');
  });

  it('finds the start for either stamp in every UTC offset', () => {
    const offsets = fc.integer({ min: -48, max: 56 }).map(quarterHours => quarterHours * 900000);
    // A start-stamped clip that lasts a multiple of 15 minutes looks end-stamped in another offset.
    const durations = fc.integer({ min: 1, max: 7200 }).filter(durationS => durationS % 900 !== 0);
    fc.assert(
      fc.property(offsets, durations, fc.boolean(), (offsetMs, durationS, isEndStamped) => {
        const startMs = getTimeMs('08:30:00');
        const nameTime = new Date(startMs + offsetMs).toISOString().slice(0, 19);
        const clip = convertOnAndroid({
          isVideo: true,
          durationS,
          fileName: `VID_${nameTime.replace(/[-:]/g, '').replace('T', '_')}.mp4`,
          takenMs: startMs + (isEndStamped ? durationS * 1000 : 0),
        });

        expect(Date.parse(clip.captureTime)).toBe(startMs);
      }),
    );
  });
});
