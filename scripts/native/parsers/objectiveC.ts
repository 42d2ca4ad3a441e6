import { readTopLevelContent, stripCommentsAndStrings } from './sourceText';

export interface ObjcMethod {
  selector: string;
  /** The return type, then each parameter's, without spaces and nullability qualifiers. */
  types: string[];
}

export interface MessageSend {
  className: string;
  selector: string;
}

const NULLABILITY_PATTERN = /\b(_Nullable|_Nonnull|nullable|nonnull)\b/g;

function parseSelector(text: string): string {
  const labels = text.match(/\b\w+:(?!:)/g);
  return labels ? labels.join('') : text.trim();
}

/** Returns the text between `@keyword name` and its `@end`, or null when there is no such block. */
export function findBlock(
  text: string,
  keyword: 'protocol' | 'interface' | 'implementation',
  name: string,
): string | null {
  const pattern = new RegExp(`@${keyword} ${name}\\b([\\s\\S]*?)@end`);
  return pattern.exec(stripCommentsAndStrings(text))?.[1] ?? null;
}

/** Lists the declared or defined instance and class methods. */
export function listMethods(block: string): ObjcMethod[] {
  return [...block.matchAll(/^[-+]\s*(\([^;{]*)[;{]/gm)].map(([, signature]) => ({
    selector: parseSelector(signature.replace(/\([^()]*\)/g, ' ')),
    types: [...signature.matchAll(/\(([^()]*)\)/g)].map(([, type]) =>
      type.replace(NULLABILITY_PATTERN, '').replace(/\s/g, ''),
    ),
  }));
}

/** Lists the messages sent to `classNames`, to new instances of them and to variables of them. */
export function listMessageSends(text: string, classNames: string[]): MessageSend[] {
  const code = stripCommentsAndStrings(text);
  return classNames.flatMap(className => {
    const declarations = code.matchAll(new RegExp(`\\b${className}\\s*\\*\\s*(\\w+)`, 'g'));
    const variables = [...declarations].map(([, name]) => `(?:self(?:\\.|->))?${name}\\b`);
    const receivers = [`\\[${className} (?:alloc|new)\\]`, `${className}\\b`, ...variables];
    const sends = code.matchAll(new RegExp(`\\[\\s*(?:${receivers.join('|')})`, 'g'));
    return [...sends].map(send => {
      const message = `[${code.slice(send.index + send[0].length)}`;
      return { className, selector: parseSelector(readTopLevelContent(message, 0)) };
    });
  });
}
