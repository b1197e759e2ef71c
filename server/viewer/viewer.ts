import { AnnotationMode, getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { documentUrl, element, offerDownload } from './page';

const WIDEST_FITTED_PAGE = 900;
const FAILURES: Record<string, string> = {
  PasswordException: 'This document has a password. Download it to open it.',
  ResponseException: 'This link has expired. Go back, and open the document again.',
};

GlobalWorkerOptions.workerSrc = '/viewer/pdf.worker.js';

const container = element<HTMLDivElement>('container');
const eventBus = new EventBus();
const linkService = new PDFLinkService({ eventBus });
// A link would take the app's frame to another site.
linkService.externalLinkEnabled = false;
const viewer = new PDFViewer({ container, eventBus, linkService, annotationMode: AnnotationMode.ENABLE });
linkService.setViewer(viewer);

function fit(): void {
  viewer.currentScaleValue = container.clientWidth > WIDEST_FITTED_PAGE ? 'auto' : 'page-width';
}

function showPosition(): void {
  element('position').textContent = `Page ${viewer.currentPageNumber} of ${viewer.pagesCount}`;
}

eventBus.on('pagesinit', () => {
  fit();
  showPosition();
  element('notice').hidden = true;
  element('toolbar').hidden = false;
  addEventListener('resize', fit);
});
eventBus.on('pagechanging', showPosition);
element('zoom-in').onclick = () => viewer.increaseScale({ steps: 2 });
element('zoom-out').onclick = () => viewer.decreaseScale({ steps: 2 });
document.body.dataset.started = 'true';

getDocument({
  url: documentUrl(''),
  // One fetch, since the link may expire while someone reads.
  disableRange: true,
  isEvalSupported: false,
  cMapUrl: '/viewer/cmaps/',
  iccUrl: '/viewer/iccs/',
  standardFontDataUrl: '/viewer/standard_fonts/',
  wasmUrl: '/viewer/wasm/',
}).promise.then(
  (pdf) => {
    viewer.setDocument(pdf);
    linkService.setDocument(pdf);
  },
  (error: Error) => offerDownload(FAILURES[error.name] ?? 'This document cannot be shown here.'),
);
