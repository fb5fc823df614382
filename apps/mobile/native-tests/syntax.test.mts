import { getWasmPath } from 'tree-sitter-wasm';
import { beforeAll, describe, expect, it } from 'vitest';
import { Language, type Node, Parser } from 'web-tree-sitter';
import { findProjectFiles, readProjectFile } from './support/project-files.mts';

const MODULE_DIRECTORY = 'modules/vault-native';

const SOURCES = [
  {
    grammar: 'kotlin',
    filePaths: [
      ...findProjectFiles('android/app/src', '.kt'),
      ...findProjectFiles(`${MODULE_DIRECTORY}/android/src`, '.kt'),
    ],
  },
  {
    grammar: 'swift',
    filePaths: [
      ...findProjectFiles('ios/CareerVault', '.swift'),
      ...findProjectFiles(`${MODULE_DIRECTORY}/ios`, '.swift'),
    ],
  },
  { grammar: 'objc', filePaths: findProjectFiles(`${MODULE_DIRECTORY}/ios`, '.mm') },
  {
    grammar: 'ruby',
    filePaths: ['Gemfile', 'ios/Podfile', `${MODULE_DIRECTORY}/VaultNative.podspec`],
  },
] as const;

// There is no Objective-C++ grammar, so the one method that uses C++ is not parsed.
const GET_TURBO_MODULE_METHOD = /^- \(std::shared_ptr.+?^\}/ms;
// This build of the Swift grammar rejects every valid use of "#".
const SWIFT_HASH_TOKENS = /^ *#(if \w+|else|endif)$|#(?=selector\()/gm;

function findErrorLines(node: Node): number[] {
  if (!node.hasError) return [];
  const childLines = node.children.flatMap(findErrorLines);
  return childLines.length > 0 ? childLines : [node.startPosition.row + 1];
}

describe.each(SOURCES)('$grammar', ({ grammar, filePaths }) => {
  let parser: Parser;

  beforeAll(async () => {
    await Parser.init();
    parser = new Parser().setLanguage(await Language.load(getWasmPath(grammar)));
  });

  function findSyntaxErrorLines(source: string): number[] {
    const tree = parser.parse(source);
    if (!tree) throw new Error(`grammar ${grammar} returned no tree`);
    return findErrorLines(tree.rootNode);
  }

  it.each([...filePaths])('parses %s', (filePath) => {
    const source = readProjectFile(filePath)
      .replace(GET_TURBO_MODULE_METHOD, '')
      .replace(SWIFT_HASH_TOKENS, '');

    expect(findSyntaxErrorLines(source)).toEqual([]);
  });

  it('reports an unbalanced bracket', () => {
    expect(findSyntaxErrorLines('value = (1 + ]')).toContain(1);
  });
});
