import type { PdfAdapter } from '../../../mobile/src/platform/pdf';

export function createFakePdf(): PdfAdapter {
  return {};
}
