import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import type { OverlayClip } from '../../../domain/overlay/clip';
import { decideDownload } from '../../../domain/overlay/downloadPolicy';
import type { SpriteSheet } from '../../../domain/overlay/exportLayout';
import type { OverlayPrefs } from '../../../domain/overlay/prefs';
import type { MediaItem } from '../../../domain/types';
import { getErrorCode } from '../../../services/ServiceError';
import { selectNetworkType } from '../../../store/deviceSlice';
import { useAppSelector } from '../../../store/hooks';
import type { ExportOutcome } from '../../../store/overlay/exportOverlay';
import { useGetOriginalInfoQuery } from '../../../store/overlay/originalQueries';
import type { OverlayContent } from '../../../store/overlay/useOverlayContent';
import { selectSettings } from '../../../store/settings';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { Sheet } from '../../common/Sheet';
import { LoadingView } from '../../common/StatusView';
import { SpriteSheetDrawing } from '../drawing/SpriteSheetDrawing';
import { describeFailure } from './exportMessages';
import { ExportProgressView } from './ExportProgressView';
import { ExportSummary } from './ExportSummary';
import { useExportTask } from './useExportTask';

export interface ExportReviewSheetProps {
  item: MediaItem;
  clip: OverlayClip;
  prefs: OverlayPrefs;
  content: OverlayContent;
  /** True while a part of the overlay is still loading. */
  isContentLoading: boolean;
  /** Receives the latest export's outcome, or null when none was started. */
  onClosed: (outcome: ExportOutcome | null) => void;
}

/** Open from when it mounts until the user leaves it or the export ends for good. */
export function ExportReviewSheet(props: ExportReviewSheetProps): ReactElement {
  const { item, clip, prefs, content, isContentLoading, onClosed } = props;
  const { progress, outcome, isCancelling, startExport, cancelExport } = useExportTask();
  const [isDeclined, setIsDeclined] = useState(false);
  const { currentData: original, error, refetch } = useGetOriginalInfoQuery(item.assetId);
  const networkType = useAppSelector(selectNetworkType);
  const policy = useAppSelector(state => selectSettings(state).originalDownload);
  const decision = decideDownload(original?.isCloudOnly ?? false, policy, networkType);
  const hasEnded = outcome?.status === 'saved' || outcome?.status === 'locked';
  const sheetProps = { isOpen: !isDeclined && !hasEnded, onClosed: () => onClosed(outcome) };

  if (progress || outcome?.status === 'saved') {
    const shownProgress = progress ?? { stage: 'save', fraction: 1 };
    return (
      <Sheet
        {...sheetProps}
        title={`Saving your ${item.type}`}
        message="Keep Pacepin open until it’s done."
        isDismissible={hasEnded}
        actions={
          <Button
            label="Cancel"
            variant="secondary"
            isBusy={isCancelling}
            isDisabled={hasEnded}
            onPress={cancelExport}
          />
        }
      >
        <ExportProgressView item={item} progress={shownProgress} />
      </Sheet>
    );
  }

  const handleSave = (): Promise<void> =>
    startExport({
      item,
      clip,
      prefs,
      mapLayers: content.mapLayers,
      series: content.series,
      consentedNetworkType: decision === 'needsConsent' ? networkType : null,
      drawSheet,
    });
  const hasProbeFailed = !original && error !== undefined;
  const failure = hasProbeFailed
    ? describeFailure({ stage: 'prepare', errorCode: getErrorCode(error) })
    : outcome?.status === 'failed' && describeFailure(outcome);
  const saveLabel = failure ? 'Try again' : 'Save to library';
  return (
    <Sheet
      {...sheetProps}
      title={failure || decision === 'offline' ? 'Not saved yet' : 'Ready to save'}
      actions={
        <>
          <Button
            label={decision === 'needsConsent' ? 'Download and save' : saveLabel}
            isDisabled={decision === 'offline'}
            isBusy={!hasProbeFailed && (!original || isContentLoading)}
            onPress={hasProbeFailed ? refetch : handleSave}
          />
          <Button label="Not now" variant="quiet" onPress={() => setIsDeclined(true)} />
        </>
      }
    >
      {failure && <Banner icon={CircleAlert} tone="error" {...failure} />}
      {outcome?.status === 'cancelled' && (
        <Banner icon={Info} message="Cancelled. Nothing was saved." />
      )}
      {original ? (
        <ExportSummary
          item={item}
          original={original}
          content={content}
          hideRouteEnds={prefs.hideRouteEnds}
          decision={decision}
        />
      ) : (
        !hasProbeFailed && <LoadingView label="Checking the original" />
      )}
    </Sheet>
  );
}

function drawSheet(sheet: SpriteSheet): ReactElement {
  return <SpriteSheetDrawing sheet={sheet} />;
}
