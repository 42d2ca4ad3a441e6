import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { DISABLED_OPACITY, radii, sizes } from '../../theme/layout';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  isActive?: boolean;
  isDisabled?: boolean;
}

/** A round button that is legible on a page, a map or a photo. */
export function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  isActive = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isActive && styles.active, isDisabled && styles.disabled]}
    >
      <Icon size={21} color={isActive ? colors.actionLabel : colors.title} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.floatingControl,
  },
  active: { backgroundColor: colors.action, borderColor: colors.action },
  disabled: { opacity: DISABLED_OPACITY },
});
