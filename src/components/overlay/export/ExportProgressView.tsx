import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MediaItem } from '../../../domain/types';
import type { ExportProgress } from '../../../store/overlay/exportOverlay';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { ProgressBar } from '../../common/ProgressBar';
import { Thumbnail } from '../../media/Thumbnail';
import { STAGE_LABELS } from './exportMessages';

const THUMBNAIL_SIZE = 56;

export interface ExportProgressViewProps {
  item: MediaItem;
  progress: ExportProgress;
}

export function ExportProgressView({ item, progress }: ExportProgressViewProps): ReactElement {
  const label = STAGE_LABELS[progress.stage];
  return (
    <Card style={styles.card}>
      <Thumbnail assetId={item.assetId} size={THUMBNAIL_SIZE} isVideo={item.type === 'video'} />
      <View style={styles.status}>
        <View style={styles.labels}>
          <AppText accessibilityLiveRegion="polite" variant="label" style={styles.stage}>
            {label}
          </AppText>
          <AppText variant="caption" color={colors.body} style={styles.percentage}>
            {`${Math.round(progress.fraction * 100)}%`}
          </AppText>
        </View>
        <ProgressBar fraction={progress.fraction} accessibilityLabel={label} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  status: { flex: 1, gap: spacing.sm },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stage: { flex: 1 },
  percentage: { fontVariant: ['tabular-nums'] },
});
