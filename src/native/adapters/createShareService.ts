import type Share from 'react-native-share';
import type { PlatformName } from '../../domain/platform/platformName';
import type { ShareService } from '../../services/ShareService';

export function createShareService(
  share: Pick<typeof Share, 'open'>,
  platform: PlatformName,
): ShareService {
  return {
    readsFileAfterClosing: platform === 'android',
    shareFile: async ({ uri, mimeType }) => {
      // The receiving app takes the file name from the URI.
      const { success } = await share.open({ url: uri, type: mimeType, failOnCancel: false });
      return { status: success ? 'shared' : 'cancelled' };
    },
  };
}
