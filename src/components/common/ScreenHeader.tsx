import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The header of a pushed screen. */
export function ScreenHeader({ title, subtitle, trailing }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <BackButton />
      </View>
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          isCentered
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            color={colors.muted}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            isCentered
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={navigation.goBack} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  side: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget, flexDirection: 'row' },
  trailing: { justifyContent: 'flex-end', gap: spacing.sm },
  titles: { flexShrink: 1 },
});
