import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme/layout';
import { SectionHeader } from '../common/SectionHeader';
import { CONTROL_SECTIONS } from './controls/sections';
import { SectionTabs } from './controls/SectionTabs';
import type { ControlsProps } from './controls/types';

/** Fits the tallest section, so that changing tabs does not resize the preview. */
const TABBED_CONTROLS_HEIGHT = 196;
/** The rest of the window is for the preview. Taller controls scroll. */
const MAX_CONTROLS_HEIGHT = '40%';
const SIDE_PANE_WIDTH = 380;

export interface EditorLayoutProps {
  /** Fills the space that the controls leave. */
  preview: ReactNode;
  notices: ReactNode;
  controlsProps: ControlsProps;
}

/** Tabbed controls below the preview in a portrait window, else every section beside it. */
export function EditorLayout({ preview, notices, controlsProps }: EditorLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  const [selectedSection, setSelectedSection] = useState(CONTROL_SECTIONS[0]);
  const isSideBySide = width > height;
  // The preview keeps its position in the tree, so that a rotation does not restart the video.
  return (
    <View style={[styles.layout, isSideBySide && styles.row]}>
      <View style={[styles.preview, isSideBySide && { paddingBottom }]}>{preview}</View>
      {isSideBySide ? (
        <ScrollView
          style={styles.sidePane}
          contentContainerStyle={[styles.sideContent, { paddingBottom }]}
        >
          {notices}
          {CONTROL_SECTIONS.map(({ title, Controls }) => (
            <View key={title} style={styles.section}>
              <SectionHeader title={title} />
              <Controls {...controlsProps} />
            </View>
          ))}
        </ScrollView>
      ) : (
        <>
          <ScrollView
            key={selectedSection.title}
            style={styles.tabbedPane}
            contentContainerStyle={styles.tabbedContent}
          >
            {notices}
            <View style={[styles.section, styles.tabbedSection]}>
              <selectedSection.Controls {...controlsProps} />
            </View>
          </ScrollView>
          <SectionTabs selectedSection={selectedSection} onSelect={setSelectedSection} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  row: { flexDirection: 'row' },
  preview: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  sidePane: { flexGrow: 0, width: SIDE_PANE_WIDTH, maxWidth: '50%' },
  sideContent: { gap: spacing.lg, paddingLeft: spacing.xs, paddingRight: spacing.lg },
  tabbedPane: { flexGrow: 0, maxHeight: MAX_CONTROLS_HEIGHT },
  tabbedSection: { minHeight: TABBED_CONTROLS_HEIGHT },
  tabbedContent: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  section: { gap: spacing.sm },
});
