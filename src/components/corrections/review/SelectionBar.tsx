import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isMissingAndCertain, type SelectableItem } from '../../../domain/corrections/review';
import { formatInteger } from '../../../domain/format/quantities';
import {
  proposalsDeselected,
  proposalsSelected,
  selectIsWriting,
} from '../../../store/corrections/correctionsSlice';
import { useSelection } from '../../../store/corrections/useSelection';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { colors } from '../../../theme/colors';
import { DISABLED_OPACITY, sizes, spacing } from '../../../theme/layout';
import { AppText } from '../../common/AppText';
import { Touchable } from '../../common/Touchable';

export interface SelectionBarProps {
  items: SelectableItem[];
}

export function SelectionBar({ items }: SelectionBarProps): ReactElement {
  const dispatch = useAppDispatch();
  const isWriting = useAppSelector(selectIsWriting);
  const { checkedItems } = useSelection(items);
  const isEveryItemChecked = items.length > 0 && checkedItems.length === items.length;
  const replaceSelection = (newItems: SelectableItem[]): void => {
    dispatch(proposalsDeselected(checkedItems.map(({ proposal }) => proposal)));
    dispatch(proposalsSelected(newItems.map(({ proposal }) => proposal)));
  };
  return (
    <View style={styles.bar}>
      <AppText
        variant="eyebrow"
        color={colors.muted}
        accessibilityLiveRegion="polite"
        maxFontSizeMultiplier={1.3}
        style={styles.count}
      >
        {formatInteger(checkedItems.length)} selected
      </AppText>
      <View style={styles.actions}>
        <TextAction
          label="Select missing"
          isDisabled={isWriting || !items.some(isMissingAndCertain)}
          onPress={() => replaceSelection(items.filter(isMissingAndCertain))}
        />
        <TextAction
          label={isEveryItemChecked ? 'Clear all' : 'Select all'}
          isDisabled={isWriting || items.length === 0}
          onPress={() => replaceSelection(isEveryItemChecked ? [] : items)}
        />
      </View>
    </View>
  );
}

interface TextActionProps {
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

/** Smaller than an inline `Button`, so that the bar is one line at 320 points. */
function TextAction({ label, isDisabled, onPress }: TextActionProps): ReactElement {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.action, isDisabled && styles.disabled]}
    >
      <AppText variant="captionStrong" color={colors.action} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  actions: { flexDirection: 'row', gap: spacing.lg },
  count: { flexGrow: 1 },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
});
