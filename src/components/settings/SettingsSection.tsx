import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { SectionHeader } from '../common/SectionHeader';

export interface SettingsSectionProps {
  title: string;
  /** Shown below the controls. */
  note?: string;
  children: ReactNode;
}

export function SettingsSection({ title, note, children }: SettingsSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      {children}
      {note !== undefined && (
        <AppText variant="caption" color={colors.muted}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
