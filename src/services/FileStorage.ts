/** Temporary files. Every service writes its own to the same cache directory. */
export interface FileStorage {
  /** Writes UTF-8 text and resolves with the file's URI, which ends in `fileName` on a phone. */
  writeTextFile(fileName: string, text: string): Promise<{ uri: string; bytes: number }>;
  /** Deletes the file if it is in the temporary directory. Any other URI is left untouched. */
  releaseFile(uri: string): Promise<void>;
  /** Removes what an earlier launch left. */
  clearTemporaryFiles(): Promise<void>;
}
