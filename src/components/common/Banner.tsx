import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { colors, withOpacity } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { AppText } from './AppText';
import { Button } from './Button';
import type { ActionDescription } from './StatusView';

/** The width that the text keeps beside the action, at a font scale of 1. */
const MIN_NOTICE_WIDTH = 180;

export interface BannerProps {
  icon: LucideIcon;
  message: string;
  title?: string;
  tone?: 'info' | 'warning' | 'error' | 'action';
  action?: ActionDescription;
}

/** A notice inside a screen's content. Its action moves below the text when space is short. */
export function Banner({
  icon: Icon,
  message,
  title,
  tone = 'info',
  action,
}: BannerProps): ReactElement {
  const flexBasis = MIN_NOTICE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={[styles.banner, { backgroundColor: withOpacity(colors[tone]) }]}>
      <View style={[styles.notice, { flexBasis }]}>
        <Icon size={20} color={colors[tone]} />
        <View style={styles.text}>
          {title !== undefined && <AppText variant="label">{title}</AppText>}
          <AppText variant="caption" color={title ? colors.body : colors.title}>
            {message}
          </AppText>
        </View>
      </View>
      {action && <Button {...action} variant="link" size="inline" />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    alignContent: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radii.control,
  },
  notice: {
    // Yoga ignores the `flexBasis` of a row's only flexible child if it also has `flexShrink`.
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
});
