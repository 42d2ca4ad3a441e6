import fc from 'fast-check';
import {
  convertWorldToCoordinate,
  createProjector,
  projectToWorld,
} from '../../../domain/mercator';
import { buildMapCaptureLayout, computeImageRects } from '../mapCaptureLayout';
import { buildSvgLayout } from '../svgLayout';

const lengths = fc.integer({ min: 100, max: 4096 });
const sizes = fc.record({ width: lengths, height: lengths });
const pixelRatios = fc.constantFrom(2, 2.625, 2.75, 3, 3.5);

describe('SVG layout', () => {
  it('requests the exact size on Android at any density', () => {
    fc.assert(
      fc.property(sizes, pixelRatios, (sizePx, pixelRatio) => {
        expect(buildSvgLayout(sizePx, 'android', pixelRatio)).toMatchObject({
          requestedSize: sizePx,
          outputSize: sizePx,
        });
      }),
    );
  });

  it('pads to whole points on iOS without scaling the drawing', () => {
    expect(buildSvgLayout({ width: 1000, height: 648 }, 'ios', 3)).toEqual({
      viewSize: { width: 334, height: 216 },
      requestedSize: { width: 334, height: 216 },
      outputSize: { width: 1002, height: 648 },
    });
  });
});

describe('map capture layout', () => {
  const regions = fc.record({
    center: fc.record({
      lat: fc.integer({ min: -75, max: 75 }),
      lon: fc.integer({ min: -180, max: 179 }),
    }),
    mercatorWidth: fc.constantFrom(0.000001, 0.00002, 0.0004, 0.003),
  });
  const windows = fc.constantFrom({ width: 411.43, height: 914.29 }, { width: 844, height: 390 });

  function assertForEveryCapture(assertCapture) {
    fc.assert(
      fc.property(
        regions,
        sizes,
        windows,
        pixelRatios,
        (region, sizePx, windowSize, pixelRatio) => {
          const layout = buildMapCaptureLayout(region, sizePx, windowSize, pixelRatio);
          const imageSize = {
            width: Math.round(layout.viewSize.width * pixelRatio),
            height: Math.round(layout.viewSize.height * pixelRatio),
          };
          assertCapture({
            region,
            sizePx,
            windowSize,
            imageSize,
            ...layout,
            ...computeImageRects(layout, imageSize),
          });
        },
      ),
    );
  }

  it("puts the region's corners on the corners of regionRect", () => {
    assertForEveryCapture(({ region, sizePx, viewSize, imageSize, camera, regionRect }) => {
      const cameraRegion = {
        center: { lat: camera.center.latitude, lon: camera.center.longitude },
        mercatorWidth: viewSize.width / (256 * 2 ** camera.zoom),
      };
      const center = projectToWorld(region.center);
      const mercatorHeight = (region.mercatorWidth * sizePx.height) / sizePx.width;
      for (const fraction of [0, 1]) {
        const corner = convertWorldToCoordinate({
          x: center.x + (fraction - 0.5) * region.mercatorWidth,
          y: center.y + (fraction - 0.5) * mercatorHeight,
        });
        const point = createProjector(cameraRegion, viewSize)(corner);

        expect(point.x / viewSize.width).toBeCloseTo(
          (regionRect.x + fraction * regionRect.width) / imageSize.width,
          5,
        );
        expect(point.y / viewSize.height).toBeCloseTo(
          (regionRect.y + fraction * regionRect.height) / imageSize.height,
          5,
        );
      }
    });
  });

  it('keeps the view inside the window', () => {
    assertForEveryCapture(({ viewSize, windowSize }) => {
      expect(viewSize.width).toBeLessThanOrEqual(windowSize.width);
      expect(viewSize.height).toBeLessThanOrEqual(windowSize.height);
    });
  });

  it('keeps the logo below the region and inside the image', () => {
    assertForEveryCapture(({ regionRect, attributionRect, imageSize }) => {
      expect(attributionRect.y + 1e-6).toBeGreaterThanOrEqual(regionRect.y + regionRect.height);
      expect(attributionRect.width).toBeLessThanOrEqual(imageSize.width);
    });
  });

  it('keeps the logo in the bottom quarter, which the blank check ignores', () => {
    assertForEveryCapture(({ attributionRect, imageSize }) => {
      expect(attributionRect.y).toBeGreaterThanOrEqual(imageSize.height * 0.75);
    });
  });
});
