import { FlashList } from '@shopify/flash-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Screen, ScreenFooter, ScreenScrollView } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SectionHeader } from '../components/common/SectionHeader';
import { LoadingView, StatusContent } from '../components/common/StatusView';
import { useListPadding } from '../components/common/useListPadding';
import { LoadFailureNotice } from '../components/workouts/HealthNotices';
import { HeroCard } from '../components/workouts/HeroCard';
import { MediaNotice } from '../components/workouts/MediaNotice';
import { MissingLocationsRow } from '../components/workouts/MissingLocationsRow';
import { useMediaIndexing } from '../components/workouts/useMediaIndexing';
import { formatCount } from '../domain/format/text';
import { formatMissingCount } from '../domain/workouts/mediaTally';
import type { ScreenPropsOf } from '../navigation/types';
import { useAppSelector } from '../store/hooks';
import {
  selectHasCheckedAllMedia,
  selectIsCountingMissing,
  selectMissingItems,
  selectMissingTallies,
} from '../store/workouts/mediaIndexSelectors';
import { colors } from '../theme/colors';
import { spacing } from '../theme/layout';

export function MissingLocationsScreen({
  navigation,
}: ScreenPropsOf<'MissingLocations'>): ReactElement {
  useMediaIndexing();
  const listPadding = useListPadding();
  const tallies = useAppSelector(selectMissingTallies);
  const startReview = (startIndex: number): void => {
    const reviewQueue = tallies.slice(startIndex).map(({ workout }) => workout.id);
    navigation.navigate('Corrections', { workoutId: reviewQueue[0], reviewQueue });
  };
  return (
    <Screen>
      <ScreenHeader title="Missing locations" />
      {tallies.length === 0 ? (
        <EmptyListStatus onDone={navigation.goBack} />
      ) : (
        <>
          <FlashList
            data={tallies}
            keyExtractor={({ workout }) => workout.id}
            renderItem={({ item, index }) => (
              <MissingLocationsRow {...item} onPress={() => startReview(index)} />
            )}
            ListHeaderComponent={ReviewSummary}
            contentContainerStyle={{ ...listPadding, paddingBottom: spacing.sm }}
          />
          <ScreenFooter>
            <Button
              label={`Review ${formatCount(tallies.length, 'workout')}`}
              onPress={() => startReview(0)}
            />
            <AppText variant="caption" color={colors.muted} maxFontSizeMultiplier={1.4} isCentered>
              Nothing changes until you confirm.
            </AppText>
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}

function ReviewSummary(): ReactElement {
  const items = useAppSelector(selectMissingItems);
  const isCounting = useAppSelector(selectIsCountingMissing);
  return (
    <View style={styles.summary}>
      <HeroCard
        eyebrow="Your library"
        title={formatMissingCount(items)}
        message="Taken during a workout, but saved without a location. Go through them one workout at a time."
      />
      <LoadFailureNotice />
      <MediaNotice />
      <View style={styles.section}>
        <SectionHeader title="Workouts" detail={isCounting ? 'Still checking…' : 'Newest first'} />
      </View>
    </View>
  );
}

function EmptyListStatus({ onDone }: { onDone: () => void }): ReactElement {
  const isCounting = useAppSelector(selectIsCountingMissing);
  const hasCheckedAll = useAppSelector(selectHasCheckedAllMedia);
  if (isCounting) {
    return <LoadingView label="Checking your library" />;
  }
  return (
    <ScreenScrollView>
      <LoadFailureNotice />
      <MediaNotice />
      <View style={styles.status}>
        {hasCheckedAll ? (
          <StatusContent
            icon={MapPinCheck}
            title="Nothing left to place"
            message="Every photo and video that Pacepin can place on a route has a location."
            action={{ label: 'Back to workouts', onPress: onDone }}
          />
        ) : (
          <StatusContent
            icon={CircleAlert}
            iconColor={colors.muted}
            title="Your library wasn’t fully checked"
            message="There may be more photos and videos without a location."
            action={{ label: 'Back to workouts', onPress: onDone }}
          />
        )}
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingVertical: spacing.sm },
  section: { paddingTop: spacing.sm },
  status: { paddingTop: spacing.page },
});
