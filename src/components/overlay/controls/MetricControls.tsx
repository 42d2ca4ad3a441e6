import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Mountain from 'lucide-react-native/icons/mountain';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OVERLAY_METRICS, toggleMetric, type OverlayMetric } from '../../../domain/overlay/prefs';
import { getMetricLabel } from '../../../domain/overlay/readings';
import { selectIsPro } from '../../../store/billing/entitlement';
import { useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme/layout';
import { Chip } from '../../common/Chip';
import { ListGroup } from '../../common/ListGroup';
import { SwitchRow } from '../../common/SwitchRow';
import type { ControlsProps } from './types';

const METRIC_ICONS: Record<OverlayMetric, LucideIcon> = {
  distance: Route,
  duration: Timer,
  speed: Gauge,
  elevation: Mountain,
  heartRate: HeartPulse,
  energy: Flame,
  clock: Clock,
};

export function MetricControls({ prefs, onChange, activityType }: ControlsProps): ReactElement {
  const isPro = useAppSelector(selectIsPro);
  return (
    <>
      <View style={styles.chips}>
        {OVERLAY_METRICS.map(metric => (
          <Chip
            key={metric}
            label={getMetricLabel(metric, activityType)}
            icon={METRIC_ICONS[metric]}
            isSelected={prefs.metrics.includes(metric)}
            onPress={() => onChange({ metrics: toggleMetric(prefs.metrics, metric) })}
          />
        ))}
      </View>
      {isPro && (
        <ListGroup>
          <SwitchRow
            label="Show Pacepin name"
            isOn={prefs.showBrand}
            onChange={showBrand => onChange({ showBrand })}
          />
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
