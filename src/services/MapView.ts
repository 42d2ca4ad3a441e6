import type { ReactElement } from 'react';
import type { Coordinate, Insets, MapRegion, Size } from '../domain/types';

export interface MapLine {
  id: string;
  coordinates: Coordinate[];
  color: string;
  width: number;
  isDashed: boolean;
}

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  /** Drawn in a box of `size`. It calls `onContentLoad` when an image in it has loaded. */
  renderContent: (onContentLoad: () => void) => ReactElement;
  /** Changes whenever the content does, because a native map keeps a bitmap of it. */
  contentKey: string;
  size: Size;
  /** The point of the box that lies on `coordinate`. */
  anchor: 'center' | 'bottom';
  accessibilityLabel: string;
  onPress?: () => void;
}

export interface MapViewProps {
  /** The view's size in points. */
  size: Size;
  /** The area that fills the whole view. The camera returns to it when it changes. */
  region: MapRegion;
  /** Both lists are back to front. */
  lines: MapLine[];
  markers: MapMarker[];
  /** Edges that controls cover. The provider's attribution stays inside them. */
  attributionInsets: Insets;
  /** Enables pan and zoom. Markers can be pressed either way. */
  isInteractive: boolean;
  /** Called when tiles are on screen. Never called when they cannot load. */
  onTilesLoad: () => void;
}
