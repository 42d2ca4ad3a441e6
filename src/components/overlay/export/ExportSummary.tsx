import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { formatBytes } from '../../../domain/format/text';
import type { DownloadDecision } from '../../../domain/overlay/downloadPolicy';
import { getOriginalBytes, summarizeOutput } from '../../../domain/overlay/output';
import type { MediaItem } from '../../../domain/types';
import type { OriginalInfo } from '../../../services/MediaLibrary';
import { selectNetworkType } from '../../../store/deviceSlice';
import { useAppSelector, useServices } from '../../../store/hooks';
import type { OverlayContent } from '../../../store/overlay/useOverlayContent';
import { selectSettings } from '../../../store/settings';
import { colors } from '../../../theme/colors';
import { AppText } from '../../common/AppText';
import { Banner } from '../../common/Banner';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import { BaseMapNotice } from '../BaseMapNotice';
import {
  DIFFERENCE_MESSAGES,
  NETWORK_LABELS,
  OFFLINE_MESSAGE,
  describeConsent,
  formatOriginalSize,
} from './exportMessages';

export interface ExportSummaryProps {
  item: MediaItem;
  original: OriginalInfo;
  content: OverlayContent;
  hideRouteEnds: boolean;
  decision: DownloadDecision;
}

/** What a save produces, reveals and downloads. What needs a decision comes first. */
export function ExportSummary(props: ExportSummaryProps): ReactElement {
  const { item, original, content, hideRouteEnds, decision } = props;
  const { capabilities } = useServices().overlayExporter;
  const networkType = useAppSelector(selectNetworkType);
  const isPolicyOff = useAppSelector(state => selectSettings(state).originalDownload === 'off');
  const { size, estimatedBytes, differences } = summarizeOutput(item, original, capabilities);
  const originalSize = formatOriginalSize(original, getOriginalBytes(item, original));
  const areEndsHidden = hideRouteEnds && !content.geometry.isRouteTooShort;
  return (
    <>
      {decision === 'offline' && <Banner icon={WifiOff} tone="error" message={OFFLINE_MESSAGE} />}
      {decision === 'needsConsent' && (
        <Banner
          icon={CloudDownload}
          tone="warning"
          message={describeConsent(isPolicyOff, networkType === 'cellular', originalSize)}
        />
      )}
      <BaseMapNotice baseMap={content.baseMap} />
      <ListGroup>
        <ListRow label="Resolution" value={`${size.width} × ${size.height}`} />
        <ListRow label="File size" value={`About ${formatBytes(estimatedBytes)}`} />
        <ListRow
          label="Download"
          value={original.isCloudOnly ? `${originalSize} original` : 'Not needed'}
        />
        <ListRow label="Connection" value={NETWORK_LABELS[networkType]} />
        <ListRow label="Start and end" value={areEndsHidden ? 'Hidden' : 'Shown'} />
      </ListGroup>
      {differences.length > 0 && (
        <Banner
          icon={Info}
          message={differences.map(difference => DIFFERENCE_MESSAGES[difference]).join(' ')}
        />
      )}
      <AppText variant="caption" color={colors.body}>
        {describeRevealedData(content)}
      </AppText>
    </>
  );
}

function describeRevealedData({ baseMap, series }: OverlayContent): string {
  const hasBaseMap = baseMap.status === 'ready' || baseMap.status === 'loading';
  const subjects = [
    hasBaseMap ? 'route on a map' : 'route’s shape',
    ...series.map(({ metric, label }) =>
      metric === 'clock' ? 'time of day' : label.toLowerCase(),
    ),
  ];
  const last = subjects.pop();
  const list = subjects.length > 0 ? `${subjects.join(', ')} and ${last}` : last;
  return `People you share it with will see your ${list}.`;
}
