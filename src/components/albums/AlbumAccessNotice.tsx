import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import type { AlbumLink } from '../../store/albums/albumLinks';
import { selectMediaStatus } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { ScreenScrollView } from '../common/Screen';
import { StatusContent, StatusView, type StatusViewProps } from '../common/StatusView';
import { usePermissionActions } from '../common/usePermissionActions';
import { LinkedAlbumCard } from './LinkedAlbumCard';

export interface AlbumAccessNoticeProps {
  /** An existing link is kept without full access, and can still be removed. */
  link: AlbumLink | null;
}

export function AlbumAccessNotice({ link }: AlbumAccessNoticeProps): ReactElement {
  const { access } = useAppSelector(selectMediaStatus);
  const { requestMedia, openMediaSettings } = usePermissionActions();
  const notice: StatusViewProps = {
    icon: Images,
    iconColor: colors.info,
    title: 'Albums need full photo access',
    message:
      access === 'limited'
        ? 'Pacepin can see only the photos you selected, and none of your albums.'
        : 'Allow access to your photo library to choose an album for this workout.',
    action:
      access === 'notRequested'
        ? { label: 'Continue', onPress: requestMedia }
        : { label: 'Open Settings', onPress: openMediaSettings },
  };
  if (!link) {
    return <StatusView {...notice} />;
  }
  return (
    <ScreenScrollView>
      <LinkedAlbumCard link={link} />
      <StatusContent {...notice} />
    </ScreenScrollView>
  );
}
