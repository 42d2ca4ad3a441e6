import { stripCommentsAndStrings } from './sourceText';

const KOTLIN_TYPES: Record<string, string> = { void: 'Unit', double: 'Double', boolean: 'Boolean' };

function convertJavaType(declaration: string): string {
  const type = declaration.replace('@Nullable', '').trim().split(/\s+/)[0];
  return (KOTLIN_TYPES[type] ?? type) + (declaration.includes('@Nullable') ? '?' : '');
}

function splitParameters(parameterList: string): string[] {
  return parameterList.split(',').filter(parameter => parameter.trim() !== '');
}

/** Lists the abstract methods of a generated Java spec as `name(Type, Type?)`, in Kotlin's types. */
export function listAbstractSignatures(javaSource: string): string[] {
  return [...javaSource.matchAll(/public abstract [^;{(]*?(\w+)\(([^)]*)\);/g)].map(
    ([, name, parameters]) =>
      `${name}(${splitParameters(parameters).map(convertJavaType).join(', ')})`,
  );
}

/** Lists the overrides in a Kotlin file, in the format of `listAbstractSignatures`. */
export function listOverrideSignatures(kotlinSource: string): string[] {
  const overrides = stripCommentsAndStrings(kotlinSource).matchAll(
    /override fun (\w+)\(([^)]*)\)/g,
  );
  return [...overrides].map(([, name, parameters]) => {
    const types = splitParameters(parameters).map(parameter => parameter.split(':').pop()?.trim());
    return `${name}(${types.join(', ')})`;
  });
}
