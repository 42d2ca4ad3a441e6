import { rmSync } from 'node:fs';
import path from 'node:path';
import manifest from '../../package.json';
import { OUTPUT_DIRECTORY, readSourceFiles, runCommand } from './project';

export interface GeneratedModule {
  /** The name passed to `TurboModuleRegistry`, such as `PacepinBilling`. */
  moduleName: string;
  /** The Objective-C protocol and the Java class, such as `NativeBillingSpec`. */
  specName: string;
  javaSource: string;
}

export interface CodegenOutput {
  modules: GeneratedModule[];
  objcHeader: string;
}

const CODEGEN_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'codegen');

let cachedOutput: CodegenOutput | undefined;

function readGeneratedFile(fileName: string): string {
  const files = readSourceFiles(CODEGEN_DIRECTORY, new RegExp(`^${fileName}$`));
  // Android's JNI header has the same name as the Objective-C header.
  const file = files.find(({ filePath }) => !filePath.includes('/jni/'));
  if (!file) {
    throw new Error(`Codegen did not write ${fileName}`);
  }
  return file.text;
}

function runCodegen(): CodegenOutput {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  runCommand('npx', ['react-native', 'codegen', '--outputPath', CODEGEN_DIRECTORY]);
  const specFiles = readSourceFiles(manifest.codegenConfig.jsSrcsDir, /^Native\w+\.ts$/);
  const modules = specFiles.map(({ filePath, text }) => {
    const specName = `${path.basename(filePath, '.ts')}Spec`;
    const moduleName = /getEnforcing<Spec>\('(\w+)'\)/.exec(text)?.[1];
    if (!moduleName) {
      throw new Error(`${filePath} has no TurboModuleRegistry.getEnforcing call`);
    }
    return { moduleName, specName, javaSource: readGeneratedFile(`${specName}.java`) };
  });
  return { modules, objcHeader: readGeneratedFile(`${manifest.codegenConfig.name}.h`) };
}

/** Runs codegen for both platforms, once per process. */
export function getCodegenOutput(): CodegenOutput {
  cachedOutput ??= runCodegen();
  return cachedOutput;
}
