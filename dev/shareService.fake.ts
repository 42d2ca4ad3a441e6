import type { SharedFile, ShareService } from '../src/services/ShareService';
import type { Cancelled } from '../src/services/types';
import type { FakeFile, FakeFileStorage } from './fileStorage.fake';
import { Emitter } from './support/Emitter';
import { FakeService, type FakePlatform } from './support/FakeService';

export class FakeShareService extends FakeService<ShareService> implements ShareService {
  readonly readsFileAfterClosing: boolean;
  /** Each completed share, with the file's content at that time. */
  readonly sharedFiles: (SharedFile & FakeFile)[] = [];
  readonly shares = new Emitter<FakeFile>();
  /** False dismisses the share sheet. */
  isShareAccepted = true;

  constructor(platform: FakePlatform, private readonly fileStorage: FakeFileStorage) {
    super();
    this.readsFileAfterClosing = platform === 'android';
  }

  async shareFile(file: SharedFile): Promise<{ status: 'shared' } | Cancelled> {
    await this.simulateCall('shareFile', [file]);
    const sharedFile = { ...this.fileStorage.readFile(file.uri), ...file };
    if (!this.isShareAccepted) {
      return { status: 'cancelled' };
    }
    this.sharedFiles.push(sharedFile);
    this.shares.emit(sharedFile);
    return { status: 'shared' };
  }
}
