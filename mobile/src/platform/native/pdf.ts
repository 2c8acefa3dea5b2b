import type { PdfAdapter } from '../pdf';

export function createNativePdf(): PdfAdapter {
  return {};
}
