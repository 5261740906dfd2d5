import {
  type PDFDocumentProxy,
  type PDFPageProxy,
  TextLayer,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import { postToHost, reportFailure } from './host';

/** Half of the largest canvas that iOS allows. */
const MAX_CANVAS_PIXELS = 8_000_000;

/**
 * Lays out an empty box for each page, and keeps only those near the viewport drawn.
 * Returns a function that draws them again at their current width.
 */
export async function showPdfPages(
  pdf: PDFDocumentProxy,
  scroller: HTMLElement,
  pageList: HTMLElement,
): Promise<() => void> {
  const firstPage = await pdf.getPage(1);
  const boxes = Array.from({ length: pdf.numPages }, () =>
    pageList.appendChild(document.createElement('section')),
  );
  const nearbyBoxes = new Set<HTMLElement>();
  let drawQueue = Promise.resolve();

  async function drawPage(box: HTMLElement) {
    if (!nearbyBoxes.has(box)) return;
    const page = await pdf.getPage(boxes.indexOf(box) + 1);
    setAspectRatio(box, page);
    const layers = await Promise.all([
      drawCanvas(page, box.clientWidth),
      drawTextLayer(page, box.clientWidth),
    ]);
    page.cleanup();
    clearBox(box);
    if (nearbyBoxes.has(box)) box.append(...layers);
  }

  function enqueuePage(box: HTMLElement) {
    drawQueue = drawQueue.then(() => drawPage(box)).catch(reportFailure);
  }

  function handleIntersection({ target, isIntersecting }: IntersectionObserverEntry) {
    const box = target as HTMLElement;
    if (isIntersecting) {
      nearbyBoxes.add(box);
      enqueuePage(box);
    } else {
      nearbyBoxes.delete(box);
      clearBox(box);
    }
  }

  const observer = new IntersectionObserver((entries) => entries.forEach(handleIntersection), {
    root: scroller,
    rootMargin: '75% 0px',
  });
  for (const box of boxes) {
    setAspectRatio(box, firstPage);
    observer.observe(box);
  }
  reportPageChanges(scroller, boxes);
  return () => nearbyBoxes.forEach(enqueuePage);
}

function reportPageChanges(scroller: HTMLElement, boxes: HTMLElement[]): void {
  let currentPageNumber = 0;

  function reportPage() {
    // The reading line moves down with the scroll position, so the first and last page are reached.
    const scrolledFraction =
      scroller.scrollTop / Math.max(1, scroller.scrollHeight - scroller.clientHeight);
    const readingLine = scrolledFraction * scroller.scrollHeight;
    const index = boxes.findIndex((box) => box.offsetTop + box.offsetHeight >= readingLine);
    const pageNumber = index < 0 ? boxes.length : index + 1;
    if (pageNumber === currentPageNumber) return;
    currentPageNumber = pageNumber;
    postToHost({ type: 'page_changed', pageNumber, pageCount: boxes.length });
  }

  scroller.addEventListener('scroll', reportPage, { passive: true });
  reportPage();
}

function setAspectRatio(box: HTMLElement, page: PDFPageProxy): void {
  const { width, height } = page.getViewport({ scale: 1 });
  box.style.aspectRatio = `${width} / ${height}`;
}

async function drawCanvas(page: PDFPageProxy, cssWidth: number): Promise<HTMLElement> {
  const { width, height } = page.getViewport({ scale: 1 });
  const maxScale = Math.sqrt(MAX_CANVAS_PIXELS / (width * height));
  const viewport = page.getViewport({
    scale: Math.min((cssWidth * devicePixelRatio) / width, maxScale),
  });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvas, viewport }).promise;
  return canvas;
}

/** Transparent text over the canvas, for selection and screen readers. */
async function drawTextLayer(page: PDFPageProxy, cssWidth: number): Promise<HTMLElement> {
  const scale = cssWidth / page.getViewport({ scale: 1 }).width;
  const container = document.createElement('div');
  container.className = 'text-layer';
  container.style.setProperty('--total-scale-factor', String(scale));
  const viewport = page.getViewport({ scale });
  await new TextLayer({
    textContentSource: page.streamTextContent(),
    container,
    viewport,
  }).render();
  return container;
}

function clearBox(box: HTMLElement): void {
  // WebKit frees a detached canvas late, and a resized one at once.
  box.querySelector('canvas')?.setAttribute('width', '0');
  box.replaceChildren();
}
