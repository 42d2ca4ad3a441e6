import type { Cancelled } from './types';

export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface ShareService {
  /** True on Android, where the receiving app opens the file after the share sheet has closed. */
  readonly readsFileAfterClosing: boolean;
  shareFile(file: SharedFile): Promise<{ status: 'shared' } | Cancelled>;
}
