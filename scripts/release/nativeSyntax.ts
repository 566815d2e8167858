import { readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { findFiles } from './files';

const FILE_EXTENSIONS = { swift: '.swift', kotlin: '.kt' };
type Language = keyof typeof FILE_EXTENSIONS;

registerDynamicLanguage({ swift, kotlin });

/** Parses each source file. Type errors and wrong API calls are not detected. */
export function checkNativeSyntax(language: Language, directory: string): string[] {
  const filePaths = findFiles(directory, FILE_EXTENSIONS[language]);
  if (filePaths.length === 0) return [`No ${language} file in ${directory}`];
  return filePaths.flatMap(filePath =>
    findSyntaxErrorLines(language, readFileSync(filePath, 'utf8')).map(
      line => `Syntax error at ${path.relative(directory, filePath)}:${line}`,
    ),
  );
}

export function findSyntaxErrorLines(language: Language, source: string): number[] {
  const errorNodes = findErrorNodes(parse(language, source).root());
  return errorNodes.map(node => node.range().start.line + 1);
}

// The parser recovers from a missing token, such as a closing brace, by inserting an empty node.
function findErrorNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || node.text() === '') return [node];
  return node.children().flatMap(findErrorNodes);
}
