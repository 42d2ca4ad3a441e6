import type { ReactElement } from 'react';
import type { Graphic } from '../../../domain/overlay/layers';
import {
  BackdropGraphic,
  FrameGraphic,
  MarkerGraphic,
  RouteGraphic,
  TrailGraphic,
} from './MapGraphics';
import { PanelGraphic, ValueGraphic } from './PanelGraphics';

export interface OverlayGraphicProps {
  graphic: Graphic;
}

/** The only drawing of an overlay's vector content, for the preview and for the export. */
export function OverlayGraphic({ graphic }: OverlayGraphicProps): ReactElement {
  switch (graphic.kind) {
    case 'backdrop':
      return <BackdropGraphic />;
    case 'route':
      return <RouteGraphic {...graphic} />;
    case 'trail':
      return <TrailGraphic {...graphic} />;
    case 'marker':
      return <MarkerGraphic {...graphic} />;
    case 'frame':
      return <FrameGraphic {...graphic} />;
    case 'panel':
      return <PanelGraphic {...graphic} />;
    case 'value':
      return <ValueGraphic {...graphic} />;
  }
}
