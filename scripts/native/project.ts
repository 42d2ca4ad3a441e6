import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/native-check');
export const IOS_SOURCE_DIRECTORY = 'ios/Pacepin';
export const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';

export interface SourceFile {
  /** Relative to `PROJECT_ROOT`. */
  filePath: string;
  text: string;
}

export function readText(filePath: string): string {
  return readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8');
}

/** Reads every file under `directory` whose name matches `namePattern`. */
export function readSourceFiles(directory: string, namePattern: RegExp): SourceFile[] {
  const directoryPath = path.resolve(PROJECT_ROOT, directory);
  return readdirSync(directoryPath, { recursive: true, encoding: 'utf8' })
    .filter(entry => namePattern.test(path.basename(entry)))
    .map(entry => path.relative(PROJECT_ROOT, path.join(directoryPath, entry)))
    .sort()
    .map(filePath => ({ filePath, text: readText(filePath) }));
}

/** Throws with the command's output when it cannot start or exits with a nonzero status. */
export function runCommand(command: string, commandArguments: string[]): void {
  const result = spawnSync(command, commandArguments, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (result.error) {
    throw new Error(`Could not start ${command}: ${result.error.message}`);
  }
  if (result.status !== 0) {
    const outcome = result.signal ?? `status ${result.status}`;
    throw new Error(`${command} exited with ${outcome}:\n${result.stdout}${result.stderr}`);
  }
}
