// Writes assets/licenses.json: the licence of each direct dependency, whose native code can ship,
// and of each package that Metro puts in the release bundle.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';
import type { LicenseNotice } from '../src/store/licenseQueries';

const OUTPUT_PATH = 'assets/licenses.json';
const BUNDLE_PATH = 'build/licenses/index.bundle';
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
/** Matches up to the innermost package's directory. */
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(?:@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

function listBundledPackageDirectories(): string[] {
  mkdirSync(path.dirname(BUNDLE_PATH), { recursive: true });
  const options = ['--platform', 'android', '--entry-file', 'index.js', '--dev', 'false'];
  const outputs = ['--bundle-output', BUNDLE_PATH, '--sourcemap-output', SOURCE_MAP_PATH];
  execFileSync('npx', ['react-native', 'bundle', ...options, ...outputs], { stdio: 'inherit' });
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(SOURCE_MAP_PATH, 'utf8'));
  return sources.flatMap(source => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? []);
}

function readNotice(directory: string): LicenseNotice {
  const { name, license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  if (typeof license !== 'string') {
    throw new Error(`${directory}/package.json has no license field`);
  }
  const texts = readdirSync(directory)
    .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
    .map(fileName => readFileSync(path.join(directory, fileName), 'utf8').trim());
  return {
    name,
    license,
    text: texts.join('\n\n') || `Licensed under ${license} (spdx.org/licenses/${license}).`,
  };
}

const directories = new Set([
  ...Object.keys(dependencies).map(name => path.resolve('node_modules', name)),
  ...listBundledPackageDirectories(),
]);
const noticesByName = new Map(
  Array.from(directories, readNotice).map(notice => [notice.name, notice]),
);
const notices = Array.from(noticesByName.values()).sort((a, b) =>
  a.name.replace('@', '').localeCompare(b.name.replace('@', ''), 'en'),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 1)}\n`);
console.log(`Wrote ${notices.length} notices to ${OUTPUT_PATH}`);
