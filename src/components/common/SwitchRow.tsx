import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/layout';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

export interface SwitchRowProps
  extends Pick<ListRowProps, 'label' | 'description' | 'icon' | 'iconColor'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.label}
      accessibilityHint={rowProps.description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={[styles.thumb, isOn && styles.thumbOn]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.control,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.action, backgroundColor: colors.action },
  thumb: { width: 20, height: 20, borderRadius: radii.pill, backgroundColor: colors.body },
  thumbOn: { backgroundColor: colors.actionTint },
});
