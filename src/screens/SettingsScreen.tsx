import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ProSection } from '../components/billing/ProSection';
import { PageGlow } from '../components/common/PageGlow';
import { Screen } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';
import { useIsWideWindow } from '../components/common/useIsWideWindow';
import { AboutSection, EditsSection } from '../components/settings/LinkSections';
import { PermissionsSection } from '../components/settings/PermissionsSection';
import { DownloadsSection, UnitsSection } from '../components/settings/PreferenceSections';
import { spacing } from '../theme/layout';

export function SettingsScreen(): ReactElement {
  const isWide = useIsWideWindow();
  const columnStyle = [styles.column, isWide && styles.halfWidth];
  return (
    <Screen>
      <PageGlow />
      <TabHeader title="Settings" />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={[styles.columns, isWide && styles.sideBySide]}>
          <View style={columnStyle}>
            <ProSection />
            <UnitsSection />
            <DownloadsSection />
            <PermissionsSection />
          </View>
          <View style={columnStyle}>
            <EditsSection />
            <AboutSection />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  columns: { gap: spacing.xxl },
  sideBySide: { flexDirection: 'row' },
  column: { gap: spacing.xxl },
  halfWidth: { flex: 1 },
});
