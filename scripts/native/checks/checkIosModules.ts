import manifest from '../../../package.json';
import { getCodegenOutput, type GeneratedModule } from '../codegen';
import { findBlock, listMethods } from '../parsers/objectiveC';
import { IOS_SOURCE_DIRECTORY, readSourceFiles } from '../project';

const PROVIDER_CLASS_NAMES: Record<string, string | undefined> =
  manifest.codegenConfig.ios.modulesProvider;

function checkModule(module: GeneratedModule, objcHeader: string, objcSource: string): string[] {
  const { moduleName, specName } = module;
  const className = PROVIDER_CLASS_NAMES[moduleName];
  if (!className) {
    return [`package.json: modulesProvider has no entry for ${moduleName}`];
  }
  const implementation = findBlock(objcSource, 'implementation', className);
  if (!implementation) {
    return [`${className}: no @implementation`];
  }

  const failures: string[] = [];
  const methods = listMethods(implementation);
  for (const expected of listMethods(findBlock(objcHeader, 'protocol', specName) ?? '')) {
    const actual = methods.find(method => method.selector === expected.selector);
    if (actual?.types.join() !== expected.types.join()) {
      failures.push(`expected ${expected.selector} with types ${expected.types.join(', ')}`);
    }
  }

  const requiredPatterns = [
    `@interface ${className}\\b[^<@]*<[^>]*\\b${specName}\\b`,
    `make_shared<[\\w:]*${specName}JSI>`,
    `moduleName\\s*{\\s*return @"${moduleName}";`,
  ];
  if (findBlock(objcHeader, 'interface', `${specName}Base`)?.includes('emitOn')) {
    requiredPatterns.push(`@interface ${className}\\s*:\\s*${specName}Base\\b`);
  }
  for (const pattern of requiredPatterns.filter(source => !new RegExp(source).test(objcSource))) {
    failures.push(`expected code that matches /${pattern}/`);
  }
  return failures.map(failure => `${className}: ${failure}`);
}

/** Each `modulesProvider` class adopts its generated protocol and defines every method of it. */
export function checkIosModules(): string[] {
  const { modules, objcHeader } = getCodegenOutput();
  const objcSource = readSourceFiles(IOS_SOURCE_DIRECTORY, /\.(h|mm?)$/)
    .map(({ text }) => text)
    .join('\n');
  return modules.flatMap(module => checkModule(module, objcHeader, objcSource));
}
