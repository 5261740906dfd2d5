import { appendOnScroll } from './append-on-scroll';
import { connectToHost, postToHost, readDocumentBytes } from './host';
import { renderCsv } from './render-csv';
import { renderDocx } from './render-docx';
import { renderCode, renderMarkdown, renderPlainText } from './render-text';
import {
  type DocumentDescriptor,
  MAX_TEXT_PREVIEW_BYTES,
} from '../services/viewer/document-messages';
import { decodeTextFile } from '../services/viewer/text-file';

async function renderDocument({ format, extension, sizeBytes }: DocumentDescriptor): Promise<void> {
  const scroller = document.body.appendChild(document.createElement('main'));
  const article = scroller.appendChild(document.createElement('article'));
  article.className = format;
  scroller.addEventListener('click', () => postToHost({ type: 'tapped' }));
  if (format === 'docx') return article.append(await renderDocx(sizeBytes));

  const length = Math.min(sizeBytes, MAX_TEXT_PREVIEW_BYTES);
  const bytes = await readDocumentBytes({ offset: 0, length });
  const { text } = decodeTextFile(bytes, { isTruncated: length < sizeBytes });
  switch (format) {
    case 'csv':
      return appendOnScroll(
        scroller,
        article.appendChild(document.createElement('table')),
        renderCsv(text),
      );
    case 'markdown':
      return appendOnScroll(scroller, article, renderMarkdown(text));
    case 'code':
      return appendOnScroll(scroller, article, renderCode(text, extension));
    default:
      return appendOnScroll(scroller, article, renderPlainText(text));
  }
}

connectToHost(renderDocument);
