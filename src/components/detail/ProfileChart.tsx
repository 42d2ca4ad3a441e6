import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { interpolateProfile, type ProfilePoint } from '../../domain/profiles';
import { buildPolylinePath } from '../../domain/svgPath';
import type { Point } from '../../domain/types';
import { colors } from '../../theme/colors';
import { SectionHeader } from '../common/SectionHeader';
import { useLayoutSize } from '../common/useLayoutSize';
import { useSvgId } from '../common/useSvgId';

const CHART_HEIGHT = 52;
const SELECTED_RADIUS = 6;
const INSET = SELECTED_RADIUS + 1;

export interface ProfileChartProps {
  title: string;
  /** The value at the selection, or the range of values. */
  detail: string;
  color: string;
  /** At least two points. */
  profile: ProfilePoint[];
  /** The smallest range of the vertical axis, so that a flat profile looks flat. */
  minValueSpan: number;
  markFractions: number[];
  selectedFraction: number | undefined;
  onPressFraction: (fraction: number) => void;
}

export function ProfileChart({
  title,
  detail,
  color,
  profile,
  minValueSpan,
  markFractions,
  selectedFraction,
  onPressFraction,
}: ProfileChartProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const width = size?.width ?? 0;
  const selectedPoint =
    selectedFraction === undefined
      ? undefined
      : createScale(profile, minValueSpan, width)(selectedFraction);
  return (
    <View style={styles.chart}>
      <SectionHeader title={title} detail={detail} />
      <View
        accessible
        role="img"
        aria-label={`${title} chart`}
        onLayout={handleLayout}
        onStartShouldSetResponder={() => true}
        onResponderRelease={event =>
          onPressFraction((event.nativeEvent.locationX - INSET) / (width - 2 * INSET))
        }
        style={styles.plot}
      >
        {size && (
          <Svg width={width} height={CHART_HEIGHT} style={styles.drawing}>
            <ProfileLine {...{ profile, minValueSpan, markFractions, color, width }} />
            {selectedPoint && (
              <>
                <Line
                  x1={selectedPoint.x}
                  x2={selectedPoint.x}
                  y1={selectedPoint.y}
                  y2={CHART_HEIGHT}
                  stroke={color}
                  strokeDasharray="2 3"
                />
                <Circle
                  cx={selectedPoint.x}
                  cy={selectedPoint.y}
                  r={SELECTED_RADIUS}
                  fill={color}
                  stroke={colors.page}
                  strokeWidth={2}
                />
              </>
            )}
          </Svg>
        )}
      </View>
    </View>
  );
}

type ProfileLineProps = Pick<
  ProfileChartProps,
  'profile' | 'minValueSpan' | 'markFractions' | 'color'
> & {
  width: number;
};

const ProfileLine = memo(function ProfileLineSvg({
  profile,
  minValueSpan,
  markFractions,
  color,
  width,
}: ProfileLineProps): ReactElement {
  const getPoint = createScale(profile, minValueSpan, width);
  const points = profile.map(({ fraction }) => getPoint(fraction));
  const linePath = buildPolylinePath(points);
  const gradientId = useSvgId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.26} />
          <Stop offset="1" stopColor={color} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      <Path d={`${linePath}V${CHART_HEIGHT}H${points[0].x}Z`} fill={`url(#${gradientId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {markFractions.map(getPoint).map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={3.5}
          fill={colors.title}
          stroke={colors.page}
          strokeWidth={1.5}
        />
      ))}
    </>
  );
});

/** Returns a function from a time fraction to its point on the line. */
function createScale(
  profile: ProfilePoint[],
  minValueSpan: number,
  width: number,
): (fraction: number) => Point {
  const values = profile.map(point => point.value);
  const minValue = Math.min(...values);
  const valueSpan = Math.max(Math.max(...values) - minValue, minValueSpan);
  return fraction => {
    const heightFraction = (interpolateProfile(profile, fraction) - minValue) / valueSpan;
    return {
      x: INSET + fraction * (width - 2 * INSET),
      y: CHART_HEIGHT - INSET - heightFraction * (CHART_HEIGHT - 2 * INSET),
    };
  };
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, flexBasis: 280 },
  plot: { height: CHART_HEIGHT },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
