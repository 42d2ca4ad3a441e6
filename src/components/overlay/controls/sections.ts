import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import MapIcon from 'lucide-react-native/icons/map';
import Shapes from 'lucide-react-native/icons/shapes';
import Shield from 'lucide-react-native/icons/shield';
import type { ComponentType } from 'react';
import { MapControls } from './MapControls';
import { MetricControls } from './MetricControls';
import { PrivacyControls } from './PrivacyControls';
import { ShapeControls } from './ShapeControls';
import type { ControlsProps } from './types';

export interface ControlSection {
  title: string;
  icon: LucideIcon;
  Controls: ComponentType<ControlsProps>;
}

export const CONTROL_SECTIONS: ControlSection[] = [
  { title: 'Map', icon: MapIcon, Controls: MapControls },
  { title: 'Shape', icon: Shapes, Controls: ShapeControls },
  { title: 'Metrics', icon: Activity, Controls: MetricControls },
  { title: 'Privacy', icon: Shield, Controls: PrivacyControls },
];
