import type { FileStorage } from '../src/services/FileStorage';
import { ServiceError } from '../src/services/ServiceError';
import { FakeService } from './support/FakeService';

export interface FakeFile {
  fileName: string;
  content: string | Blob;
}

/** Gives files their URIs. The preview passes object URLs, which the browser can load. */
export interface UriRegistry {
  createUri(file: FakeFile): string;
  revokeUri(uri: string): void;
}

function createPathRegistry(): UriRegistry {
  let fileCount = 0;
  return {
    createUri: file => `file:///cache/${++fileCount}/${file.fileName}`,
    revokeUri: () => {},
  };
}

export class FakeFileStorage extends FakeService<FileStorage> implements FileStorage {
  /** The live temporary files of every fake, by URI. */
  readonly files = new Map<string, FakeFile>();

  private copyCount = 0;

  constructor(readonly uriRegistry: UriRegistry = createPathRegistry()) {
    super();
  }

  createFile(file: FakeFile): string {
    const uri = this.uriRegistry.createUri(file);
    this.files.set(uri, file);
    return uri;
  }

  /** Tracks a temporary copy of a library file. Its URI resolves to the source's bytes. */
  createCopy(sourceUri: string): string {
    const uri = `${sourceUri}#copy-${++this.copyCount}`;
    this.files.set(uri, { fileName: sourceUri.slice(sourceUri.lastIndexOf('/') + 1), content: '' });
    return uri;
  }

  readFile(uri: string): FakeFile {
    const file = this.files.get(uri);
    if (!file) {
      throw new ServiceError('notFound', `No temporary file exists at ${uri}`);
    }
    return file;
  }

  async writeTextFile(fileName: string, text: string): Promise<{ uri: string; bytes: number }> {
    await this.simulateCall('writeTextFile', [fileName, text]);
    const bytes = new TextEncoder().encode(text).length;
    return { uri: this.createFile({ fileName, content: text }), bytes };
  }

  async releaseFile(uri: string): Promise<void> {
    await this.simulateCall('releaseFile', [uri]);
    this.deleteFile(uri);
  }

  async clearTemporaryFiles(): Promise<void> {
    await this.simulateCall('clearTemporaryFiles');
    [...this.files.keys()].forEach(uri => this.deleteFile(uri));
  }

  private deleteFile(uri: string): void {
    if (this.files.delete(uri)) {
      this.uriRegistry.revokeUri(uri);
    }
  }
}
