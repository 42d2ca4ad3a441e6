import { useState, type DOMAttributes } from 'react';
import { convertWorldToCoordinate, projectToWorld } from '../../src/domain/mercator';
import type { MapRegion, Size } from '../../src/domain/types';

const WHEEL_PX_PER_DOUBLING = 400;

/** The visible region, and handlers that pan and zoom it. It resets when `homeRegion` changes. */
export function useMapCamera(
  homeRegion: MapRegion,
  size: Size,
): [MapRegion, DOMAttributes<HTMLElement>] {
  const [camera, setCamera] = useState({ homeRegion, region: homeRegion });
  const region = camera.homeRegion === homeRegion ? camera.region : homeRegion;

  function moveCamera(deltaX: number, deltaY: number, zoomFactor: number): void {
    setCamera(current => {
      const { center, mercatorWidth } =
        current.homeRegion === homeRegion ? current.region : homeRegion;
      const { x, y } = projectToWorld(center);
      const worldPerPoint = mercatorWidth / size.width;
      return {
        homeRegion,
        region: {
          center: convertWorldToCoordinate({
            x: x - deltaX * worldPerPoint,
            y: y - deltaY * worldPerPoint,
          }),
          mercatorWidth: Math.min(1, mercatorWidth * zoomFactor),
        },
      };
    });
  }

  return [
    region,
    {
      onPointerMove: event =>
        event.buttons === 1 && moveCamera(event.movementX, event.movementY, 1),
      onWheel: event => moveCamera(0, 0, 2 ** (event.deltaY / WHEEL_PX_PER_DOUBLING)),
    },
  ];
}
