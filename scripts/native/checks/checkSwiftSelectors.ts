import { listMessageSends } from '../parsers/objectiveC';
import { listPinnedSelectors } from '../parsers/swift';
import { IOS_SOURCE_DIRECTORY, readSourceFiles } from '../project';

const INHERITED_SELECTORS = ['alloc', 'init', 'new'];

/** The Objective-C++ shims send exactly the selectors that Swift pins with `@objc(selector)`. */
export function checkSwiftSelectors(): string[] {
  const pinnedSelectors = readSourceFiles(IOS_SOURCE_DIRECTORY, /\.swift$/).flatMap(({ text }) =>
    listPinnedSelectors(text),
  );
  const classNames = [...new Set(pinnedSelectors.map(({ className }) => className))];
  const pinnedNames = pinnedSelectors.map(({ className, selector }) => `${className} ${selector}`);
  const failures = pinnedSelectors
    .filter(({ selector, parameterCount }) => selector.split(':').length - 1 !== parameterCount)
    .map(({ className, selector }) => `[${className} ${selector}]: wrong parameter count in Swift`);

  const sentNames = new Set<string>();
  for (const { filePath, text } of readSourceFiles(IOS_SOURCE_DIRECTORY, /\.(h|mm)$/)) {
    const sends = listMessageSends(text, classNames);
    if (sends.length === 0 && filePath.endsWith('.mm')) {
      failures.push(`${filePath}: no call to a Swift class with pinned selectors`);
    }
    for (const { className, selector } of sends) {
      const name = `${className} ${selector}`;
      sentNames.add(name);
      if (!pinnedNames.includes(name) && !INHERITED_SELECTORS.includes(selector)) {
        failures.push(`${filePath}: [${name}] has no @objc(${selector}) in Swift`);
      }
    }
  }
  const unusedNames = pinnedNames.filter(name => !sentNames.has(name));
  return [...failures, ...unusedNames.map(name => `[${name}]: no shim calls it`)];
}
