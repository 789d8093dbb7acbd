// Parses the native sources with their tree-sitter grammars. That finds syntax errors, but not type
// errors: those need Xcode and the Android SDK.

import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { REPOSITORY_DIRECTORY } from './runExpoTool';

const SOURCE_DIRECTORIES = [
  'modules/lock-screen/ios',
  'modules/lock-screen/android/src',
  'targets',
];

const LANGUAGES = [
  { name: 'swift', extension: '.swift', invalidSource: 'func update( { let = }' },
  { name: 'kotlin', extension: '.kt', invalidSource: 'class Content {\n  fun update(a: Int {}\n}' },
];

/** The parser inserts an empty node where a token is missing. */
function findErrorLines(node: SgNode): number[] {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node.range().start.line + 1] : node.children().flatMap(findErrorLines);
}

function listSourcePaths(extension: string): string[] {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(join(REPOSITORY_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
      .filter((path) => path.endsWith(extension))
      .map((path) => join(directory, path)),
  );
}

registerDynamicLanguage({ kotlin, swift });

for (const { name, extension, invalidSource } of LANGUAGES) {
  describe(`the ${name} grammar`, () => {
    const paths = listSourcePaths(extension);

    it('has sources to check', () => {
      assert.notEqual(paths.length, 0);
    });

    it('rejects invalid source', () => {
      assert.notDeepEqual(findErrorLines(parse(name, invalidSource).root()), []);
    });

    for (const path of paths) {
      it(`accepts ${path}`, () => {
        const source = readFileSync(join(REPOSITORY_DIRECTORY, path), 'utf8');
        assert.deepEqual(findErrorLines(parse(name, source).root()), []);
      });
    }
  });
}
