import { useNavigation } from '@react-navigation/native';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clampNumber } from '../../domain/math';
import type { Workout } from '../../domain/types';
import type { RouteState } from '../../store/useWorkoutRoute';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { IconButton } from '../common/IconButton';
import { BackButton } from '../common/ScreenHeader';
import { LoadingView, StatusContent } from '../common/StatusView';
import { useLayoutSize } from '../common/useLayoutSize';
import { PHOTO_PIN_SIZE } from '../map/PhotoPin';
import { PlainBackground } from '../map/PlainBackground';
import { useRouteNotice } from '../map/useRouteNotice';
import { UnlockButton } from '../unlocks/UnlockButton';
import { TimelineMap, type TimelineMapProps } from './TimelineMap';

export interface DetailHeroProps
  extends Pick<TimelineMapProps, 'timeline' | 'labels' | 'onOpenViewer'> {
  workout: Workout;
  route: RouteState;
  hasBackButton: boolean;
  isWide: boolean;
}

/** The map, or the reason why there is none, under the screen's floating controls. */
export const DetailHero = memo(function DetailHeroView({
  workout,
  route,
  hasBackButton,
  isWide,
  ...mapProps
}: DetailHeroProps): ReactElement {
  const navigation = useNavigation();
  const topInset = useSafeAreaInsets().top;
  const heightFraction = isWide ? 0.35 : 0.285;
  const minHeight = topInset + clampNumber(useWindowDimensions().height * heightFraction, 220, 560);
  const [size, handleLayout] = useLayoutSize();
  const notice = useRouteNotice(workout.id, route);
  const padding = {
    top: topInset + PHOTO_PIN_SIZE.height - spacing.sm,
    right: spacing.page,
    bottom: spacing.xxl,
    left: spacing.page,
  };
  return (
    <View onLayout={handleLayout} style={[styles.hero, { minHeight, paddingTop: topInset }]}>
      {route.status === 'available' ? (
        <TimelineMap
          {...mapProps}
          track={route.track}
          padding={padding}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          {size && <PlainBackground size={size} />}
          {notice ? <StatusContent {...notice} /> : <LoadingView label="Loading the route" />}
        </>
      )}
      <View style={[styles.controls, { top: topInset + spacing.sm }]}>
        {hasBackButton && <BackButton />}
        {route.status === 'available' && (
          <View style={styles.trailingControls}>
            <UnlockButton workout={workout} />
            <IconButton
              icon={Maximize}
              accessibilityLabel="Open full-screen map"
              onPress={() => navigation.navigate('RouteMap', { workoutId: workout.id })}
            />
          </View>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'center',
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
    backgroundColor: colors.mapLand,
    overflow: 'hidden',
  },
  controls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  trailingControls: {
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
