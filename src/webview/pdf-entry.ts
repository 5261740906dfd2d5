import { connectToHost } from './host';
import { openPdf } from './open-pdf';
import { showPdfPages } from './pdf-pages';
import { enableZoom } from './pdf-zoom';

connectToHost(async ({ sizeBytes }) => {
  const pdf = await openPdf(sizeBytes);
  const scroller = document.body.appendChild(document.createElement('main'));
  const pageList = scroller.appendChild(document.createElement('article'));
  const redrawPages = await showPdfPages(pdf, scroller, pageList);
  enableZoom(scroller, pageList, redrawPages);
});
