import { useSyncExternalStore, type ReactElement } from 'react';
import type { FakeMediaLibrary } from '../mediaLibrary.fake';

export interface SavedOutputsProps {
  mediaLibrary: FakeMediaLibrary;
}

export function SavedOutputs({ mediaLibrary }: SavedOutputsProps): ReactElement | null {
  const outputCount = useSyncExternalStore(
    listener => mediaLibrary.subscribe(listener),
    () => mediaLibrary.savedOutputs.length,
  );
  return outputCount === 0 ? null : (
    <section>
      <h2>Saved to the photo library</h2>
      {mediaLibrary.savedOutputs.map(({ assetId, fileName, uri }) => (
        <a key={assetId} className="row" href={uri} download={fileName}>
          {fileName}
        </a>
      ))}
    </section>
  );
}
