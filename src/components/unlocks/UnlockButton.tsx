import type { LucideIcon } from 'lucide-react-native';
import Crown from 'lucide-react-native/icons/crown';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Workout } from '../../domain/types';
import { selectIsPro } from '../../store/billing/entitlement';
import { useAppSelector } from '../../store/hooks';
import { selectIsExportAllowed } from '../../store/unlocks/unlocks';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { useToast } from '../common/ToastProvider';
import { Touchable } from '../common/Touchable';
import { useExportGate } from './useExportGate';

export interface UnlockButtonProps {
  workout: Workout;
}

/** Floats over the map: the Unlock button, or the Unlocked or Pro badge. */
export function UnlockButton({ workout }: UnlockButtonProps): ReactElement {
  const isPro = useAppSelector(selectIsPro);
  const isAllowed = useAppSelector(state => selectIsExportAllowed(state, workout));
  const { requestExport, unlockSheet } = useExportGate(workout);
  const showToast = useToast();
  const handlePress = (): void =>
    requestExport(() =>
      showToast({ tone: 'success', message: 'This workout is ready to export.' }),
    );
  return (
    <>
      {isPro && <Pill icon={Crown} label="Pro" color={colors.pro} />}
      {isAllowed && !isPro && <Pill icon={LockOpen} label="Unlocked" color={colors.action} />}
      {!isAllowed && (
        <Touchable aria-label="Unlock" onPress={handlePress}>
          <Pill icon={Lock} label="Unlock" color={colors.title} />
        </Touchable>
      )}
      {unlockSheet}
    </>
  );
}

interface PillProps {
  icon: LucideIcon;
  label: string;
  color: string;
}

function Pill({ icon: Icon, label, color }: PillProps): ReactElement {
  return (
    <View style={styles.pill}>
      <Icon size={16} color={color} />
      <AppText variant="label" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.floatingControl,
  },
});
