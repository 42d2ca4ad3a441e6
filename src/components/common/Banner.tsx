import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, withOpacity } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { AppText } from './AppText';
import { Button } from './Button';
import type { ActionDescription } from './StatusView';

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
  return (
    <View style={[styles.banner, { backgroundColor: withOpacity(colors[tone]) }]}>
      <View style={styles.notice}>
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
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
});
