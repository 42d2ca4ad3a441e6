import manifest from '../../../package.json';
import { getCodegenOutput, type GeneratedModule } from '../codegen';
import { listAbstractSignatures, listOverrideSignatures } from '../parsers/jvm';
import { ANDROID_SOURCE_DIRECTORY, readSourceFiles, type SourceFile } from '../project';

function findSubclass(
  files: SourceFile[],
  superclassName: string,
): (SourceFile & { className: string }) | undefined {
  const pattern = new RegExp(`class (\\w+)(?:\\([^)]*\\))?\\s*:\\s*${superclassName}\\(`);
  return files.flatMap(file => {
    const className = pattern.exec(file.text)?.[1];
    return className ? [{ ...file, className }] : [];
  })[0];
}

function checkModule(module: GeneratedModule, files: SourceFile[], packageText: string): string[] {
  const subclass = findSubclass(files, module.specName);
  if (!subclass) {
    return [`${module.specName}: no Kotlin subclass`];
  }
  const overrides = listOverrideSignatures(subclass.text);
  const failures = listAbstractSignatures(module.javaSource)
    .filter(signature => !overrides.includes(signature))
    .map(signature => `expected override fun ${signature}`);

  const specImport = `import ${manifest.codegenConfig.android.javaPackageName}.${module.specName}`;
  if (!subclass.text.includes(specImport)) {
    failures.push(`expected ${specImport}`);
  }
  if (!new RegExp(`::${subclass.className}\\b|\\b${subclass.className}\\(`).test(packageText)) {
    failures.push(`the React package does not create ${subclass.className}`);
  }
  return failures.map(failure => `${subclass.filePath}: ${failure}`);
}

/** Each generated spec has a registered Kotlin subclass that overrides every method. */
export function checkAndroidModules(): string[] {
  const files = readSourceFiles(ANDROID_SOURCE_DIRECTORY, /\.kt$/);
  const reactPackage = findSubclass(files, 'BaseReactPackage');
  const failures = getCodegenOutput().modules.flatMap(module =>
    checkModule(module, files, reactPackage?.text ?? ''),
  );
  const application = files.find(({ filePath }) => filePath.endsWith('MainApplication.kt'));
  if (!reactPackage || !application?.text.includes(`add(${reactPackage.className}())`)) {
    failures.push('MainApplication.kt: expected add() of a BaseReactPackage subclass');
  }
  return failures;
}
