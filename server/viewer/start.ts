// Built for old browsers, so that it can speak up where pdf.js cannot start.
import { offerDownload } from './page';

addEventListener('load', () => {
  if (!document.body.dataset.started) {
    offerDownload('This browser is too old to show the document. On Android, update “Android System WebView”.');
  }
});
