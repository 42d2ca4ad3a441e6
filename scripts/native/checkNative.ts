// Usage: npm run check:native [-- CHECK_NAME...]
import { checkAndroidModules } from './checks/checkAndroidModules';
import { checkBundle } from './checks/checkBundle';
import { checkIosModules } from './checks/checkIosModules';
import { checkKotlinStyle } from './checks/checkKotlinStyle';
import { checkSafeWrite } from './checks/checkSafeWrite';
import { checkSwiftSelectors } from './checks/checkSwiftSelectors';
import { checkSwiftSyntax } from './checks/checkSwiftSyntax';
import { checkXcodeTarget } from './checks/checkXcodeTarget';

/** A check returns one message per failure, or throws when a command fails. Fastest first. */
const CHECKS: Record<string, () => string[]> = {
  'swift-syntax': checkSwiftSyntax,
  'swift-selectors': checkSwiftSelectors,
  'xcode-target': checkXcodeTarget,
  'ios-modules': checkIosModules,
  'android-modules': checkAndroidModules,
  'kotlin-style': checkKotlinStyle,
  'safe-write': checkSafeWrite,
  'ios-bundle': () => checkBundle('ios'),
  'android-bundle': () => checkBundle('android'),
};

function runCheck(checkName: string): string[] {
  try {
    return CHECKS[checkName]();
  } catch (error) {
    return [String(error)];
  }
}

const knownNames = Object.keys(CHECKS);
const requestedNames = process.argv.slice(2);
const unknownName = requestedNames.find(checkName => !knownNames.includes(checkName));
if (unknownName !== undefined) {
  console.error(`Unknown check "${unknownName}". Expected one of: ${knownNames.join(', ')}`);
  process.exit(2);
}

for (const checkName of requestedNames.length > 0 ? requestedNames : knownNames) {
  const failures = runCheck(checkName);
  console.log(`${failures.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
  for (const failure of failures) {
    console.log(`  ${failure}`);
    process.exitCode = 1;
  }
}
