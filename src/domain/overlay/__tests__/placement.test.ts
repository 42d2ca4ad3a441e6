import fc from 'fast-check';
import {
  READING_OPTIONS,
  buildClip,
  mediaSizeArbitrary,
  prefsArbitrary,
} from '../../../../test/overlayFixtures';
import type { Rect, Size } from '../../types';
import { MAP_SIZE } from '../mapMetrics';
import { layoutPanel } from '../panelLayout';
import { FONT_SIZES } from '../panelText';
import { computePlacement, movePosition } from '../placement';
import { DEFAULT_OVERLAY_PREFS, type OverlayPrefs } from '../prefs';
import { buildMetricSeries } from '../readings';
import { areRectsOverlapping, expandRect } from '../rects';

/** A long swim in feet and yards has the widest values. */
const clip = buildClip({
  workout: { activityType: 'swimming', distanceM: 900_000, energyKcal: 12_000 },
  elapsedS: 7000,
  durationS: 3,
});

function buildPanel({ metrics, showBrand, shape }: OverlayPrefs) {
  const options = { ...READING_OPTIONS, unitSystem: 'imperial', uses24HourClock: false } as const;
  return layoutPanel(buildMetricSeries(clip, metrics, options), showBrand, shape);
}

function computeOverlayRects(prefs: OverlayPrefs, mediaSize: Size) {
  const { size } = buildPanel(prefs);
  const { map, panel } = computePlacement(prefs, mediaSize, size);
  const mapLength = MAP_SIZE * map.scale;
  return {
    mapRect: { x: map.x, y: map.y, width: mapLength, height: mapLength },
    panelRect: { ...panel, width: size.width * panel.scale, height: size.height * panel.scale },
    panelScale: panel.scale,
  };
}

function isInside(rect: Rect, { width, height }: Size) {
  return (
    rect.x >= 0 && rect.y >= 0 && rect.x + rect.width <= width && rect.y + rect.height <= height
  );
}

function assertForAnyOverlay(assertion: (prefs: OverlayPrefs, mediaSize: Size) => void) {
  fc.assert(fc.property(prefsArbitrary, mediaSizeArbitrary, assertion), { numRuns: 500 });
}

describe('computePlacement', () => {
  it('keeps the map and the panel inside the media', () => {
    assertForAnyOverlay((prefs, mediaSize) => {
      const { mapRect, panelRect } = computeOverlayRects(prefs, mediaSize);

      expect([isInside(mapRect, mediaSize), isInside(panelRect, mediaSize)]).toEqual([true, true]);
    });
  });

  it('never overlaps the map and the panel', () => {
    assertForAnyOverlay((prefs, mediaSize) => {
      const { mapRect, panelRect } = computeOverlayRects(prefs, mediaSize);

      expect(areRectsOverlapping(expandRect(mapRect, -1), panelRect)).toBe(false);
    });
  });

  it('sizes the map by the short edge', () => {
    assertForAnyOverlay((prefs, { width, height }) => {
      const expectedLength = Math.round((Math.min(width, height) * prefs.sizePct) / 100);

      expect(computeOverlayRects(prefs, { width, height }).mapRect.width).toBeCloseTo(
        expectedLength,
      );
    });
  });

  it('keeps values at least 2% of the short edge tall', () => {
    assertForAnyOverlay((prefs, mediaSize) => {
      const fontSizePx = computeOverlayRects(prefs, mediaSize).panelScale * FONT_SIZES.value;

      expect(fontSizePx / Math.min(mediaSize.width, mediaSize.height)).toBeGreaterThan(0.02);
    });
  });

  it('makes the default panel as tall as the map', () => {
    const { mapRect, panelRect } = computeOverlayRects(DEFAULT_OVERLAY_PREFS, {
      width: 4032,
      height: 3024,
    });

    expect(panelRect.height).toBeCloseTo(mapRect.height);
  });
});

describe('layoutPanel', () => {
  it('keeps every value inside the panel and apart from the others', () => {
    fc.assert(
      fc.property(prefsArbitrary, prefs => {
        const { size, layers } = buildPanel(prefs);
        const rects = layers
          .filter(layer => layer.content.kind === 'value' && layer.endS === null)
          .map(layer => layer.rect);

        expect(rects).toHaveLength(prefs.metrics.length);
        expect(rects.filter(rect => !isInside(rect, size))).toEqual([]);
        expect(rects.filter(a => rects.some(b => a !== b && areRectsOverlapping(a, b)))).toEqual(
          [],
        );
      }),
    );
  });

  it('has no layers without metrics or the brand mark', () => {
    expect(layoutPanel([], false, 'rounded').layers).toEqual([]);
  });
});

describe('movePosition', () => {
  const position = { xPct: 50, yPct: 50, sizePct: 35 };
  const travel = { width: 1000, height: 500 };

  it('moves the overlay by the dragged distance', () => {
    expect(movePosition(position, { x: 100, y: -100 }, travel)).toMatchObject({
      xPct: 60,
      yPct: 30,
    });
  });

  it('stops at the margins', () => {
    expect(movePosition(position, { x: 5000, y: -5000 }, travel)).toMatchObject({
      xPct: 100,
      yPct: 0,
    });
  });
});
