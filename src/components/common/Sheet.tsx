import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { AppText } from './AppText';
import { useIsShortWindow } from './useIsShortWindow';

/** iOS dismisses a modal asynchronously, and refuses to present another until it has. */
const MODAL_DISMISSAL_MS = Platform.OS === 'ios' ? 100 : 0;

export interface SheetProps {
  isOpen: boolean;
  title: string;
  message?: string;
  /** Scrolls when the window is short. */
  children?: ReactNode;
  /** Buttons that stay visible below the content: stacked, or in a row in a short window. */
  actions?: ReactNode;
  /** False blocks the swipe, the backdrop and the back button. */
  isDismissible?: boolean;
  /**
   * Called once the sheet has left the screen, because the user dismissed it or `isOpen` became
   * false. iOS presents one modal at a time: open the next sheet or screen from here.
   */
  onClosed: (wasDismissed: boolean) => void;
}

export function Sheet({
  isOpen,
  title,
  message,
  children,
  actions,
  isDismissible = true,
  onClosed,
}: SheetProps): ReactElement {
  const sheetRef = useRef<ActionSheetRef>(null);
  const isShownRef = useRef(false);
  const wasDismissedRef = useRef(false);
  const isShortWindow = useIsShortWindow();
  const isMotionReduced = useReducedMotion();
  const [closeCount, setCloseCount] = useState(0);
  const reportedCloseCountRef = useRef(0);
  const [modalLayoutCount, setModalLayoutCount] = useState(0);

  useEffect(() => {
    if (closeCount !== reportedCloseCountRef.current) {
      // Runs after the commit that unmounts the modal, and with the current `onClosed`.
      reportedCloseCountRef.current = closeCount;
      onClosed(wasDismissedRef.current);
    }
  }, [closeCount, onClosed]);

  useEffect(() => {
    if (isOpen) {
      isShownRef.current = true;
      sheetRef.current?.show();
    } else if (isShownRef.current) {
      isShownRef.current = false;
      sheetRef.current?.hide();
    }
  }, [isOpen]);

  const handleClose = (): void => {
    wasDismissedRef.current = isShownRef.current;
    isShownRef.current = false;
    setTimeout(() => setCloseCount(count => count + 1), MODAL_DISMISSAL_MS);
  };

  return (
    <ActionSheet
      ref={sheetRef}
      // The swipe reads `closable` again only when `gestureEnabled` changes.
      gestureEnabled={isDismissible}
      headerAlwaysVisible
      animated={!isMotionReduced}
      closable={isDismissible}
      onClose={handleClose}
      overlayColor={colors.black}
      defaultOverlayOpacity={0.55}
      backdropProps={{ role: 'button', 'aria-label': 'Close' }}
      // The library repositions the sheet only when its size changes, and a tablet's rotation leaves
      // that the same. Each layout of the modal therefore changes the height by one point.
      ExtraOverlayComponent={
        <View style={styles.modalFrame} onLayout={() => setModalLayoutCount(count => count + 1)} />
      }
      indicatorStyle={[styles.handle, { marginTop: spacing.sm + (modalLayoutCount % 2) }]}
      containerStyle={styles.sheet}
    >
      <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message !== undefined && <AppText color={colors.body}>{message}</AppText>}
        </View>
        {children}
      </ScrollView>
      {actions !== undefined && (
        <View style={[styles.actions, isShortWindow && styles.actionRow]}>{actions}</View>
      )}
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxWidth: sizes.sheetMaxWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.raised,
  },
  modalFrame: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
  handle: { width: 36, height: 4, backgroundColor: colors.outline },
  scroll: { flexGrow: 0, flexShrink: 1 },
  content: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  heading: { gap: spacing.xs + spacing.xxs },
  actions: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  actionRow: { flexDirection: 'row-reverse', flexWrap: 'wrap', paddingBottom: spacing.sm },
});
