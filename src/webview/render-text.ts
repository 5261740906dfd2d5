import highlighter from 'highlight.js/lib/common';
import { marked } from 'marked';

import { sanitizeHtml } from './sanitize-html';
import { splitIntoBatches } from '../lib/batches';

const CHARACTERS_PER_BLOCK = 20_000;
const TOKENS_PER_BLOCK = 500;
const MAX_HIGHLIGHTED_CHARACTERS = 300_000;

export function* renderPlainText(text: string): Generator<Node> {
  // The `u` flag keeps a surrogate pair in one block.
  for (const [block] of text.matchAll(new RegExp(`.{1,${CHARACTERS_PER_BLOCK}}`, 'gsu'))) {
    yield document.createTextNode(block);
  }
}

export function* renderCode(text: string, extension: string): Generator<Node> {
  if (text.length > MAX_HIGHLIGHTED_CHARACTERS || !highlighter.getLanguage(extension)) {
    yield* renderPlainText(text);
  } else {
    yield sanitizeHtml(highlighter.highlight(text, { language: extension }).value);
  }
}

export function* renderMarkdown(text: string): Generator<Node> {
  for (const tokens of splitIntoBatches(marked.lexer(text), TOKENS_PER_BLOCK)) {
    yield sanitizeHtml(marked.parser(tokens));
  }
}
