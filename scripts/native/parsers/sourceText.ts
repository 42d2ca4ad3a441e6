const COMMENT_OR_STRING_PATTERN = /\/\*[\s\S]*?\*\/|\/\/.*|"(?:\\.|[^"\\\n])*"/g;

/** Removes C-style comments and empties string literals, so that patterns match code only. */
export function stripCommentsAndStrings(text: string): string {
  return text.replace(COMMENT_OR_STRING_PATTERN, match => (match.startsWith('"') ? '""' : ''));
}

/** Returns the text inside the bracket at `openIndex`, without the content of nested brackets. */
export function readTopLevelContent(text: string, openIndex: number): string {
  let depth = 0;
  let content = '';
  for (const character of text.slice(openIndex)) {
    if ('([{'.includes(character)) {
      depth += 1;
    } else if (')]}'.includes(character)) {
      depth -= 1;
      if (depth === 0) {
        break;
      }
      content += depth === 1 ? ' ' : '';
    } else if (depth === 1) {
      content += character;
    }
  }
  return content;
}
