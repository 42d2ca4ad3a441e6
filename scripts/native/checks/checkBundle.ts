import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { OUTPUT_DIRECTORY, PROJECT_ROOT, readText, runCommand } from '../project';

const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  process.platform === 'darwin' ? 'hermesc/osx-bin/hermesc' : 'hermesc/linux64-bin/hermesc',
);
const DEVELOPMENT_FILE_PATTERN = /^(dev|test|scripts)\/|^src\/.*__tests__\//;
const ICON_FILE_PATTERN = /^node_modules\/lucide-react-native\/.*\/icons\/[\w-]+\.m?js$/;
/** The file of a renamed icon re-exports the file with its current name. */
const ICON_ALIAS_PATTERN = /export { default } from '\.\/([\w-]+)\.m?js'/g;
const ICON_IMPORT_PATTERN = /lucide-react-native\/icons\/([\w-]+)/g;

/** Returns the path of each bundled file, relative to `PROJECT_ROOT`. */
function buildBundle(platform: string, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  runCommand('npx', [
    'react-native',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sources } = JSON.parse(readText(sourceMapPath)) as { sources: string[] };
  return sources.map(source => path.relative(PROJECT_ROOT, path.resolve(PROJECT_ROOT, source)));
}

function listMatchesInFiles(filePaths: string[], pattern: RegExp): string[] {
  return filePaths
    .flatMap(filePath => [...readText(filePath).matchAll(pattern)])
    .map(([, name]) => name);
}

function checkIcons(bundledPaths: string[]): string[] {
  const appPaths = bundledPaths.filter(filePath => /^(src\/.*|App)\.tsx?$/.test(filePath));
  const iconPaths = bundledPaths.filter(filePath => ICON_FILE_PATTERN.test(filePath));
  const usedNames = new Set([
    ...listMatchesInFiles(appPaths, ICON_IMPORT_PATTERN),
    ...listMatchesInFiles(iconPaths, ICON_ALIAS_PATTERN),
  ]);
  const unusedCount = iconPaths.filter(
    filePath => !usedNames.has(path.parse(filePath).name),
  ).length;
  return iconPaths.length > 0 && unusedCount === 0
    ? []
    : [
        `expected only imported lucide icons; ${unusedCount} of ${iconPaths.length} bundled are not`,
      ];
}

/** The release bundle compiles to Hermes bytecode and holds no development file or unused icon. */
export function checkBundle(platform: 'ios' | 'android'): string[] {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const bundlePath = path.join(OUTPUT_DIRECTORY, `index.${platform}.js`);
  const bundledPaths = buildBundle(platform, bundlePath);
  runCommand(HERMESC_PATH, ['-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
  if (!bundledPaths.includes('index.js')) {
    return [`index.js is not among the source map's ${bundledPaths.length} paths`];
  }
  return [
    ...bundledPaths
      .filter(filePath => DEVELOPMENT_FILE_PATTERN.test(filePath))
      .map(filePath => `${filePath}: development file in the release bundle`),
    ...checkIcons(bundledPaths),
  ];
}
