export { createFakePdf as createPreviewPdf } from '../standIns/pdf';
