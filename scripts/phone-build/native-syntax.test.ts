import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { runCommand } from './commands';
import { listNativeSources, readProjectFile } from './project-files';

registerDynamicLanguage({ swift });

/** The parser recovers from a syntax error with an ERROR node or a zero-width punctuation token. */
function findErrorLines(node) {
  const isMissingToken = node.isLeaf() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissingToken) return [node.range().start.line + 1];
  return node.children().flatMap(findErrorLines);
}

function findSwiftErrorLines(source) {
  return findErrorLines(parse('swift', source).root());
}

describe('Swift', () => {
  it.each(['let count = = 1', 'func run() { print("a" }'])('finds the error in %j', (source) => {
    expect(findSwiftErrorLines(source)).toContain(1);
  });

  it.each(listNativeSources('.swift'))('%s parses', (file) => {
    expect(findSwiftErrorLines(readProjectFile(file))).toEqual([]);
  });
});

it('Kotlin sources pass ktlint', () => {
  expect(() => runCommand('ktlint', listNativeSources('.kt'))).not.toThrow();
});
