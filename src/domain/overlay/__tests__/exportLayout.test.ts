import fc from 'fast-check';
import {
  READING_OPTIONS,
  START_MS,
  buildClip,
  buildWindingRoute,
  clipArbitrary,
  layoutOverlay,
  mediaSizeArbitrary,
  prefsArbitrary,
} from '../../../../test/overlayFixtures';
import { buildRenderPlan } from '../exportLayout';
import { getLayerRect, interpolateKeyframes, isLayerActive } from '../layers';
import { computePlacement } from '../placement';
import { OVERLAY_METRICS, OVERLAY_MODES } from '../prefs';
import { areRectsOverlapping } from '../rects';
import { MAX_SHEET_SIZE } from '../spritePacking';

const SIZE_4K = { width: 3840, height: 2160 };

describe('layoutExport', () => {
  it('packs sprites without overlap into sheets of at most 4096 pixels', () => {
    fc.assert(
      fc.property(clipArbitrary, prefsArbitrary, mediaSizeArbitrary, (clip, prefs, mediaSize) => {
        for (const { size, sprites } of layoutOverlay(clip, prefs, mediaSize).layout.sheets) {
          const rects = sprites.map(sprite => sprite.rect);
          const faultyRects = rects.filter(
            rect =>
              rect.x + rect.width > size.width ||
              rect.y + rect.height > size.height ||
              rects.some(other => other !== rect && areRectsOverlapping(rect, other)),
          );
          expect(faultyRects).toEqual([]);
          expect(Math.max(size.width, size.height)).toBeLessThanOrEqual(MAX_SHEET_SIZE);
        }
      }),
      { numRuns: 40 },
    );
  });

  it('places each map layer within a pixel of its position in the preview', () => {
    fc.assert(
      fc.property(clipArbitrary, prefsArbitrary, fc.nat(100), (clip, prefs, percent) => {
        const timeS = (clip.durationS * percent) / 100;
        const { mapLayers, panel, layout } = layoutOverlay(clip, prefs, SIZE_4K);
        const { map } = computePlacement(prefs, SIZE_4K, panel.size);

        mapLayers.forEach((layer, index) => {
          const { keyframes, destinationRect } = layout.layers[index];
          const actual = keyframes.length
            ? interpolateKeyframes(keyframes, timeS)
            : destinationRect;
          const { x, y } = getLayerRect(layer, timeS);
          const errors = [map.x + x * map.scale - actual.x, map.y + y * map.scale - actual.y];
          const maxError = isLayerActive(layer, timeS) ? Math.max(...errors.map(Math.abs)) : 0;
          expect(maxError).toBeLessThan(1.001);
        });
      }),
      { numRuns: 60 },
    );
  });

  it('gives the exporter only finite numbers', () => {
    fc.assert(
      fc.property(clipArbitrary, prefsArbitrary, mediaSizeArbitrary, (clip, prefs, mediaSize) => {
        const { layout } = layoutOverlay(clip, prefs, mediaSize);
        const faultyKeys: string[] = [];
        JSON.stringify(layout, (key, value) => {
          if (typeof value === 'number' && !Number.isFinite(value)) {
            faultyKeys.push(key);
          }
          return value;
        });

        expect(faultyKeys).toEqual([]);
      }),
      { numRuns: 40 },
    );
  });

  it('shows exactly one value of a metric at every time, also past the reported duration', () => {
    const { panel } = layoutOverlay(buildClip({ durationS: 4.5 }), { metrics: ['duration'] });
    const values = panel.layers.filter(layer => layer.content.kind === 'value');

    const counts = [0, 0.99, 1, 4.5, 6].map(t => values.filter(v => isLayerActive(v, t)).length);

    expect(counts).toEqual([1, 1, 1, 1, 1]);
  });

  describe.each(OVERLAY_MODES)('for a 10-minute 4K clip at the largest size in %s', mode => {
    const heartRates = Array.from({ length: 900 }, (_, s) => ({
      timeMs: START_MS + s * 1000,
      bpm: 120 + (s % 40),
    }));
    const clip = buildClip({
      points: buildWindingRoute(900, 14, 0.07),
      workout: { activityType: 'cycling', distanceM: 9900 },
      elapsedS: 100,
      durationS: 600,
    });
    const prefs = { mode, sizePct: 60, metrics: [...OVERLAY_METRICS] };
    const { layout } = layoutOverlay(clip, prefs, SIZE_4K, { ...READING_OPTIONS, heartRates });

    it('needs at most 60 rasterizations', () => {
      expect(layout.sheets.length).toBeLessThanOrEqual(60);
    });

    it('shows sprites of at most 64 megapixels of sheets at once', () => {
      const pixelCounts = Array.from({ length: 60 }, (_, index) => {
        const timeS = index * 10 + 0.5;
        const visibleLayers = layout.layers.filter(layer => {
          const { keyframes, destinationRect, mask } = layer;
          const origin = keyframes.length > 0 ? interpolateKeyframes(keyframes, timeS) : {};
          const rect = { ...destinationRect, ...origin };
          return isLayerActive(layer, timeS) && (!mask || areRectsOverlapping(rect, mask.rect));
        });
        const sheets = visibleLayers.flatMap(({ image }) =>
          'sheetIndex' in image ? layout.sheets[image.sheetIndex] : [],
        );
        return [...new Set(sheets)].reduce((sum, { size }) => sum + size.width * size.height, 0);
      });

      expect(Math.max(...pixelCounts)).toBeLessThanOrEqual(64e6);
    });
  });
});

describe('buildRenderPlan', () => {
  it('keeps base map images as layers of their own', () => {
    const { layout } = layoutOverlay(buildClip(), { metrics: [], showBrand: false });

    const plan = buildRenderPlan(layout, ['file:///sheet.png']);

    expect(plan.layers.map(layer => layer.imageUri)).toEqual([
      'file:///map-0.png',
      'file:///sheet.png',
      'file:///sheet.png',
      'file:///map-0.png',
      'file:///sheet.png',
    ]);
  });
});
