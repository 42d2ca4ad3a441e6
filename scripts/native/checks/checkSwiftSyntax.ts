import { listSyntaxErrorLines } from '../parsers/swift';
import { IOS_SOURCE_DIRECTORY, readSourceFiles } from '../project';

export function checkSwiftSyntax(): string[] {
  return readSourceFiles(IOS_SOURCE_DIRECTORY, /\.swift$/).flatMap(({ filePath, text }) =>
    listSyntaxErrorLines(text).map(lineNumber => `${filePath}:${lineNumber}: syntax error`),
  );
}
