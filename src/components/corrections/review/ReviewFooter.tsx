import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import type { SelectableItem } from '../../../domain/corrections/review';
import { formatCount, formatMediaCount } from '../../../domain/format/text';
import type { Workout } from '../../../domain/types';
import { selectWriteProgress } from '../../../store/corrections/correctionsSlice';
import { useSelection, type Selection } from '../../../store/corrections/useSelection';
import { useAppSelector } from '../../../store/hooks';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { IconButton } from '../../common/IconButton';
import { ScreenFooter } from '../../common/Screen';
import { useLocationWrites } from '../useLocationWrites';
import { WriteProgressPanel } from '../WriteProgressPanel';
import { ApplySheet } from './ApplySheet';

/** In shorter windows the rows get the reassurance's space. */
const MIN_REASSURANCE_WINDOW_HEIGHT = 700;

export interface ReviewFooterProps {
  workout: Workout;
  items: SelectableItem[];
}

export function ReviewFooter({ workout, items }: ReviewFooterProps): ReactElement {
  const navigation = useNavigation();
  const { height, fontScale } = useWindowDimensions();
  const progress = useAppSelector(selectWriteProgress);
  const selection = useSelection(items);
  const { startApply } = useLocationWrites();
  // A copy, so that a refresh of the library or the route cannot change what is confirmed.
  const [itemsToConfirm, setItemsToConfirm] = useState<SelectableItem[] | null>(null);
  return (
    <ScreenFooter>
      {progress ? (
        <WriteProgressPanel progress={progress} />
      ) : (
        <View style={styles.actions}>
          <IconButton
            icon={History}
            accessibilityLabel="Correction history"
            onPress={() => navigation.navigate('CorrectionHistory', { workoutId: workout.id })}
          />
          <Button
            label={formatApplyLabel(selection)}
            isDisabled={selection.checkedItems.length === 0}
            onPress={() => setItemsToConfirm(selection.checkedItems)}
            style={styles.applyButton}
          />
        </View>
      )}
      {height / fontScale >= MIN_REASSURANCE_WINDOW_HEIGHT && (
        <AppText variant="caption" color={colors.muted} isCentered>
          {progress
            ? 'Keep Pacepin open until this finishes.'
            : 'You confirm first, and you can undo it later.'}
        </AppText>
      )}
      {itemsToConfirm && (
        <ApplySheet
          workout={workout}
          items={itemsToConfirm}
          onDecided={isConfirmed => {
            setItemsToConfirm(null);
            if (isConfirmed) {
              startApply(workout, itemsToConfirm);
            }
          }}
        />
      )}
    </ScreenFooter>
  );
}

function formatApplyLabel({ checkedItems, failedItems }: Selection): string {
  if (checkedItems.length === 0) {
    return 'Select photos to fix';
  }
  const mediaItems = checkedItems.map(({ item }) => item);
  const isMixed = mediaItems.some(item => item.type !== mediaItems[0].type);
  const count = isMixed ? formatCount(mediaItems.length, 'shot') : formatMediaCount(mediaItems);
  return failedItems.length === checkedItems.length ? `Retry ${count}` : `Apply to ${count}`;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  applyButton: { flex: 1 },
});
