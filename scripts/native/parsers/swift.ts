import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

export interface PinnedSelector {
  className: string;
  selector: string;
  parameterCount: number;
}

registerDynamicLanguage({ swift: swiftLanguage });

function listErrorNodes(node: SgNode): SgNode[] {
  // The parser recovers from a missing token by inserting an empty leaf.
  const isMissingToken = node.isLeaf() && node.text() === '' && node.parent() !== null;
  return node.kind() === 'ERROR' || isMissingToken
    ? [node]
    : node.children().flatMap(listErrorNodes);
}

/** Returns the one-based line number of each syntax error. */
export function listSyntaxErrorLines(text: string): number[] {
  return listErrorNodes(parse('swift', text).root()).map(node => node.range().start.line + 1);
}

/** Lists the methods and initializers of classes and extensions that have `@objc(selector)`. */
export function listPinnedSelectors(text: string): PinnedSelector[] {
  const declarations = parse('swift', text)
    .root()
    .findAll({ rule: { kind: 'class_declaration' } });
  return declarations.flatMap(declaration => {
    const className = declaration.field('name')?.text() ?? '';
    return (declaration.field('body')?.children() ?? []).flatMap(member => {
      const children = member.children();
      const modifiers = children.find(child => child.kind() === 'modifiers')?.text() ?? '';
      const selector = /@objc\(([\w:]+)\)/.exec(modifiers)?.[1];
      const parameterCount = children.filter(child => child.kind() === 'parameter').length;
      return selector ? [{ className, selector, parameterCount }] : [];
    });
  });
}
