import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Screen, ScreenScrollView } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export interface DocumentSection {
  icon: LucideIcon;
  title: string;
  paragraphs: string[];
}

export interface DocumentViewProps {
  title: string;
  headline: string;
  summary: string;
  sections: DocumentSection[];
}

/** A screen of text, with one card for each section. */
export function DocumentView({
  title,
  headline,
  summary,
  sections,
}: DocumentViewProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScrollView>
        <View style={styles.introduction}>
          <AppText role="heading" variant="headline">
            {headline}
          </AppText>
          <AppText color={colors.body}>{summary}</AppText>
        </View>
        {sections.map(section => (
          <Card key={section.title} style={styles.section}>
            <View style={styles.sectionHeader}>
              <IconTile icon={section.icon} size={34} />
              <AppText role="heading" variant="heading" style={styles.sectionTitle}>
                {section.title}
              </AppText>
            </View>
            {section.paragraphs.map(paragraph => (
              <AppText key={paragraph} color={colors.body}>
                {paragraph}
              </AppText>
            ))}
          </Card>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
  section: { gap: spacing.md, padding: spacing.lg },
  sectionHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  sectionTitle: { flex: 1 },
});
