import { useLayoutEffect, useRef, type ComponentType, type ReactElement } from 'react';
import { SceneLayer } from '../../src/components/map/SceneLayer';
import type { MapViewProps } from '../../src/services/MapView';
import { ATTRIBUTION_SIZE, drawAttribution } from './attribution';
import { drawTerrain } from './drawTerrain';
import type { SampleMapTileSource } from './SampleMapTileSource';
import { useMapCamera } from './useMapCamera';

const ATTRIBUTION_MARGIN = 6;

export function createSampleMapView(tileSource: SampleMapTileSource): ComponentType<MapViewProps> {
  return function SampleMapView(props: MapViewProps): ReactElement | null {
    if (!tileSource.isConfigured) {
      throw new Error('MapView was mounted without a Maps API key, which crashes a phone');
    }
    return tileSource.canLoadTiles() ? <TerrainMap {...props} /> : null;
  };
}

function TerrainMap(props: MapViewProps): ReactElement {
  const { size, lines, markers, attributionInsets, isInteractive, onTilesLoad } = props;
  const { width, height } = size;
  const { left, bottom } = attributionInsets;
  const [region, cameraHandlers] = useMapCamera(props.region, size);
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useLayoutEffect(() => {
    const frameId = requestAnimationFrame(() => {
      const canvas = canvasRef.current!;
      canvas.width = width * devicePixelRatio;
      canvas.height = height * devicePixelRatio;
      const context = canvas.getContext('2d')!;
      context.scale(devicePixelRatio, devicePixelRatio);
      drawTerrain(context, region, 'muted', { width, height }, 1);
      drawAttribution(context, 'muted', {
        x: left + ATTRIBUTION_MARGIN,
        y: height - bottom - ATTRIBUTION_MARGIN - ATTRIBUTION_SIZE.height,
        ...ATTRIBUTION_SIZE,
      });
      onTilesLoad();
    });
    return () => cancelAnimationFrame(frameId);
  }, [region, width, height, left, bottom, onTilesLoad]);

  return (
    <div data-testid="map-view" style={size} {...(isInteractive ? cameraHandlers : {})}>
      <canvas ref={canvasRef} style={size} />
      <SceneLayer size={size} region={region} lines={lines} markers={markers} />
    </div>
  );
}
