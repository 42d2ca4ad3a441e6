import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { updateSettings } from '../../store/settings';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { useFailureToast } from '../common/ToastProvider';
import { usePermissionSummaries } from '../common/usePermissionSummaries';
import { PermissionCard } from './PermissionCard';

/** The introduction and one card for each permission. */
export function OnboardingSteps(): ReactElement {
  const permissions = usePermissionSummaries();
  return (
    <View style={styles.column}>
      <View style={styles.introduction}>
        <AppText variant="eyebrow" color={colors.action}>
          Pacepin
        </AppText>
        <AppText role="heading" variant="display">
          {'Your photos,\nback on your route'}
        </AppText>
      </View>
      {permissions.map(permission => (
        <PermissionCard key={permission.name} permission={permission} />
      ))}
      <View style={styles.promise}>
        <ShieldCheck size={15} color={colors.muted} />
        <AppText variant="caption" color={colors.muted} style={styles.promiseText}>
          No account. Your photos are never uploaded to us.
        </AppText>
      </View>
    </View>
  );
}

/** The way into the app, with or without the permissions. */
export function OnboardingFooter(): ReactElement {
  const dispatch = useAppDispatch();
  const reportFailure = useFailureToast();
  const isEveryPromptAnswered = usePermissionSummaries().every(
    ({ level }) => level !== 'notRequested',
  );
  const finishOnboarding = (): void =>
    reportFailure(
      dispatch(updateSettings({ hasCompletedOnboarding: true })),
      'Couldn’t save your setup. Free up some storage and try again.',
    );
  return (
    <View style={[styles.column, styles.footer]}>
      <Button
        label={isEveryPromptAnswered ? 'See my workouts' : 'Skip for now'}
        variant={isEveryPromptAnswered ? 'primary' : 'quiet'}
        onPress={finishOnboarding}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    alignSelf: 'center',
    gap: spacing.sm + spacing.xxs,
    paddingHorizontal: spacing.lg,
  },
  introduction: { gap: spacing.xs, paddingBottom: spacing.sm },
  promise: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingVertical: spacing.sm,
  },
  footer: { paddingTop: spacing.sm },
  promiseText: { flexShrink: 1 },
});
