import type { AppServices } from '../services/AppServices';

/** Never rejects. A file that cannot be removed now is removed at the next launch. */
export async function releaseFiles(services: AppServices, uris: string[]): Promise<void> {
  await Promise.all(
    uris.map(uri =>
      services.fileStorage
        .releaseFile(uri)
        .catch(error => services.crashReporter.reportError(error)),
    ),
  );
}
