import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { useIsShortWindow } from './useIsShortWindow';

export interface ActionDescription {
  label: string;
  onPress: () => void;
}

export interface StatusViewProps {
  icon: LucideIcon;
  iconColor?: string;
  title: string;
  message?: string;
  action?: ActionDescription;
  secondaryAction?: ActionDescription;
}

/** An empty, denied or error state with its next step, for use inside a list or a scroll view. */
export function StatusContent({
  icon,
  iconColor,
  title,
  message,
  action,
  secondaryAction,
}: StatusViewProps): ReactElement {
  const isCompact = useIsShortWindow();
  return (
    <View style={[styles.content, isCompact && styles.compact]}>
      <IconTile icon={icon} color={iconColor} size={isCompact ? 44 : 64} />
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color={colors.muted} isCentered>
          {message}
        </AppText>
      )}
      {action && <Button {...action} size="pill" style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} size="pill" variant="link" />}
    </View>
  );
}

/** `StatusContent`, centred in the available space and scrollable. */
export function StatusView(props: StatusViewProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.centered}>
      <StatusContent {...props} />
    </ScrollView>
  );
}

export function LoadingView({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.centered}>
      <ActivityIndicator size="large" color={colors.action} />
      <AppText color={colors.muted} isCentered style={styles.action}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
  content: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  compact: { maxWidth: sizes.sheetMaxWidth, gap: spacing.xs, paddingVertical: spacing.sm },
  title: { marginTop: spacing.sm },
  action: { marginTop: spacing.md },
});
