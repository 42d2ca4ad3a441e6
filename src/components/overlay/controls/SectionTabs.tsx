import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../../theme/colors';
import { sizes, spacing } from '../../../theme/layout';
import { AppText } from '../../common/AppText';
import { Touchable } from '../../common/Touchable';
import { CONTROL_SECTIONS, type ControlSection } from './sections';

export interface SectionTabsProps {
  selectedSection: ControlSection;
  onSelect: (section: ControlSection) => void;
}

export function SectionTabs({ selectedSection, onSelect }: SectionTabsProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom }]}>
      {CONTROL_SECTIONS.map(section => {
        const isSelected = section === selectedSection;
        const color = isSelected ? colors.action : colors.muted;
        return (
          <Touchable
            key={section.title}
            role="tab"
            aria-label={section.title}
            aria-selected={isSelected}
            onPress={() => onSelect(section)}
            style={styles.tab}
          >
            <section.icon size={22} color={color} />
            <AppText variant="micro" color={color} maxFontSizeMultiplier={1.4}>
              {section.title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.hairline },
  tab: {
    flex: 1,
    minHeight: sizes.tabBar - spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
});
