import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeroScrollView } from '../components/common/HeroScrollView';
import { RouteArtwork } from '../components/common/RouteArtwork';
import { useIsWideWindow } from '../components/common/useIsWideWindow';
import { OnboardingFooter, OnboardingSteps } from '../components/onboarding/OnboardingSteps';
import { PicturePin } from '../components/onboarding/PicturePin';
import { PIN_PICTURES } from '../components/onboarding/pinPictures';
import { colors } from '../theme/colors';
import { spacing } from '../theme/layout';

const MIN_ARTWORK_HEIGHT = 130;

const PINS = PIN_PICTURES.map(picture => <PicturePin picture={picture} />);

export function OnboardingScreen(): ReactElement {
  const { top, right, bottom } = useSafeAreaInsets();
  const paddingBottom = Math.max(bottom, spacing.sm);
  const artworkProps = { routeColor: colors.action, pins: PINS, topInset: top };

  if (useIsWideWindow()) {
    const padding = { paddingTop: top + spacing.md, paddingRight: right, paddingBottom };
    return (
      <View style={[styles.page, styles.panes]}>
        <RouteArtwork {...artworkProps} fadeEdge="right" style={styles.artworkPane} />
        <View style={[styles.stepsPane, padding]}>
          <ScrollView style={styles.shrinking}>
            <OnboardingSteps />
          </ScrollView>
          <OnboardingFooter />
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.page, { paddingBottom }]}>
      <HeroScrollView>
        <RouteArtwork
          {...artworkProps}
          style={[styles.growing, { minHeight: top + MIN_ARTWORK_HEIGHT }]}
        />
        <OnboardingSteps />
      </HeroScrollView>
      <OnboardingFooter />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  panes: { flexDirection: 'row' },
  artworkPane: { width: '48%' },
  stepsPane: { flex: 1, justifyContent: 'center' },
  shrinking: { flexGrow: 0 },
  growing: { flexGrow: 1 },
});
