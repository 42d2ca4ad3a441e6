import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LicenseNotice } from '../../store/licenseQueries';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { cardStyles } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';

export type LicenseListItem =
  | { type: 'notice'; key: string; notice: LicenseNotice; isExpanded: boolean }
  | { type: 'paragraph'; key: string; text: string };

/** Each paragraph is a list item, because a map provider's notices are too long for one text view. */
export function buildLicenseItems(
  notices: LicenseNotice[],
  expandedName: string | null,
): LicenseListItem[] {
  return notices.flatMap((notice): LicenseListItem[] => {
    const isExpanded = notice.name === expandedName;
    const paragraphs = isExpanded ? notice.text.trim().split(/\n\s*\n/) : [];
    return [
      { type: 'notice', key: notice.name, notice, isExpanded },
      ...paragraphs.map((text, index) => ({
        type: 'paragraph' as const,
        key: `${notice.name} ${index}`,
        text: text.replace(/\s+/g, ' '),
      })),
    ];
  });
}

export interface LicenseRowProps {
  item: LicenseListItem;
  onExpand: (name: string | null) => void;
}

export function LicenseRow({ item, onExpand }: LicenseRowProps): ReactElement {
  if (item.type === 'paragraph') {
    return (
      <View style={styles.paragraph}>
        <AppText variant="caption" color={colors.body}>
          {item.text}
        </AppText>
      </View>
    );
  }
  const { notice, isExpanded } = item;
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => onExpand(isExpanded ? null : notice.name)}
      style={[cardStyles.card, styles.notice]}
    >
      <ListRow
        label={notice.name}
        description={notice.license}
        trailing={<Chevron size={18} color={colors.muted} />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
  paragraph: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
