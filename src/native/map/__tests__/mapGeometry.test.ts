import fc from 'fast-check';
import { createProjector, NO_INSETS } from '../../../domain/mercator';
import { buildDashPattern } from '../dashPattern';
import { buildMapPadding, buildPaddedCamera } from '../mapCamera';

const SIZE = { width: 390, height: 400 };

describe('camera', () => {
  it('shows a 1024th of the world across 256 points at zoom 10', () => {
    const region = { center: { lat: 47, lon: 8 }, mercatorWidth: 1 / 1024 };

    expect(buildPaddedCamera(region, { width: 256, height: 400 }, NO_INSETS).zoom).toBe(10);
  });

  it('targets the point of the region that lies at the centre of the padded area', () => {
    const centers = fc.record({
      lat: fc.integer({ min: -80, max: 80 }),
      lon: fc.integer({ min: -180, max: 179 }),
    });
    const insets = fc.record({
      top: fc.nat(100),
      right: fc.nat(60),
      bottom: fc.nat(340),
      left: fc.nat(60),
    });
    fc.assert(
      fc.property(centers, insets, (center, attributionInsets) => {
        const region = { center, mercatorWidth: 0.0002 };
        const padding = buildMapPadding(attributionInsets, SIZE);
        const { latitude, longitude } = buildPaddedCamera(region, SIZE, padding).center;

        const target = createProjector(region, SIZE)({ lat: latitude, lon: longitude });

        expect(target.x).toBeCloseTo((padding.left + SIZE.width - padding.right) / 2, 3);
        expect(target.y).toBeCloseTo((padding.top + SIZE.height - padding.bottom) / 2, 3);
      }),
    );
  });

  it('mirrors the insets that move the logo', () => {
    expect(buildMapPadding({ top: 90, right: 0, bottom: 24, left: 8 }, SIZE)).toEqual({
      top: 24,
      right: 8,
      bottom: 24,
      left: 8,
    });
  });
});

describe('dash pattern', () => {
  const createLine = endLon => ({
    coordinates: [
      { lat: 0, lon: 0 },
      { lat: 0, lon: endLon },
    ],
    width: 3,
  });
  // About 10 m per point at the equator.
  const scale = { pixelRatio: 2.625, worldPerPoint: 1 / 4003000 };

  it('is in pixels on Android', () => {
    expect(buildDashPattern(createLine(0.01), 'android', scale)).toEqual([15.75, 15.75]);
  });

  it('is in metres on iOS', () => {
    expect(buildDashPattern(createLine(0.01), 'ios', scale)[0]).toBeCloseTo(60, 0);
  });

  it('limits a line of 10,000 km to 1,000 dashes on iOS', () => {
    expect(buildDashPattern(createLine(90), 'ios', scale)[0]).toBeGreaterThan(5000);
  });
});
