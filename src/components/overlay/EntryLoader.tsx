import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Film from 'lucide-react-native/icons/film';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { MAX_VIDEO_DURATION_S, isVideoTooLong } from '../../domain/overlay/clip';
import type { TimelineEntry } from '../../domain/timeline';
import type { Workout } from '../../domain/types';
import { useTimeline } from '../../store/mediaQueries';
import { colors } from '../../theme/colors';
import { describeError } from '../common/errorMessages';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { LoadingView, StatusView, type StatusViewProps } from '../common/StatusView';

export interface EntryLoaderProps {
  workout: Workout;
  assetId: string;
  /** The header's title while there is no content. */
  title: string;
  children: (entry: TimelineEntry) => ReactElement;
}

/** Renders `children` with the item, or a screen that says why it cannot take an overlay. */
export function EntryLoader({ workout, assetId, title, children }: EntryLoaderProps): ReactElement {
  const navigation = useNavigation();
  const timeline = useTimeline(workout);
  const entry =
    timeline.status === 'ready'
      ? timeline.entries.find(({ item }) => item.assetId === assetId)
      : undefined;
  const hasSize = entry !== undefined && entry.item.width > 0 && entry.item.height > 0;
  if (hasSize && !isVideoTooLong(entry.item)) {
    return children(entry);
  }

  const describeProblem = (): StatusViewProps => {
    const action = { label: 'Go back', onPress: navigation.goBack };
    if (timeline.status === 'error') {
      return {
        icon: CircleAlert,
        iconColor: colors.error,
        title: 'Your photos couldn’t be read',
        message: describeError(timeline.errorCode),
        action: { label: 'Try again', onPress: timeline.retry },
      };
    }
    if (hasSize) {
      return {
        icon: Film,
        iconColor: colors.warning,
        title: 'This video is too long',
        message: `Overlays work on videos of up to ${
          MAX_VIDEO_DURATION_S / 60
        } minutes. Trim a copy in your photo library, then open that.`,
        action,
      };
    }
    return {
      icon: ImageOff,
      iconColor: colors.muted,
      title: entry ? 'This item can’t be opened' : 'This item is no longer available',
      message: entry
        ? 'Your photo library can’t read its picture. The file may be damaged.'
        : 'It was deleted from your photo library, or Pacepin’s access changed.',
      action,
    };
  };
  return (
    <Screen>
      <ScreenHeader title={title} />
      {timeline.status === 'loading' ? (
        <LoadingView label="Opening your photo library" />
      ) : (
        <StatusView {...describeProblem()} />
      )}
    </Screen>
  );
}
