import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, withOpacity } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import type { PermissionSummary } from '../common/usePermissionSummaries';

export interface PermissionCardProps {
  permission: PermissionSummary;
}

/** Its button moves below the text when space is short. */
export function PermissionCard({ permission }: PermissionCardProps): ReactElement {
  const { name, icon, level, description, action } = permission;
  const isBlocked = level === 'blocked';
  return (
    <Card style={[styles.card, isBlocked && styles.blocked]}>
      <View style={styles.summary}>
        <IconTile icon={icon} color={isBlocked ? colors.warning : colors.action} />
        <View style={styles.text}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="caption" color={colors.muted}>
            {description}
          </AppText>
        </View>
        {level === 'granted' && (
          <View accessible role="img" aria-label={`${name} is set up`}>
            <CircleCheck size={26} color={colors.action} />
          </View>
        )}
      </View>
      {level !== 'granted' && action && (
        <Button
          {...action}
          accessibilityLabel={`${action.label}: ${name}`}
          variant={level === 'notRequested' ? 'primary' : 'secondary'}
          size="pill"
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md + spacing.xxs,
  },
  blocked: { borderColor: withOpacity(colors.warning, 0.4) },
  summary: {
    // Far above the button's, which therefore grows only on a line of its own.
    flexGrow: 1000,
    flexShrink: 1,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
  button: { flexGrow: 1 },
});
