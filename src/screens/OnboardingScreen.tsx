import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RouteArtwork } from '../components/common/RouteArtwork';
import { useIsWideWindow } from '../components/common/useIsWideWindow';
import { OnboardingSteps } from '../components/onboarding/OnboardingSteps';
import { PicturePin } from '../components/onboarding/PicturePin';
import { PIN_PICTURES } from '../components/onboarding/pinPictures';
import { colors } from '../theme/colors';
import { spacing } from '../theme/layout';

const MIN_ARTWORK_HEIGHT = 170;

const PINS = PIN_PICTURES.map(picture => <PicturePin picture={picture} />);

export function OnboardingScreen(): ReactElement {
  const { top, right, bottom } = useSafeAreaInsets();
  const paddingBottom = Math.max(bottom, spacing.lg);
  const artworkProps = { routeColor: colors.action, pins: PINS, topInset: top };

  if (useIsWideWindow()) {
    const padding = { paddingTop: top + spacing.lg, paddingRight: right, paddingBottom };
    return (
      <View style={[styles.page, styles.panes]}>
        <RouteArtwork {...artworkProps} fadeEdge="right" style={styles.artworkPane} />
        <ScrollView style={styles.stepsPane} contentContainerStyle={[styles.centered, padding]}>
          <OnboardingSteps />
        </ScrollView>
      </View>
    );
  }
  return (
    <ScrollView style={styles.page} contentContainerStyle={[styles.growing, { paddingBottom }]}>
      <RouteArtwork
        {...artworkProps}
        style={[styles.growing, { minHeight: top + MIN_ARTWORK_HEIGHT }]}
      />
      <OnboardingSteps />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  panes: { flexDirection: 'row' },
  artworkPane: { width: '48%' },
  stepsPane: { flex: 1 },
  centered: { flexGrow: 1, justifyContent: 'center' },
  growing: { flexGrow: 1 },
});
