import type { FakeFile, UriRegistry } from '../fileStorage.fake';
import type { AssetFiles } from '../media/FakeAsset';

const SAMPLE_URLS = import.meta.glob<string>('../sample/files/**/*.{jpg,mp4}', {
  eager: true,
  query: '?url',
  import: 'default',
});

export function resolveSampleFiles(fileName: string): AssetFiles {
  return {
    thumbnailUri: SAMPLE_URLS[`../sample/files/thumbnails/${fileName}.jpg`],
    imageUri: SAMPLE_URLS[`../sample/files/${fileName}.jpg`],
    videoUri: SAMPLE_URLS[`../sample/files/${fileName}.mp4`] ?? null,
  };
}

export const objectUrlRegistry: UriRegistry = {
  createUri: ({ content }) =>
    URL.createObjectURL(typeof content === 'string' ? new Blob([content]) : content),
  revokeUri: uri => URL.revokeObjectURL(uri),
};

export function downloadFile(file: FakeFile): void {
  const link = document.createElement('a');
  link.href = objectUrlRegistry.createUri(file);
  link.download = file.fileName;
  link.click();
  objectUrlRegistry.revokeUri(link.href);
}

export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
