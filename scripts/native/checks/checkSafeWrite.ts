import { runCommand } from '../project';

/** Compiles the Kotlin that edits media files and runs its tests. */
export function checkSafeWrite(): string[] {
  runCommand('bash', ['android/safewrite-tests/run.sh']);
  return [];
}
