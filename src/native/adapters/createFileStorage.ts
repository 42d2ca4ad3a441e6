import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import type { FileStorage } from '../../services/FileStorage';
import { ServiceError } from '../../services/ServiceError';

type FileSystem = Pick<
  typeof ReactNativeFs,
  'CachesDirectoryPath' | 'exists' | 'getFSInfo' | 'mkdir' | 'stat' | 'unlink' | 'writeFile'
>;

export interface NativeFileStorage extends FileStorage {
  /** Resolves with the file's URI. */
  writeBase64File(fileName: string, base64: string): Promise<string>;
}

/** Both systems refuse writes before the free space reaches zero. */
const RESERVED_BYTES = 50 * 1024 * 1024;
const FILE_SCHEME_PATTERN = /^file:(\/\/)?/;

function createFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function createFileStorage(fileSystem: FileSystem): NativeFileStorage {
  const temporaryDirectory = `${fileSystem.CachesDirectoryPath}/temporary`;
  let fileCount = 0;

  /** Each file has its own directory, because another app can still be reading one of that name. */
  async function writeFile(
    fileName: string,
    content: string,
    encoding: 'utf8' | 'base64',
  ): Promise<string> {
    if (fileName.includes('/')) {
      throw new ServiceError('unknown', 'fileName must not contain a path separator');
    }
    fileCount += 1;
    const directory = `${temporaryDirectory}/${Date.now()}-${fileCount}`;
    const path = `${directory}/${fileName}`;
    try {
      await fileSystem.mkdir(directory);
      await fileSystem.writeFile(path, content, encoding);
      return path;
    } catch (error) {
      await deletePath(directory);
      // react-native-fs reports every failed write on iOS as ENOENT.
      const { freeSpace } = await fileSystem.getFSInfo();
      const code = freeSpace < content.length + RESERVED_BYTES ? 'storageFull' : 'unknown';
      throw new ServiceError(code, `Could not write a temporary file: ${String(error)}`);
    }
  }

  async function deletePath(path: string): Promise<void> {
    if (await fileSystem.exists(path)) {
      await fileSystem.unlink(path);
    }
  }

  return {
    writeTextFile: async (fileName, text) => {
      const path = await writeFile(fileName, text, 'utf8');
      return { uri: createFileUri(path), bytes: (await fileSystem.stat(path)).size };
    },
    writeBase64File: async (fileName, base64) =>
      createFileUri(await writeFile(fileName, base64, 'base64')),
    releaseFile: async uri => {
      const path = decodeURIComponent(uri.replace(FILE_SCHEME_PATTERN, ''));
      if (path.startsWith(`${temporaryDirectory}/`) && !path.split('/').includes('..')) {
        await deletePath(path);
      }
    },
    clearTemporaryFiles: () => deletePath(temporaryDirectory),
  };
}
